import { customHolidaySchema, holidayCountrySchema } from '@/utils/holidays/holiday-schema';

import { buildCustomHoliday, buildHolidayCountry } from '../../support/holidays';

it.each([
  [{ name: 'a'.repeat(60) }, true],
  [{ name: 'a'.repeat(61) }, false],
  [{ name: '   ' }, false],
  [{ date: '2028-02-29' }, true],
  [{ date: '2027-02-29' }, false],
  [{ date: '1899-12-31' }, false],
  [{ date: '2101-01-01' }, false],
])('a custom holiday with %j is valid: %s', (overrides, isValid) => {
  expect(customHolidaySchema.safeParse(buildCustomHoliday(overrides)).success).toBe(isValid);
});

it.each([
  [{ countryCode: 'XKK' }, true],
  [{ countryCode: 'DE' }, false],
  [{ countryCode: 'ZZZ' }, false],
  [{ region: 'Augsburg' }, true],
  [{ region: '' }, false],
])('a country with %j is valid: %s', (overrides, isValid) => {
  expect(holidayCountrySchema.safeParse(buildHolidayCountry(overrides)).success).toBe(isValid);
});
