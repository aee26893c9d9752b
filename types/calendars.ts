import type { DateRange } from './dates';

export interface DeviceCalendar {
  readonly id: string;
  readonly title: string;
  /** `#RRGGBB`. */
  readonly color: string;
  readonly writable: boolean;
  /** The account's name; empty when the system gives none. */
  readonly source: string;
  /** The system's default calendar. Android has one per account. */
  readonly isPrimary: boolean;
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
  /** Differs after a time zone change, so that views memoized on the event are recomputed. */
  readonly timeZoneOffset: number;
  /** The local days that the event touches. */
  readonly dates: DateRange;
}

export type EventSchedule =
  | { readonly allDay: true; readonly dates: DateRange }
  | { readonly allDay: false; readonly startTime: number; readonly endTime: number };

export interface EventDraft {
  readonly calendarId: string;
  readonly title: string;
  readonly schedule: EventSchedule;
}
