import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteCustomHoliday,
  findCustomHoliday,
  hasCustomHolidays,
  saveCustomHoliday,
} from '@/lib/database/custom-holiday-repository';
import { showSnackbar } from '@/stores/snackbar-store';
import type { CustomHoliday } from '@/types/holidays';

import { HOLIDAYS_KEY } from './use-holidays';
import { useDatabase } from '../use-database';
import { useRefreshQueries } from '../use-refresh-queries';

/** Undefined while loading; null when `id` is undefined or unknown. */
export function useCustomHoliday(id: string | undefined): CustomHoliday | null | undefined {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey: [HOLIDAYS_KEY, 'custom', id],
    queryFn: id === undefined ? skipToken : () => findCustomHoliday(database, id),
  });
  return id === undefined ? null : data;
}

/** In any year. Undefined while loading. */
export function useHasCustomHolidays(): boolean | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [HOLIDAYS_KEY, 'has-custom'],
    queryFn: () => hasCustomHolidays(database),
  }).data;
}

export function useSaveCustomHoliday(): (holiday: CustomHoliday) => Promise<void> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (holiday: CustomHoliday) => saveCustomHoliday(database, holiday),
    onSuccess: useRefreshQueries(HOLIDAYS_KEY),
  }).mutateAsync;
}

/** Offers Undo. */
export function useDeleteCustomHoliday(): (holiday: CustomHoliday) => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const refreshHolidays = useRefreshQueries(HOLIDAYS_KEY);
  const restore = useMutation({
    mutationFn: (holiday: CustomHoliday) => saveCustomHoliday(database, holiday),
    onSuccess: refreshHolidays,
  });
  return useMutation({
    mutationFn: ({ id }: CustomHoliday) => deleteCustomHoliday(database, id),
    onSuccess: async (_result, holiday) => {
      await refreshHolidays();
      showSnackbar(t('holidays.customDeleted'), () => restore.mutate(holiday));
    },
  }).mutateAsync;
}
