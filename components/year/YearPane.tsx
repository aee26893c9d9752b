import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { CalendarNotice } from '@/components/calendars/CalendarNotice';
import { HolidayNotice } from '@/components/holidays/HolidayNotice';
import { Snackbar } from '@/components/ui/Snackbar';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/use-settings';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import { getYearRange } from '@/utils/dates/date-range';
import { computeGridGeometry } from '@/utils/year/grid-geometry';

import { MonthHeader } from './MonthHeader';
import { YearHeader } from './YearHeader';
import { YearPager } from './YearPager';

interface YearPaneProps {
  readonly onScrollableChange: (isScrollable: boolean) => void;
}

export function YearPane({ onScrollableChange }: YearPaneProps): ReactElement {
  const year = useVisibleYear();
  const { density } = useSettings();
  const [paneSize, setPaneSize] = useState<LayoutRectangle | null>(null);
  const geometry = useMemo(
    () =>
      paneSize &&
      computeGridGeometry({
        width: paneSize.width,
        height: paneSize.height,
        density,
        pixelRatio: PixelRatio.get(),
        isAndroid: Platform.OS === 'android',
      }),
    [paneSize, density],
  );
  const isScrollable = geometry !== null && geometry.maxScrollOffset > 0;
  useEffect(() => onScrollableChange(isScrollable), [onScrollableChange, isScrollable]);

  return (
    <View style={styles.fill}>
      <YearHeader />
      <CalendarNotice range={getYearRange(year)} />
      <View style={styles.holidayNotice}>
        <HolidayNotice year={year} />
      </View>
      <View style={[styles.fill, styles.grid]}>
        <MonthHeader />
        <View
          testID="year-pane"
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) => {
            // A screen that another one covers can report an empty layout.
            if (layout.width > 0 && layout.height > 0) setPaneSize(layout);
          }}
        >
          {geometry && <YearPager geometry={geometry} />}
        </View>
      </View>
      {/* At the bottom, its Undo would take the taps meant for the last days of December. */}
      <Snackbar edge="top" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  holidayNotice: { paddingHorizontal: SPACING.lg },
  grid: { marginHorizontal: 6, marginBottom: 2 },
});
