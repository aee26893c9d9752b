import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

import { listCustomHolidays } from '@/lib/database/custom-holiday-repository';
import type { Database } from '@/lib/database/database';
import { listHiddenHolidays, setHolidaysHidden } from '@/lib/database/hidden-holiday-repository';
import { listHolidayCacheEntries } from '@/lib/database/holiday-cache-repository';
import { listHolidayCountries } from '@/lib/database/holiday-country-repository';
import type { DateRange } from '@/types/dates';
import type { Holiday, HolidayItem, PublicHolidayItem } from '@/types/holidays';
import { expandToWholeYears, getYearRange } from '@/utils/dates/date-range';
import { buildHolidayItems, selectVisibleHolidays } from '@/utils/holidays/holiday-items';

import { useDatabase } from '../use-database';
import { useRefreshQueries } from '../use-refresh-queries';

/** Every query that reads holiday records from the database starts its key with this. */
export const HOLIDAYS_KEY = 'holidays';

function createItemsQuery(
  database: Database,
  range: DateRange,
): Pick<UseQueryOptions<HolidayItem[]>, 'queryKey' | 'queryFn'> {
  return {
    queryKey: [HOLIDAYS_KEY, 'items', range],
    queryFn: async () => {
      const [countries, cacheEntries, hiddenHolidays, customHolidays] = await Promise.all([
        listHolidayCountries(database),
        listHolidayCacheEntries(database, range),
        listHiddenHolidays(database),
        listCustomHolidays(database, range),
      ]);
      return buildHolidayItems({ countries, cacheEntries, hiddenHolidays, customHolidays }, range);
    },
  };
}

/** The visible public and custom holidays of `range` in date order; undefined while loading. */
export function useHolidays({ start, end }: DateRange): readonly Holiday[] | undefined {
  const database = useDatabase();
  const select = useCallback(
    (items: HolidayItem[]) => selectVisibleHolidays(items, { start, end }),
    [start, end],
  );
  // Whole years are read, so that the ranges within a year share one query.
  return useQuery({ ...createItemsQuery(database, expandToWholeYears({ start, end })), select })
    .data;
}

/** Hidden holidays are included. Undefined while loading. */
export function useHolidayItems(year: number): readonly HolidayItem[] | undefined {
  return useQuery(createItemsQuery(useDatabase(), getYearRange(year))).data;
}

export function useToggleHolidayHidden(): (item: PublicHolidayItem) => void {
  const database = useDatabase();
  return useMutation({
    mutationFn: (item: PublicHolidayItem) => setHolidaysHidden(database, item.keys, !item.isHidden),
    onSuccess: useRefreshQueries(HOLIDAYS_KEY),
  }).mutate;
}
