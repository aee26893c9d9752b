import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useCurrentMinute } from '@/hooks/week/use-current-minute';
import { getMinuteOffset, GUTTER_WIDTH } from '@/utils/week/week-geometry';

const DOT_SIZE = 8;

interface CurrentTimeLineProps {
  /** Today's column. */
  readonly columnIndex: number;
  readonly columnWidth: number;
}

export function CurrentTimeLine({ columnIndex, columnWidth }: CurrentTimeLineProps): ReactElement {
  const fill = { backgroundColor: useTheme().colors.danger };
  const top = getMinuteOffset(useCurrentMinute()) - DOT_SIZE / 2;
  const left = columnIndex * columnWidth;
  return (
    <View testID="current-time-line" style={[styles.container, { top }]}>
      <View style={[styles.weekLine, fill]} />
      <View style={[styles.dayLine, fill, { left, width: columnWidth }]} />
      <View style={[styles.dot, fill, { left: left - DOT_SIZE / 2 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER_WIDTH,
    right: 0,
    height: DOT_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  weekLine: { height: 1, opacity: 0.25 },
  dayLine: { position: 'absolute', height: 2 },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.round },
});
