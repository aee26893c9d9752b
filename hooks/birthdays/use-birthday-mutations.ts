import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteBirthday,
  insertBirthdays,
  listBirthdays,
  updateBirthday,
} from '@/lib/database/birthday-repository';
import { showSnackbar } from '@/stores/snackbar-store';
import type { Birthday, BirthdayDetails } from '@/types/birthdays';
import { getPersonKey } from '@/utils/birthdays/contact-import';

import { BIRTHDAYS_KEY } from './use-birthdays';
import { useDatabase } from '../use-database';
import { useRefreshQueries } from '../use-refresh-queries';
import { useServices } from '../use-services';

// No write here schedules a reminder: `useReminderSync` follows the refreshed query, so a
// scheduling failure cannot fail or delay a save.

/** Creates a birthday when `birthdayId` is undefined. */
export function useSaveBirthday(birthdayId?: string): (details: BirthdayDetails) => Promise<void> {
  const { createId } = useServices();
  const database = useDatabase();
  return useMutation({
    mutationFn: (details: BirthdayDetails) =>
      birthdayId === undefined
        ? insertBirthdays(database, [{ ...details, id: createId(), notificationId: null }])
        : updateBirthday(database, birthdayId, details),
    onSuccess: useRefreshQueries(BIRTHDAYS_KEY),
  }).mutateAsync;
}

/** Deletes with Undo. */
export function useDeleteBirthday(): (birthdayId: string) => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const refreshBirthdays = useRefreshQueries(BIRTHDAYS_KEY);

  const restore = useMutation({
    mutationFn: (birthday: Birthday) => insertBirthdays(database, [birthday]),
    onSuccess: refreshBirthdays,
  });
  const remove = useMutation({
    mutationFn: (birthdayId: string) => deleteBirthday(database, birthdayId),
    onSuccess: refreshBirthdays,
  });

  return async (birthdayId) => {
    const deleted = await remove.mutateAsync(birthdayId);
    if (deleted) showSnackbar(t('birthdays.deleted'), () => restore.mutate(deleted));
  };
}

interface BirthdayImport {
  /** Skips the people who are already stored, then calls `onImported`. */
  readonly importBirthdays: (entries: readonly BirthdayDetails[], onImported: () => void) => void;
  readonly isImporting: boolean;
}

export function useImportBirthdays(): BirthdayImport {
  const { t } = useTranslation();
  const { createId } = useServices();
  const database = useDatabase();
  const refreshBirthdays = useRefreshQueries(BIRTHDAYS_KEY);

  const { mutate, isPending } = useMutation({
    // The scope serializes a double tap, whose second import then finds every entry stored.
    scope: { id: 'birthdayImport' },
    mutationFn: async (entries: readonly BirthdayDetails[]) => {
      const existingKeys = new Set((await listBirthdays(database)).map(getPersonKey));
      const records = entries
        .filter((entry) => !existingKeys.has(getPersonKey(entry)))
        .map((entry) => ({ ...entry, id: createId(), notificationId: null }));
      await insertBirthdays(database, records);
      return records.length;
    },
    onSuccess: async (count) => {
      await refreshBirthdays();
      if (count > 0) showSnackbar(t('birthdays.import.added', { count }));
    },
  });

  return {
    importBirthdays: (entries, onImported) => mutate(entries, { onSuccess: onImported }),
    isImporting: isPending,
  };
}
