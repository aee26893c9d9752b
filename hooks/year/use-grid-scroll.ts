import { useEffect, useEffectEvent } from 'react';
import type Animated from 'react-native-reanimated';
import {
  cancelAnimation,
  clamp,
  Easing,
  ReduceMotion,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

import { useSelectionStore } from '@/stores/selection-store';
import type { IsoDate } from '@/types/dates';
import type { GridGeometry } from '@/types/year';
import { parseIsoDate } from '@/utils/dates/iso-date';

import { useToday } from '../use-today';

const EDGE_ZONE_HEIGHT = 32;
const EDGE_SCROLL_MILLISECONDS_PER_POINT = 4;

export interface GridScroll {
  readonly scrollViewRef: AnimatedRef<Animated.ScrollView>;
  readonly offset: SharedValue<number>;
  readonly scrollBy: (deltaY: number) => void;
  readonly releaseScroll: (velocityY: number) => void;
  /** Scrolls for as long as `paneY` is near the pane's top or bottom edge. */
  readonly followFinger: (paneY: number) => void;
  readonly stopScroll: () => void;
}

/**
 * The grid's own gesture drives the scroll view, because a vertical drag scrolls or selects
 * depending on the day that it starts on. The returned functions are worklets.
 */
export function useGridScroll({ height, rowHeight, maxScrollOffset }: GridGeometry): GridScroll {
  const today = useToday();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const edgeDirection = useSharedValue(0);
  const paneHeight = height - maxScrollOffset;

  useAnimatedReaction(
    () => offset.get(),
    (y, previousY) => {
      if (y !== (previousY ?? 0)) scrollTo(scrollViewRef, 0, y, false);
    },
  );

  const revealDate = useEffectEvent((date: IsoDate | undefined) => {
    const rowCenter = (parseIsoDate(date ?? today).day - 0.5) * rowHeight;
    const currentOffset = clamp(offset.get(), 0, maxScrollOffset);
    const isVisible = rowCenter > currentOffset && rowCenter < currentOffset + paneHeight;
    const centeredOffset = clamp(rowCenter - paneHeight / 2, 0, maxScrollOffset);
    offset.set(withTiming(isVisible ? currentOffset : centeredOffset));
  });
  useEffect(() => revealDate(useSelectionStore.getState().selection?.start), [maxScrollOffset]);
  useEffect(
    () =>
      useSelectionStore.subscribe(({ selection, dragDate }, previous) => {
        const isDrag = dragDate !== null || previous.dragDate !== null;
        if (selection && !isDrag) revealDate(selection.start);
      }),
    [],
  );

  function scrollBy(deltaY: number): void {
    'worklet';
    offset.set(clamp(offset.get() - deltaY, 0, maxScrollOffset));
  }

  function releaseScroll(velocityY: number): void {
    'worklet';
    offset.set(withDecay({ velocity: -velocityY, clamp: [0, maxScrollOffset] }));
  }

  function stopScroll(): void {
    'worklet';
    edgeDirection.set(0);
    cancelAnimation(offset);
  }

  function followFinger(paneY: number): void {
    'worklet';
    const direction =
      Number(paneY > paneHeight - EDGE_ZONE_HEIGHT) - Number(paneY < EDGE_ZONE_HEIGHT);
    if (direction === edgeDirection.get()) return;
    stopScroll();
    if (direction === 0) return;

    edgeDirection.set(direction);
    const target = direction > 0 ? maxScrollOffset : 0;
    const duration = Math.abs(target - offset.get()) * EDGE_SCROLL_MILLISECONDS_PER_POINT;
    // Reduced motion would jump to the end and skip the days in between.
    offset.set(
      withTiming(target, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }

  return { scrollViewRef, offset, scrollBy, releaseScroll, followFinger, stopScroll };
}
