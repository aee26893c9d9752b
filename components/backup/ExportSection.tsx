import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useExportBackup } from '@/hooks/backup/use-export-backup';
import { useDateFormatter } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { describeBackupTime } from '@/utils/backup/describe-backup-time';

import { BackupProblemDialog } from './BackupProblemDialog';

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const { lastBackupAt } = useSettings();
  const { exportBackup, isExporting, problem, dismissProblem } = useExportBackup();

  return (
    <>
      <Section footer={t('backup.contents')}>
        <View style={styles.card}>
          <View aria-live="polite" style={styles.status}>
            <IconTile name={lastBackupAt ? 'shield-check-outline' : 'shield-outline'} size={56} />
            <AppText role="heading" variant="header" style={[styles.text, styles.title]}>
              {t(lastBackupAt ? 'backup.lastBackup' : 'backup.noBackup')}
            </AppText>
            <AppText color="secondaryText" style={styles.text}>
              {lastBackupAt
                ? describeBackupTime(lastBackupAt, dateFormatter, t)
                : t('backup.noBackupHint')}
            </AppText>
          </View>
          <Button
            icon="export-variant"
            label={t('backup.export')}
            isBusy={isExporting}
            onPress={exportBackup}
          />
        </View>
      </Section>
      {problem && (
        <BackupProblemDialog operation="export" problem={problem} onClose={dismissProblem} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.xxl },
  status: { alignItems: 'center', gap: SPACING.xs },
  title: { paddingTop: SPACING.sm },
  text: { textAlign: 'center' },
});
