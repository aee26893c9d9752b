import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  addHolidayCountry,
  deleteHolidayCountry,
  listHolidayCountries,
  setHolidayCountryEnabled,
} from '@/lib/database/holiday-country-repository';
import { showSnackbar } from '@/stores/snackbar-store';
import type { HolidayCacheEntry, HolidayCountry, HolidayRegion } from '@/types/holidays';

import { HOLIDAYS_KEY } from './use-holidays';
import { useDatabase } from '../use-database';
import { useRefreshQueries } from '../use-refresh-queries';
import { useServices } from '../use-services';

/** Additions run one at a time, so that each sees the previous one in its duplicate check. */
const ADDITION_SCOPE = { id: 'add-holiday-country' };

/** Disabled countries are included. Undefined while loading. */
export function useHolidayCountries(): readonly HolidayCountry[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [HOLIDAYS_KEY, 'countries'],
    queryFn: () => listHolidayCountries(database),
  }).data;
}

export interface CountryChoice {
  readonly countryCode: string;
  readonly region: HolidayRegion | null;
}

/** Adds the choice, in place of `replacedId` if given. `onSaved` follows the latest call only. */
export function useSaveHolidayCountry(
  replacedId: string | undefined,
  onSaved: () => void,
): (choice: CountryChoice) => void {
  const { createId } = useServices();
  const database = useDatabase();
  const { mutate } = useMutation({
    scope: ADDITION_SCOPE,
    mutationFn: ({ countryCode, region }: CountryChoice) => {
      const country = {
        id: createId(),
        countryCode,
        region: region?.code ?? null,
        regionName: region?.name ?? null,
        enabled: true,
      };
      return addHolidayCountry(database, country, { replacedId });
    },
    onSuccess: useRefreshQueries(HOLIDAYS_KEY),
  });
  return (choice) => mutate(choice, { onSuccess: () => onSaved() });
}

export function useToggleHolidayCountry(): (country: HolidayCountry) => void {
  const database = useDatabase();
  return useMutation({
    mutationFn: ({ id, enabled }: HolidayCountry) =>
      setHolidayCountryEnabled(database, id, !enabled),
    onSuccess: useRefreshQueries(HOLIDAYS_KEY),
  }).mutate;
}

interface RemovedCountry {
  readonly country: HolidayCountry;
  readonly cacheEntries: readonly HolidayCacheEntry[];
}

/** Offers Undo. */
export function useRemoveHolidayCountry(): (country: HolidayCountry) => void {
  const { t } = useTranslation();
  const database = useDatabase();
  const refreshHolidays = useRefreshQueries(HOLIDAYS_KEY);
  const restore = useMutation({
    scope: ADDITION_SCOPE,
    mutationFn: ({ country, cacheEntries }: RemovedCountry) =>
      addHolidayCountry(database, country, { cacheEntries }),
    onSuccess: refreshHolidays,
  });
  return useMutation({
    mutationFn: ({ id }: HolidayCountry) => deleteHolidayCountry(database, id),
    onSuccess: async (cacheEntries, country) => {
      await refreshHolidays();
      showSnackbar(t('holidays.countryRemoved'), () => restore.mutate({ country, cacheEntries }));
    },
  }).mutate;
}
