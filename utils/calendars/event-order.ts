import type { DeviceEvent } from '@/types/calendars';

/** All-day events first, then by start; of two that start together, the longer one first. */
export function sortEvents(events: readonly DeviceEvent[]): DeviceEvent[] {
  return [...events].sort(
    (first, second) =>
      Number(second.allDay) - Number(first.allDay) ||
      first.startTime - second.startTime ||
      second.endTime - first.endTime,
  );
}
