import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { WEEKDAYS } from '@/constants/dates';
import { useEvents } from '@/hooks/calendars/use-events';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useDateFormatter } from '@/hooks/use-locale';
import { useIsScreenReaderEnabled } from '@/hooks/use-screen-reader';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { useYearCells } from '@/hooks/year/use-year-cells';
import { useViewStore } from '@/stores/view-store';
import type { GridGeometry } from '@/types/year';
import { getYearRange } from '@/utils/dates/date-range';

import { AccessibleDays } from './AccessibleDays';
import { SelectionOverlay } from './SelectionOverlay';
import { VisibleWeekOverlay } from './VisibleWeekOverlay';
import { YearGrid } from './YearGrid';

interface YearPageProps {
  readonly year: number;
  /** False for the adjacent, off-screen pages, which query no events. */
  readonly isVisible: boolean;
  readonly geometry: GridGeometry;
  readonly position: SharedValue<number>;
}

export function YearPage({ year, isVisible, geometry, position }: YearPageProps): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const { heatmap, heatColor } = useSettings();
  const { isSplit } = useLayoutMode();
  const { getWeekdayName } = useDateFormatter();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const highlightedMarkerId = useViewStore((state) =>
    isVisible ? state.highlightedMarkerId : null,
  );
  const range = useMemo(() => getYearRange(year), [year]);
  const cells = useYearCells(year, useEvents(range, isVisible).events);
  const weekdayLabels = useMemo(
    () => WEEKDAYS.map((weekday) => getWeekdayName(weekday, 'narrow')),
    [getWeekdayName],
  );

  const { width, height } = geometry;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (year - position.get()) * width }],
  }));

  return (
    <Animated.View
      testID={isVisible && cells ? 'year-grid' : undefined}
      style={[styles.page, { width, height }, slideStyle]}
    >
      {cells && (
        <YearGrid
          cells={cells}
          geometry={geometry}
          theme={theme}
          heatColor={heatmap ? heatColor : null}
          today={today}
          weekdayLabels={weekdayLabels}
          highlightedMarkerId={highlightedMarkerId}
        />
      )}
      {isVisible && isSplit && <VisibleWeekOverlay year={year} geometry={geometry} />}
      {isVisible && <SelectionOverlay year={year} geometry={geometry} />}
      {isVisible && isScreenReaderEnabled && cells && (
        <AccessibleDays cells={cells} geometry={geometry} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, left: 0 },
});
