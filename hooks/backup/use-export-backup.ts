import { readBackup } from '@/lib/database/backup-repository';
import type { BackupProblem } from '@/types/backup';
import { serializeBackup } from '@/utils/backup/backup-file';
import { getLocalDate } from '@/utils/dates/iso-date';

import { useDatabase } from '../use-database';
import { useExclusiveMutation } from '../use-exclusive-mutation';
import { useServices } from '../use-services';
import { useUpdateSettings } from '../use-settings';

interface BackupExport {
  readonly exportBackup: () => void;
  readonly isExporting: boolean;
  /** Why the last attempt wrote no file. */
  readonly problem: BackupProblem | null;
  readonly dismissProblem: () => void;
}

export function useExportBackup(): BackupExport {
  const { fileExchange, getCurrentTime } = useServices();
  const database = useDatabase();
  const updateSettings = useUpdateSettings();

  const { mutate, isPending, data, reset } = useExclusiveMutation({
    mutationFn: async (): Promise<BackupProblem | null> => {
      const now = getCurrentTime();
      const result = serializeBackup(await readBackup(database, now.toISOString()));
      if (result.status === 'refused') return result.problem;

      const baseName = `yearmark-backup-${getLocalDate(now)}`;
      await fileExchange.shareFile({ baseName, type: 'json', text: result.text });
      updateSettings({ lastBackupAt: now.toISOString() });
      return null;
    },
    meta: { errorMessageKey: 'backup.exportFailed' },
  });

  return {
    exportBackup: () => mutate(),
    isExporting: isPending,
    problem: data ?? null,
    dismissProblem: reset,
  };
}
