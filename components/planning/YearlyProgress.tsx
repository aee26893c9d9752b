import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/theme';
import type { YearlyUsage } from '@/types/markers';
import { getStrokeColor } from '@/utils/markers/marker-colors';

import { UsageBar } from './UsageBar';

interface YearlyProgressProps {
  readonly usage: YearlyUsage;
  readonly color: string;
}

export function YearlyProgress({ usage, color }: YearlyProgressProps): ReactElement {
  const { t } = useTranslation();
  const segments = [
    {
      dayCount: usage.taken,
      color: getStrokeColor(color, false),
      label: t('planning.yearly.taken', { count: usage.taken }),
    },
    {
      dayCount: usage.planned,
      color,
      label: t('planning.yearly.planned', { count: usage.planned }),
    },
  ];
  return (
    <View style={styles.progress}>
      <UsageBar allowed={usage.allowed} segments={segments} />
      <View style={styles.legend}>
        {segments.map((segment) => (
          <View key={segment.label} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: segment.color }]} />
            <AppText variant="secondary" color="secondaryText">
              {segment.label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});
