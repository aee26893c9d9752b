import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import type { Backup, RecordCounts } from '@/types/backup';
import { countRecords } from '@/utils/backup/backup-file';
import { describeBackupTime } from '@/utils/backup/describe-backup-time';

import { RecordCountTable } from './RecordCountTable';

interface RestoreDialogProps {
  readonly backup: Backup;
  readonly storedCounts: RecordCounts;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

export function RestoreDialog({
  backup,
  storedCounts,
  onConfirm,
  onCancel,
}: RestoreDialogProps): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const hasStoredRecords = Object.values(storedCounts).some((count) => count > 0);

  return (
    <Dialog
      title={t('backup.confirm.title')}
      onClose={onCancel}
      actions={
        <>
          <Button
            variant="neutral"
            label={t('common.cancel')}
            onPress={onCancel}
            style={dialogStyles.action}
          />
          <Button
            variant={hasStoredRecords ? 'danger' : 'primary'}
            label={t(hasStoredRecords ? 'backup.confirm.replace' : 'backup.confirm.restore')}
            onPress={onConfirm}
            style={dialogStyles.action}
          />
        </>
      }
    >
      <ScrollView style={dialogStyles.text} contentContainerStyle={styles.content}>
        <AppText weight="medium">{describeBackupTime(backup.createdAt, dateFormatter, t)}</AppText>
        <AppText color="secondaryText">
          {t(hasStoredRecords ? 'backup.confirm.replacesAll' : 'backup.confirm.replacesSettings')}
        </AppText>
        <RecordCountTable storedCounts={storedCounts} backupCounts={countRecords(backup)} />
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
});
