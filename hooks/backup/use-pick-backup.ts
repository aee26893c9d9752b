import { MAX_BACKUP_BYTES } from '@/constants/backup';
import { countStoredRecords } from '@/lib/database/backup-repository';
import type { PickedFile } from '@/services/files/file-exchange';
import type { RecordCounts } from '@/types/backup';
import { createRefusal, parseBackup, type ParseResult } from '@/utils/backup/backup-file';

import { useDatabase } from '../use-database';
import { useExclusiveMutation } from '../use-exclusive-mutation';
import { useServices } from '../use-services';

type PickedBackup = ParseResult & { readonly storedCounts: RecordCounts };

interface BackupPicker {
  readonly pickBackup: () => void;
  readonly isReading: boolean;
  readonly picked: PickedBackup | null;
  readonly clearPicked: () => void;
}

async function readBackupFile(file: PickedFile): Promise<ParseResult> {
  try {
    if (file.byteCount > MAX_BACKUP_BYTES) return createRefusal({ cause: 'tooLarge' });
    return await file.readText().then(parseBackup, () => createRefusal({ cause: 'unreadable' }));
  } finally {
    file.deleteCopy();
  }
}

/** Picks and validates a file. Nothing stored changes. */
export function usePickBackup(): BackupPicker {
  const { fileExchange } = useServices();
  const database = useDatabase();

  const { mutate, isPending, data, reset } = useExclusiveMutation({
    mutationFn: async (): Promise<PickedBackup | null> => {
      const file = await fileExchange.pickFile();
      if (!file) return null;
      return { ...(await readBackupFile(file)), storedCounts: await countStoredRecords(database) };
    },
    // The result can be tens of megabytes.
    gcTime: 0,
    meta: { errorMessageKey: 'backup.pickFailed' },
  });

  return {
    pickBackup: () => mutate(),
    isReading: isPending,
    picked: data ?? null,
    clearPicked: reset,
  };
}
