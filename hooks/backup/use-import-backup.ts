import { useMutation, useQueryClient, type Query } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { replaceWithBackup } from '@/lib/database/backup-repository';
import { dismissSnackbar, showSnackbar } from '@/stores/snackbar-store';
import { highlightMarker } from '@/stores/view-store';
import type { Backup } from '@/types/backup';
import { resolveLanguage } from '@/utils/locale/resolve-locale';

import { useRequestReminderPermission } from '../birthdays/use-reminder-permission';
import { useDatabase } from '../use-database';
import { useLocale } from '../use-locale';
import { getSettingsQuery } from '../use-settings';

interface BackupImport {
  readonly importBackup: (backup: Backup) => void;
  readonly isImporting: boolean;
}

/** Resetting either of these would unmount the whole app. */
const PERSISTENT_ROOT_KEYS: readonly unknown[] = ['database', 'settings'];

function isResettable({ queryKey }: Query): boolean {
  return !PERSISTENT_ROOT_KEYS.includes(queryKey[0]);
}

export function useImportBackup(): BackupImport {
  const { t } = useTranslation();
  const { deviceLocale } = useLocale();
  const database = useDatabase();
  const requestReminderPermission = useRequestReminderPermission();
  const queryClient = useQueryClient();

  const { mutate, isPending } = useMutation({
    // A pending Undo would write an old record into the restored data.
    onMutate: dismissSnackbar,
    mutationFn: (backup: Backup) => replaceWithBackup(database, backup),
    onSuccess: async (_result, { preferences, birthdays }) => {
      highlightMarker(null);
      // Not awaited: some of these queries wait on the network or the device's calendars.
      void queryClient.resetQueries({ predicate: isResettable });
      await queryClient.invalidateQueries({ queryKey: getSettingsQuery(database).queryKey });
      // The backup can change the language, and `t` is still bound to the previous one.
      const lng = resolveLanguage(preferences.language, deviceLocale);
      showSnackbar(t('backup.restored', { lng }));
      // A new phone has not been asked yet. Once the user has answered, this shows no prompt.
      if (birthdays.some(({ reminder }) => reminder !== 'none')) requestReminderPermission();
    },
    gcTime: 0,
    meta: { errorMessageKey: 'backup.restoreFailed' },
  });

  return { importBackup: mutate, isImporting: isPending };
}
