import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useRollingUsage } from '@/hooks/planning/use-rolling-usage';
import { useDateFormatter } from '@/hooks/use-locale';
import type { MarkerType, RollingLimit } from '@/types/markers';

import { UsageBar } from './UsageBar';

interface RollingProgressProps {
  readonly marker: MarkerType;
  readonly limit: RollingLimit;
  readonly year: number;
}

export function RollingProgress({ marker, limit, year }: RollingProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const usage = useRollingUsage(marker.id, limit, year);
  return (
    <View style={styles.progress}>
      <UsageBar
        allowed={limit.dayCount}
        segments={[{ dayCount: usage?.usedToday ?? 0, color: marker.color }]}
      />
      {usage && (
        <View style={styles.lines}>
          <AppText variant="secondary" weight="semibold">
            {t('planning.rolling.usedToday', { used: usage.usedToday, count: limit.dayCount })}
          </AppText>
          {usage.peakDate && (
            <AppText variant="secondary" color="secondaryText">
              {t('planning.rolling.peak', {
                count: usage.peakDayCount,
                date: formatDate(usage.peakDate, 'dayMonthYear'),
              })}
            </AppText>
          )}
          {usage.firstDateOver ? (
            <AppText variant="secondary" weight="semibold" color="danger">
              {t('planning.rolling.firstDayOver', {
                date: formatDate(usage.firstDateOver, 'dayMonthYear'),
              })}
            </AppText>
          ) : (
            <AppText variant="secondary" color="secondaryText">
              {t('planning.rolling.withinLimit', { year })}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  lines: { gap: 2 },
});
