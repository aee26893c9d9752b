import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { MAX_BACKUP_MEGABYTES } from '@/constants/backup';
import { SPACING } from '@/constants/theme';
import type { BackupProblem } from '@/types/backup';

interface BackupProblemDialogProps {
  readonly operation: 'export' | 'restore';
  readonly problem: BackupProblem;
  readonly onClose: () => void;
}

export function BackupProblemDialog({
  operation,
  problem,
  onClose,
}: BackupProblemDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t(`backup.refused.${operation}.title`)}
      onClose={onClose}
      actions={<Button label={t('common.close')} onPress={onClose} style={dialogStyles.action} />}
    >
      <ScrollView style={dialogStyles.text} contentContainerStyle={styles.content}>
        <AppText>{t(`backup.problems.${problem.cause}`, { limit: MAX_BACKUP_MEGABYTES })}</AppText>
        {'path' in problem && (
          <AppText selectable weight="semibold">
            {problem.recordName === null ? problem.path : `${problem.recordName}\n${problem.path}`}
          </AppText>
        )}
        <AppText color="secondaryText">{t(`backup.refused.${operation}.advice`)}</AppText>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
