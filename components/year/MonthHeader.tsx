import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MONTHS } from '@/constants/dates';
import { useDateFormatter } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-today';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import { parseIsoDate } from '@/utils/dates/iso-date';

export function MonthHeader(): ReactElement {
  const { getMonthHeading } = useDateFormatter();
  const today = parseIsoDate(useToday());
  const year = useVisibleYear();
  return (
    <View aria-hidden style={styles.header}>
      {MONTHS.map((month) => (
        <AppText
          key={month}
          variant="caption"
          weight="semibold"
          color={year === today.year && month === today.month ? 'accent' : 'secondaryText'}
          numberOfLines={1}
          ellipsizeMode="clip"
          allowFontScaling={false}
          style={styles.month}
        >
          {getMonthHeading(month)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 20, flexDirection: 'row' },
  month: { flex: 1, textAlign: 'center', letterSpacing: -0.2 },
});
