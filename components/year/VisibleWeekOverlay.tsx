import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useVisibleWeek } from '@/hooks/use-visible-dates';
import type { GridGeometry } from '@/types/year';
import { computeRangeFrames } from '@/utils/year/hit-test';

interface VisibleWeekOverlayProps {
  readonly year: number;
  readonly geometry: GridGeometry;
}

/** Marks the days that the split view's week pane shows. */
export function VisibleWeekOverlay({ year, geometry }: VisibleWeekOverlayProps): ReactElement[] {
  const { colors } = useTheme();
  const week = useVisibleWeek();
  return computeRangeFrames(week, year, geometry).map((frame, index) => (
    <View
      key={index}
      testID="visible-week"
      style={[styles.frame, frame, { borderColor: colors.accent }]}
    />
  ));
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.marker + 1,
    pointerEvents: 'none',
  },
});
