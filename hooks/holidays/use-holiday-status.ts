import { useQueries, useQuery } from '@tanstack/react-query';

import { listHolidayCacheEntries } from '@/lib/database/holiday-cache-repository';
import { getYearRange } from '@/utils/dates/date-range';
import { getHolidayStatus, type HolidayStatus } from '@/utils/holidays/holiday-cache';

import { useIsOnline } from '../use-is-online';
import { useEnabledHolidayCountries, useSyncQueryOptions } from './use-holiday-sync';
import { HOLIDAYS_KEY } from './use-holidays';
import { useDatabase } from '../use-database';

export function useHolidayStatus(year: number): HolidayStatus {
  const database = useDatabase();
  const isOnline = useIsOnline();
  const countries = useEnabledHolidayCountries();
  const cacheEntries = useQuery({
    queryKey: [HOLIDAYS_KEY, 'cache', year],
    queryFn: () => listHolidayCacheEntries(database, getYearRange(year)),
  }).data;
  const failures = useQueries({
    queries: useSyncQueryOptions(countries, [year]),
    // A query without data is pending again during a retry; the notice must not flicker then.
    combine: (results) =>
      results.map((result) => result.isError || (result.isPending && result.errorUpdateCount > 0)),
  });

  if (!cacheEntries) return { kind: 'loading' };
  const states = countries.map((country, index) => ({
    country,
    cacheEntry: cacheEntries.find(({ holidayCountryId }) => holidayCountryId === country.id),
    hasFetchFailed: failures[index] ?? false,
  }));
  return getHolidayStatus(states, isOnline);
}
