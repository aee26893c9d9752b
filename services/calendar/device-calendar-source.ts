import type { CalendarSource } from './calendar-source';

export function createDeviceCalendarSource(): CalendarSource {
  return {};
}
