import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RollingProgress } from '@/components/planning/RollingProgress';
import { YearlyProgress } from '@/components/planning/YearlyProgress';
import { SPACING } from '@/constants/theme';
import type { MarkerSummary, MarkerType } from '@/types/markers';

import { Figure } from './Figure';
import { MonthBars } from './MonthBars';

export interface StatisticsPanelProps {
  readonly marker: MarkerType;
  readonly summary: MarkerSummary;
  readonly year: number;
}

export function StatisticsPanel({ marker, summary, year }: StatisticsPanelProps): ReactElement {
  const { t } = useTranslation();
  const { dayCount, weekdayCount, monthDayCounts } = summary.statistics;
  const usage = summary.yearlyUsage;
  return (
    <View style={styles.panel}>
      <View style={styles.figures}>
        <Figure value={dayCount} label={t('markers.statistics.days', { count: dayCount })} />
        <Figure
          value={weekdayCount}
          label={t('markers.statistics.weekdays', { count: weekdayCount })}
        />
        {usage && (
          <Figure
            value={Math.abs(usage.remaining)}
            isOverLimit={usage.remaining < 0}
            label={
              usage.remaining < 0
                ? t('planning.yearly.over')
                : t('planning.yearly.left', { count: usage.remaining, allowed: usage.allowed })
            }
          />
        )}
      </View>
      {usage && <YearlyProgress usage={usage} color={marker.color} />}
      {marker.limit?.kind === 'rolling' && (
        <RollingProgress marker={marker} limit={marker.limit} year={year} />
      )}
      <MonthBars monthDayCounts={monthDayCounts} color={marker.color} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm + 2, paddingHorizontal: 14, paddingBottom: SPACING.md },
  figures: { flexDirection: 'row' },
});
