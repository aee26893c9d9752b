import {
  useQueries,
  useQueryClient,
  type QueryFunctionContext,
  type UseQueryOptions,
} from '@tanstack/react-query';

import {
  findHolidayCacheEntry,
  saveHolidayCacheEntry,
} from '@/lib/database/holiday-cache-repository';
import type { HolidayCountry } from '@/types/holidays';
import { isCacheFresh, listYearsToSync } from '@/utils/holidays/holiday-cache';

import { useHolidayCountries } from './use-holiday-countries';
import { HOLIDAYS_KEY } from './use-holidays';
import { useDatabase } from '../use-database';
import { useLocale } from '../use-locale';
import { useRefreshQueries } from '../use-refresh-queries';
import { useServices } from '../use-services';
import { useVisibleWeek, useVisibleYear } from '../use-visible-dates';

/** The queries under this key wait on the network. Invalidating one forces its fetch. */
const HOLIDAY_SYNC_KEY = 'holiday-sync';

/** One query for each of `countries` and `years`, which keeps that cache entry fresh. */
export function useSyncQueryOptions(
  countries: readonly HolidayCountry[],
  years: readonly number[],
): UseQueryOptions<null>[] {
  const { holidaySource, getCurrentTime } = useServices();
  const { language } = useLocale();
  const database = useDatabase();
  const refreshHolidays = useRefreshQueries(HOLIDAYS_KEY);

  async function syncCacheEntry(
    { id, countryCode, region }: HolidayCountry,
    year: number,
    { client, queryKey, signal }: QueryFunctionContext,
  ): Promise<null> {
    const isForced = client.getQueryState(queryKey)?.isInvalidated;
    const entry = await findHolidayCacheEntry(database, id, year);
    if (entry && !isForced && isCacheFresh(entry, language, getCurrentTime())) return null;

    const holidays = await holidaySource.listHolidays({ countryCode, region, year, language });
    // The country was removed or the language changed while the request was pending.
    if (signal.aborted) return null;
    if (holidays.length === 0 && entry?.holidays.length) {
      throw new Error(`Empty response for cached countryCode=${countryCode}, year=${year}`);
    }

    const fetchedAt = getCurrentTime().toISOString();
    const newEntry = { holidayCountryId: id, year, language, holidays, fetchedAt };
    await saveHolidayCacheEntry(database, newEntry);
    await refreshHolidays();
    return null;
  }

  return countries.flatMap((country) =>
    years.map((year): UseQueryOptions<null> => ({
      queryKey: [HOLIDAY_SYNC_KEY, country.id, year, language],
      queryFn: (context) => syncCacheEntry(country, year, context),
      // The cache entry decides freshness, so each mount, foreground and reconnect checks it.
      staleTime: 0,
      refetchOnReconnect: true,
      throwOnError: false,
    })),
  );
}

export function useEnabledHolidayCountries(): readonly HolidayCountry[] {
  return useHolidayCountries()?.filter(({ enabled }) => enabled) ?? [];
}

/** Keeps the holidays of `years` fetched while it is mounted. */
export function useHolidayYearSync(years: readonly number[]): void {
  useQueries({ queries: useSyncQueryOptions(useEnabledHolidayCountries(), years) });
}

/** Mounted once. Fetches the visible year, the next one and the years of the visible week. */
export function useHolidaySync(): void {
  useHolidayYearSync(listYearsToSync(useVisibleYear(), useVisibleWeek()));
}

/** Fetches regardless of the cache's age. Resolves when every fetch has succeeded or failed. */
export function useRefetchHolidays(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [HOLIDAY_SYNC_KEY] });
}
