import type { HolidaySource } from './holiday-source';

export function createHolidaySource(_apiUrl: string | undefined): HolidaySource {
  return {};
}
