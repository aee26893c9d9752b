import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useIsScreenReaderEnabled } from '@/hooks/use-screen-reader';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import { useGridGesture } from '@/hooks/year/use-grid-gesture';
import { useGridScroll } from '@/hooks/year/use-grid-scroll';
import { useYearPaging } from '@/hooks/year/use-year-paging';
import type { GridGeometry } from '@/types/year';
import { toSupportedYear } from '@/utils/dates/iso-date';

import { RangeBubble } from './RangeBubble';
import { YearPage } from './YearPage';

function listAdjacentYears(year: number): number[] {
  return [toSupportedYear(year - 1), year, toSupportedYear(year + 1)];
}

export function YearPager({ geometry }: { readonly geometry: GridGeometry }): ReactElement {
  const year = useVisibleYear();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const paging = useYearPaging(year, geometry.width);
  const scroll = useGridScroll(geometry);
  const { gesture, finger } = useGridGesture(year, geometry, paging, scroll);
  const { scrollViewRef } = scroll;

  // The adjacent pages mount in a later render, so the visible year never waits for them.
  const deferredYear = useDeferredValue<number | null>(year, null);
  const mountedYears = new Set([...(deferredYear ? listAdjacentYears(deferredYear) : []), year]);

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.ScrollView
            ref={scrollViewRef}
            scrollEnabled={isScreenReaderEnabled}
            contentContainerStyle={[styles.content, { height: geometry.height }]}
          >
            {[...mountedYears].map((pageYear) => (
              <YearPage
                key={pageYear}
                year={pageYear}
                isVisible={pageYear === year}
                geometry={geometry}
                position={paging.position}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
      <RangeBubble year={year} finger={finger} paneWidth={geometry.width} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { overflow: 'hidden' },
});
