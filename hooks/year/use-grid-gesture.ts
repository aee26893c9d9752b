import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GridGeometry } from '@/types/year';
import { chooseDragMode, type DragMode } from '@/utils/year/drag-mode';
import { findCellIndex } from '@/utils/year/hit-test';

import { useCellActions } from './use-cell-actions';
import type { GridScroll } from './use-grid-scroll';
import type { YearPaging } from './use-year-paging';

const DRAG_DISTANCE = 8;
const LONG_PRESS_MILLISECONDS = 450;

/** In the coordinates of the pane, which does not scroll. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

interface GridGesture {
  readonly gesture: ComposedGesture;
  readonly finger: SharedValue<Point>;
}

export function useGridGesture(
  year: number,
  geometry: GridGeometry,
  { dragPage, releasePage }: YearPaging,
  { offset, scrollBy, releaseScroll, followFinger, stopScroll }: GridScroll,
): GridGesture {
  const { selectedCellIndexes, tapCell, longPressCell, dragOverCell, finishDrag } =
    useCellActions(year);
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const mode = useSharedValue<DragMode | null>(null);
  const anchorIndex = useSharedValue(0);
  const reportedIndex = useSharedValue(-1);

  function findCellAt({ x, y }: Point): number {
    'worklet';
    return findCellIndex(x, y + offset.get(), geometry);
  }

  function extendSelection(): void {
    'worklet';
    const cellIndex = findCellAt(finger.get());
    if (mode.get() !== 'select' || cellIndex === reportedIndex.get()) return;
    reportedIndex.set(cellIndex);
    scheduleOnRN(dragOverCell, anchorIndex.get(), cellIndex);
  }

  // While the grid scrolls, days pass under a resting finger.
  useAnimatedReaction(() => offset.get(), extendSelection);

  // A pan's translation starts only at activation, so hit tests use `x` and `y`.
  const pan = Gesture.Pan()
    .withTestId('grid-pan')
    .minDistance(DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      stopScroll();
      finger.set({ x, y });
      anchorIndex.set(findCellAt({ x, y }));
      reportedIndex.set(-1);
    })
    .onStart(({ x, y }) => {
      mode.set(
        chooseDragMode({
          deltaX: x - finger.get().x,
          deltaY: y - finger.get().y,
          isOnSelectedDay: selectedCellIndexes.get().includes(anchorIndex.get()),
          isScrollable: geometry.maxScrollOffset > 0,
        }),
      );
      finger.set({ x, y });
      extendSelection();
    })
    .onUpdate(({ x, y, translationX }) => {
      if (mode.get() === 'page') dragPage(translationX);
      if (mode.get() === 'scroll') scrollBy(y - finger.get().y);
      if (mode.get() === 'select') followFinger(y);
      finger.set({ x, y });
      extendSelection();
    })
    .onEnd(({ translationX, velocityX, velocityY }) => {
      if (mode.get() === 'page') releasePage(translationX, velocityX);
      if (mode.get() === 'scroll') releaseScroll(velocityY);
      if (mode.get() === 'select') {
        stopScroll();
        scheduleOnRN(finishDrag);
      }
      mode.set(null);
    });

  const longPress = Gesture.LongPress()
    .withTestId('grid-long-press')
    .minDuration(LONG_PRESS_MILLISECONDS)
    .maxDistance(DRAG_DISTANCE)
    .onStart((event) => scheduleOnRN(longPressCell, findCellAt(event)));

  const tap = Gesture.Tap()
    .withTestId('grid-tap')
    .maxDistance(DRAG_DISTANCE)
    .onStart((event) => scheduleOnRN(tapCell, findCellAt(event)));

  return { gesture: Gesture.Race(pan, longPress, tap), finger };
}
