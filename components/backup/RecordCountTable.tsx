import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RECORD_KINDS } from '@/constants/backup';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { RecordCounts } from '@/types/backup';

interface RecordCountTableProps {
  readonly storedCounts: RecordCounts;
  readonly backupCounts: RecordCounts;
}

/** Compares the device with a backup. A count that a restore would lower is highlighted. */
export function RecordCountTable({
  storedCounts,
  backupCounts,
}: RecordCountTableProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { colors } = useTheme();
  const kinds = RECORD_KINDS.filter((kind) => storedCounts[kind] + backupCounts[kind] > 0);
  if (kinds.length === 0) return null;

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <AppText variant="secondary" color="secondaryText" style={styles.count}>
          {t('backup.confirm.storedColumn')}
        </AppText>
        <AppText variant="secondary" color="secondaryText" style={styles.count}>
          {t('backup.confirm.backupColumn')}
        </AppText>
      </View>
      {kinds.map((kind) => (
        <View
          key={kind}
          accessible
          aria-label={t('backup.confirm.rowLabel', {
            kind: t(`backup.kinds.${kind}`),
            storedCount: storedCounts[kind],
            backupCount: backupCounts[kind],
          })}
          style={[styles.row, styles.bodyRow, { borderTopColor: colors.separator }]}
        >
          <AppText style={styles.kind}>{t(`backup.kinds.${kind}`)}</AppText>
          <AppText color="secondaryText" style={styles.count}>
            {formatNumber(storedCounts[kind])}
          </AppText>
          <AppText
            weight="semibold"
            color={backupCounts[kind] < storedCounts[kind] ? 'danger' : 'text'}
            style={styles.count}
          >
            {formatNumber(backupCounts[kind])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: 6,
  },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth },
  kind: { flex: 1 },
  count: { minWidth: 66, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
