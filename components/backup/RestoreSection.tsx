import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useImportBackup } from '@/hooks/backup/use-import-backup';
import { usePickBackup } from '@/hooks/backup/use-pick-backup';
import { useTheme } from '@/hooks/use-theme';

import { BackupProblemDialog } from './BackupProblemDialog';
import { RestoreDialog } from './RestoreDialog';

export function RestoreSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pickBackup, isReading, picked, clearPicked } = usePickBackup();
  const { importBackup, isImporting } = useImportBackup();
  const isBusy = isReading || isImporting;

  return (
    <>
      <Section title={t('backup.restoreTitle')} footer={t('backup.restoreHint')}>
        <ListRow
          title={t(isImporting ? 'backup.restoring' : 'backup.restore')}
          leading={<IconTile name="backup-restore" />}
          trailing={isBusy && <ActivityIndicator color={colors.accent} />}
          hasChevron={!isBusy}
          disabled={isBusy}
          onPress={pickBackup}
        />
      </Section>
      {picked?.status === 'refused' && (
        <BackupProblemDialog operation="restore" problem={picked.problem} onClose={clearPicked} />
      )}
      {picked?.status === 'valid' && (
        <RestoreDialog
          backup={picked.backup}
          storedCounts={picked.storedCounts}
          onConfirm={() => {
            importBackup(picked.backup);
            clearPicked();
          }}
          onCancel={clearPicked}
        />
      )}
    </>
  );
}
