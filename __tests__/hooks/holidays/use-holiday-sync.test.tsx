import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { LocaleProvider } from '@/app/providers/LocaleProvider';
import { createQueryClient } from '@/config/query-client';
import { useRemoveHolidayCountry } from '@/hooks/holidays/use-holiday-countries';
import { useHolidayStatus } from '@/hooks/holidays/use-holiday-status';
import { useHolidaySync, useRefetchHolidays } from '@/hooks/holidays/use-holiday-sync';
import { useHolidays } from '@/hooks/holidays/use-holidays';
import { DatabaseContext } from '@/hooks/use-database';
import { ServicesContext } from '@/hooks/use-services';
import { getSettingsQuery } from '@/hooks/use-settings';
import { TodayContext } from '@/hooks/use-today';
import { listHolidayCacheEntries } from '@/lib/database/holiday-cache-repository';
import { addHolidayCountry } from '@/lib/database/holiday-country-repository';
import { holidayCache } from '@/lib/database/schema';
import { showWeek } from '@/stores/view-store';
import type { HolidayCacheEntry } from '@/types/holidays';

import { createHolidaySpy, setOnline } from '../../support/holiday-screen';
import { buildCacheEntry, buildHolidayCountry } from '../../support/holidays';
import { createTestDatabase } from '../../support/test-database';
import { createStandInOptions, createTestServices } from '../../support/test-services';

const TODAY = '2027-01-10';
const BAVARIA = buildHolidayCountry();
const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const CACHED_NAMES = ['Cached day'];
const FETCHED_NAMES = ["New Year's Day", 'Epiphany'];
const EXPIRED = { fetchedAt: '2026-12-01T12:00:00.000Z' };

let holidaySource: ReturnType<typeof createHolidaySpy>;
beforeEach(() => {
  holidaySource = createHolidaySpy();
});

/** Starts with a cache for 2027 and 2028 unless `cacheOverrides` is null. */
async function renderSync(cacheOverrides: Partial<HolidayCacheEntry> | null, range = JANUARY) {
  const { database, executeSql } = await createTestDatabase();
  const cacheEntries = cacheOverrides && [
    buildCacheEntry(BAVARIA, cacheOverrides),
    buildCacheEntry(BAVARIA, { year: 2028, holidays: [] }),
  ];
  await addHolidayCountry(database, BAVARIA, { cacheEntries: cacheEntries ?? [] });
  const services = { ...createTestServices(executeSql, createStandInOptions()), holidaySource };
  const queryClient = createQueryClient(jest.fn());
  await queryClient.prefetchQuery(getSettingsQuery(database));

  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <DatabaseContext value={database}>
          <LocaleProvider preference="en">
            <TodayContext value={TODAY}>{children}</TodayContext>
          </LocaleProvider>
        </DatabaseContext>
      </QueryClientProvider>
    </ServicesContext>
  );
  const { result, rerender } = renderHook(
    () => {
      useHolidaySync();
      return {
        holidays: useHolidays({ ...range }),
        status: useHolidayStatus(2027),
        refetchHolidays: useRefetchHolidays(),
        removeCountry: useRemoveHolidayCountry(),
      };
    },
    { wrapper },
  );
  const getNames = () => result.current.holidays?.map(({ name }) => name);
  const waitUntilIdle = () =>
    waitFor(() => {
      expect(result.current.status.kind).not.toBe('loading');
      expect(queryClient.isFetching()).toBe(0);
    });
  return { result, rerender, database, queryClient, getNames, waitUntilIdle };
}

function listRequestedYears() {
  return holidaySource.listHolidays.mock.calls.map(([{ year }]) => year);
}

it('fetches the visible year, the next one and the year of the visible week, once each', async () => {
  showWeek('2025-06-02');
  const { waitUntilIdle } = await renderSync(null);
  await waitUntilIdle();
  expect(listRequestedYears()).toEqual([2027, 2028, 2025]);
});

it('makes no request while the cache is fresh', async () => {
  const { waitUntilIdle } = await renderSync({});
  await waitUntilIdle();
  expect(listRequestedYears()).toEqual([]);
});

it.each([
  ['older than 30 days', EXPIRED],
  ['in another language', { language: 'de' }],
])('replaces a cache that is %s', async (_reason, overrides) => {
  const { getNames } = await renderSync(overrides);
  await waitFor(() => expect(getNames()).toEqual(FETCHED_NAMES));
});

it('replaces a fresh cache on request', async () => {
  const { result, getNames, waitUntilIdle } = await renderSync({});
  await waitUntilIdle();
  await act(() => result.current.refetchHolidays());
  await waitFor(() => expect(getNames()).toEqual(FETCHED_NAMES));
});

it('shows an expired cache while its request is pending', async () => {
  holidaySource.listHolidays.mockReturnValue(new Promise(() => undefined));
  const { getNames } = await renderSync(EXPIRED);
  await waitFor(() => expect(getNames()).toEqual(CACHED_NAMES));
});

it.each([
  ['fails', () => Promise.reject(new Error('status=503'))],
  ['is empty', () => Promise.resolve([])],
])('keeps the cache and reports its date when the response %s', async (_outcome, respond) => {
  holidaySource.listHolidays.mockImplementation(respond);
  const { result, getNames } = await renderSync(EXPIRED);
  await waitFor(() => expect(result.current.status).toEqual({ kind: 'cached', ...EXPIRED }));
  expect(getNames()).toEqual(CACHED_NAMES);
});

it('retries a failed fetch on reconnect', async () => {
  await setOnline(false);
  holidaySource.listHolidays.mockRejectedValueOnce(new TypeError('Network request failed'));
  const { getNames, waitUntilIdle } = await renderSync(null);
  await waitUntilIdle();
  await setOnline(true);
  await waitFor(() => expect(getNames()).toEqual(FETCHED_NAMES));
});

it('fetches again after a restore has emptied the cache and reset the queries', async () => {
  const { database, queryClient, getNames, waitUntilIdle } = await renderSync({});
  await waitUntilIdle();
  await database.delete(holidayCache);
  await act(() =>
    queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'settings' }),
  );
  await waitFor(() => expect(getNames()).toEqual(FETCHED_NAMES));
});

it('discards a response that arrives after its country was removed', async () => {
  let resolveRequest = () => {};
  holidaySource.listHolidays.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveRequest = () => resolve(buildCacheEntry(BAVARIA).holidays);
    }),
  );
  const { result, database, waitUntilIdle } = await renderSync(null);
  await waitFor(() => expect(listRequestedYears()).toContain(2027));
  act(() => result.current.removeCountry(BAVARIA));
  await waitUntilIdle();
  await act(async () => resolveRequest());
  expect(await listHolidayCacheEntries(database, JANUARY)).toEqual([]);
});

it('reads a range that crosses New Year', async () => {
  const { getNames } = await renderSync(null, { start: '2027-12-26', end: '2028-01-05' });
  await waitFor(() => expect(getNames()).toEqual(['Second Day of Christmas', "New Year's Day"]));
});

it('returns the same array for an equal range', async () => {
  const { result, rerender, waitUntilIdle } = await renderSync({});
  await waitUntilIdle();
  const { holidays } = result.current;
  rerender({});
  expect(result.current.holidays).toBe(holidays);
});
