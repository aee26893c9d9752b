import { randomUUID } from 'node:crypto';

import type { CustomHoliday, HolidayCacheEntry, HolidayCountry } from '@/types/holidays';

export function buildHolidayCountry(overrides: Partial<HolidayCountry> = {}): HolidayCountry {
  return {
    id: randomUUID(),
    countryCode: 'DEU',
    region: 'BY',
    regionName: 'Bavaria',
    enabled: true,
    ...overrides,
  };
}

export function buildCustomHoliday(overrides: Partial<CustomHoliday> = {}): CustomHoliday {
  return {
    id: randomUUID(),
    name: 'Company day',
    date: '2027-02-14',
    repeatsYearly: false,
    ...overrides,
  };
}

export function buildCacheEntry(
  country: HolidayCountry,
  overrides: Partial<HolidayCacheEntry> = {},
): HolidayCacheEntry {
  return {
    holidayCountryId: country.id,
    year: 2027,
    language: 'en',
    holidays: [{ date: '2027-01-02', name: 'Cached day', holidayKey: 'cached-day' }],
    fetchedAt: '2027-01-03T12:00:00.000Z',
    ...overrides,
  };
}
