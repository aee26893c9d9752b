import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';

const MAX_BAR_HEIGHT = 36;
const MIN_BAR_HEIGHT = 4;
/** The count that fills a bar at least, so that a single day does not look like a full month. */
const MIN_SCALE_DAY_COUNT = 12;

interface MonthBarsProps {
  readonly monthDayCounts: readonly number[];
  readonly color: string;
}

export function MonthBars({ monthDayCounts, color }: MonthBarsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dateFormatter, formatNumber } = useLocale();
  const scaleDayCount = Math.max(MIN_SCALE_DAY_COUNT, ...monthDayCounts);
  const months = monthDayCounts
    .flatMap((dayCount, index) =>
      dayCount > 0
        ? `${dateFormatter.getMonthName(index + 1, 'long')} ${formatNumber(dayCount)}`
        : [],
    )
    .join(', ');
  const labelProps = {
    variant: 'caption',
    weight: 'regular',
    color: 'secondaryText',
    allowFontScaling: false,
    style: styles.label,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={
        months ? t('markers.statistics.byMonth', { months }) : t('markers.statistics.noDays')
      }
      style={styles.chart}
    >
      {monthDayCounts.map((dayCount, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (dayCount / scaleDayCount) * MAX_BAR_HEIGHT);
        return (
          <View key={index} style={styles.month}>
            {dayCount > 0 && <AppText {...labelProps}>{formatNumber(dayCount)}</AppText>}
            <View
              style={[
                styles.bar,
                dayCount > 0
                  ? { height, backgroundColor: color }
                  : { height: 2, backgroundColor: colors.separator },
              ]}
            />
            <AppText {...labelProps}>{dateFormatter.getMonthName(index + 1, 'narrow')}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  month: { flex: 1, gap: 2 },
  bar: { borderRadius: 4 },
  // Wider than the bar, so that "12.5" stays on one line.
  label: { marginHorizontal: -SPACING.xs, textAlign: 'center' },
});
