import type { HolidayCountry } from '@/types/holidays';
import { getYearRange } from '@/utils/dates/date-range';
import { buildHolidayItems, selectVisibleHolidays } from '@/utils/holidays/holiday-items';

import { buildCacheEntry, buildCustomHoliday, buildHolidayCountry } from '../../support/holidays';

const BAVARIA = buildHolidayCountry();
const CANADA = buildHolidayCountry({ countryCode: 'CAN', region: null, regionName: null });
const NO_RECORDS = { countries: [], cacheEntries: [], hiddenHolidays: [], customHolidays: [] };

function cacheLabourDay(country: HolidayCountry, date: string) {
  return buildCacheEntry(country, {
    holidays: [{ date, name: 'Labour Day', holidayKey: 'labour-day' }],
  });
}

function listVisibleDates(records: object, range = getYearRange(2027)) {
  const items = buildHolidayItems({ ...NO_RECORDS, ...records }, range);
  return selectVisibleHolidays(items, range).map(({ date }) => date);
}

it('merges one date and name from three regions into one item', () => {
  const countries = ['BY', 'BW', 'ST'].map((region) => buildHolidayCountry({ region }));
  const cacheEntries = countries.map((country) => cacheLabourDay(country, '2027-05-01'));
  const items = buildHolidayItems({ ...NO_RECORDS, countries, cacheEntries }, getYearRange(2027));
  expect(items).toEqual([expect.objectContaining({ date: '2027-05-01', countries })]);
});

it('leaves out the holidays of a disabled country', () => {
  const countries = [{ ...BAVARIA, enabled: false }];
  const cacheEntries = [cacheLabourDay(BAVARIA, '2027-05-01')];
  expect(listVisibleDates({ countries, cacheEntries })).toEqual([]);
});

it.each(['2027-09-06', '2027-05-01'])(
  "keeps another country's holiday of the same name on %s when one is hidden",
  (canadianDate) => {
    const dates = listVisibleDates({
      countries: [BAVARIA, CANADA],
      cacheEntries: [cacheLabourDay(BAVARIA, '2027-05-01'), cacheLabourDay(CANADA, canadianDate)],
      hiddenHolidays: [{ countryCode: 'DEU', holidayKey: 'labour-day' }],
    });
    expect(dates).toEqual([canadianDate]);
  },
);

it('sorts public and custom holidays by date and shows an equal pair once', () => {
  const dates = listVisibleDates({
    countries: [BAVARIA],
    cacheEntries: [cacheLabourDay(BAVARIA, '2027-05-01')],
    customHolidays: [
      buildCustomHoliday({ date: '2027-05-01', name: 'Labour Day' }),
      buildCustomHoliday({ date: '2027-02-14' }),
    ],
  });
  expect(dates).toEqual(['2027-02-14', '2027-05-01']);
});

it.each([
  ['shows a single holiday in its year only', '2027-02-14', false, ['2027-02-14']],
  ['repeats a yearly holiday from its year on', '2028-02-14', true, ['2028-02-14', '2029-02-14']],
  [
    'moves 29 February to the 28th in common years',
    '2024-02-29',
    true,
    ['2027-02-28', '2028-02-29', '2029-02-28'],
  ],
])('%s', (_title, date, repeatsYearly, expectedDates) => {
  const customHolidays = [buildCustomHoliday({ date, repeatsYearly })];
  const range = { start: '2026-06-01', end: '2030-01-31' };
  expect(listVisibleDates({ customHolidays }, range)).toEqual(expectedDates);
});
