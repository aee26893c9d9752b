import type { DeviceCalendar, DeviceEvent, EventDraft } from '@/types/calendars';
import type { DateRange } from '@/types/dates';
import type { PermissionState } from '@/types/permissions';

export interface CalendarSource {
  readonly getPermission: () => Promise<PermissionState>;
  readonly requestPermission: () => Promise<PermissionState>;
  /** This and the functions below reject without permission. */
  readonly listCalendars: () => Promise<DeviceCalendar[]>;
  /**
   * The occurrences that touch `range`, without cancelled ones. A query that has not started when
   * `signal` aborts is skipped and rejects.
   */
  readonly listEvents: (
    calendarId: string,
    range: DateRange,
    signal?: AbortSignal,
  ) => Promise<DeviceEvent[]>;
  readonly createEvent: (draft: EventDraft) => Promise<void>;
}
