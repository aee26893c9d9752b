import { getHolidayStatus, isCacheFresh, listYearsToSync } from '@/utils/holidays/holiday-cache';

import { buildCacheEntry, buildHolidayCountry } from '../../support/holidays';

const country = buildHolidayCountry();
const ENTRY = buildCacheEntry(country, { fetchedAt: '2027-01-01T09:00:00.000Z' });

it.each([
  ['2027-01-31T09:00:00Z', 'en', true],
  ['2027-01-31T09:00:01Z', 'en', false],
  ['2026-12-31T09:00:00Z', 'en', false],
  ['2027-01-02T09:00:00Z', 'de', false],
])('at %s in language %s, an English entry of 1 January is fresh: %s', (now, language, isFresh) => {
  expect(isCacheFresh(ENTRY, language, new Date(now))).toBe(isFresh);
});

it.each([
  [2027, '2027-03-01', '2027-03-07', [2027, 2028]],
  [2027, '2026-12-28', '2027-01-03', [2027, 2028, 2026]],
  [2100, '2100-12-27', '2101-01-02', [2100]],
])('syncs year %i with the week %s to %s as %j', (year, start, end, expectedYears) => {
  expect(listYearsToSync(year, { start, end })).toEqual(expectedYears);
});

describe('getHolidayStatus', () => {
  const cached = { country, cacheEntry: ENTRY, hasFetchFailed: false };
  const uncached = { ...cached, cacheEntry: undefined };
  const empty = { ...cached, cacheEntry: { ...ENTRY, holidays: [] } };
  const newer = { ...cached, cacheEntry: { ...ENTRY, fetchedAt: '2027-01-05T09:00:00.000Z' } };

  it.each([
    ['no countries, offline', [], false, { kind: 'current' }],
    ['a cache, online', [cached], true, { kind: 'current' }],
    ['a pending first fetch', [cached, uncached], true, { kind: 'loading' }],
    ['two caches, offline', [newer, cached], false, { kind: 'cached', fetchedAt: ENTRY.fetchedAt }],
    ['a failed refetch', [{ ...cached, hasFetchFailed: true }], true, { kind: 'cached' }],
    ['no cache, offline', [uncached], false, { kind: 'missing', isPartial: false }],
    ['one of two caches, offline', [cached, uncached], false, { kind: 'missing', isPartial: true }],
    ['an uncovered year, offline', [empty], false, { kind: 'unavailable', isPartial: false }],
    ['an uncovered country', [cached, empty], true, { kind: 'unavailable', isPartial: true }],
  ])('describes %s', (_title, states, isOnline, expectedStatus) => {
    expect(getHolidayStatus(states, isOnline)).toMatchObject(expectedStatus);
  });
});
