import {
  queryOptions,
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';

import type { Database } from '@/lib/database/database';
import { readSettings, updateSettings } from '@/lib/database/settings-repository';
import type { Weekday } from '@/types/dates';
import type { Settings } from '@/types/settings';

import { useDatabase } from './use-database';
import { useLocale } from './use-locale';

const SETTINGS_KEY: readonly unknown[] = ['settings'];

export function getSettingsQuery(database: Database): UseSuspenseQueryOptions<Settings> {
  return queryOptions({ queryKey: SETTINGS_KEY, queryFn: () => readSettings(database) });
}

/** Never suspends: startup loads the settings before the first screen mounts. */
export function useSettings(): Settings {
  return useSuspenseQuery(getSettingsQuery(useDatabase())).data;
}

export function useWeekStart(): Weekday {
  const { deviceLocale } = useLocale();
  return useSettings().weekStart ?? deviceLocale.weekStart;
}

/** A change shows at once, and reverts if its write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes),
    onMutate: (changes) => {
      queryClient.setQueryData<Settings>(
        SETTINGS_KEY,
        (settings) => settings && { ...settings, ...changes },
      );
    },
    onError: () => queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  }).mutate;
}
