import type { HolidaySource } from './holiday-source';
import { createNagerHolidaySource } from './nager-holiday-source';
import { createServerHolidaySource } from './server-holiday-source';

const NAGER_URL = 'https://nagerholidays.com';

export function createHolidaySource(apiUrl: string | undefined): HolidaySource {
  return apiUrl ? createServerHolidaySource(apiUrl) : createNagerHolidaySource(NAGER_URL);
}
