import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/hooks/use-locale';
import type { DateParts } from '@/types/dates';
import type { ColorToken } from '@/types/theme';

import { AppText } from './AppText';

interface DateBadgeProps extends Pick<DateParts, 'month' | 'day'> {
  readonly color?: ColorToken;
}

/** The day over its month, at the start of a `ListRow`. */
export function DateBadge({ month, day, color }: DateBadgeProps): ReactElement {
  const { getMonthName } = useDateFormatter();
  return (
    <View style={styles.badge}>
      <AppText variant="row" weight="bold" color={color} style={styles.day}>
        {day}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {getMonthName(month, 'short')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 36, alignItems: 'center' },
  day: { fontSize: 18 },
});
