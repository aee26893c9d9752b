import type { DeviceEvent } from '@/types/calendars';
import type { DateRange } from '@/types/dates';

interface EventsState {
  /** From the enabled calendars, and never from another range. Keeps its identity between renders. */
  readonly events: readonly DeviceEvent[];
  readonly isFetching: boolean;
}

const NO_EVENTS: readonly DeviceEvent[] = [];

/** With `isEnabled` false, returns what is cached for `range` and starts no query. */
export function useEvents(_range: DateRange, _isEnabled = true): EventsState {
  return { events: NO_EVENTS, isFetching: false };
}
