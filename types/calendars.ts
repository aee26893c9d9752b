import type { DateRange } from './dates';

export interface DeviceCalendar {
  readonly id: string;
  readonly title: string;
  readonly color: string;
  readonly writable: boolean;
  readonly source: string;
}

export interface DeviceEvent {
  /** Unique per occurrence; occurrences of a recurring event share their system id. */
  readonly key: string;
  readonly calendarId: string;
  /** Empty when the event has no title. */
  readonly title: string;
  readonly location: string | null;
  readonly notes: string | null;
  readonly allDay: boolean;
  /** Epoch milliseconds. For an all-day event only `dates` is meaningful. */
  readonly startTime: number;
  /** Epoch milliseconds, exclusive. */
  readonly endTime: number;
  /** The local days that the event touches. */
  readonly dates: DateRange;
}
