import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Easing } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselAnimation,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { showWeekStartingOn } from '@/hooks/week/use-displayed-week';
import type { IsoDate } from '@/types/dates';
import { containsDate } from '@/utils/dates/date-range';
import { getInitialScrollOffset } from '@/utils/week/week-geometry';
import { hasAdjacentPages, listWeekPages, toWeek } from '@/utils/week/week-pages';

import { WeekPage } from './WeekPage';

const SNAP_ANIMATION: CarouselAnimation = {
  type: 'timing',
  duration: 220,
  easing: Easing.out(Easing.cubic),
};
const PAN_THRESHOLD = 12;
/** In points per second. */
const MIN_FLICK_VELOCITY = 250;
/** Without looping, the carousel mounts this many pages in each direction, the current included. */
const RENDER_WINDOW_SIZE = 2;

interface WeekPagerProps {
  readonly firstDate: IsoDate;
  readonly width: number;
  readonly height: number;
  readonly onCreateEvent: (date: IsoDate, hour: number) => void;
}

export function WeekPager({
  firstDate,
  width,
  height,
  onCreateEvent,
}: WeekPagerProps): ReactElement {
  const { getCurrentTime } = useServices();
  const today = useToday();
  const carousel = useRef<CarouselRef>(null);
  const isFollowingProp = useRef(false);
  const [scrollOffsetStore] = useState(() => {
    const currentHour = containsDate(toWeek(firstDate), today) ? getCurrentTime().getHours() : null;
    return createStore(() => getInitialScrollOffset(currentHour, height));
  });

  // The carousel iterates over all its data on every render, so it gets two years of the 10,488
  // weeks, and is remounted around `firstDate` when that reaches their edge.
  const [pages, setPages] = useState(() => listWeekPages(firstDate));
  if (!hasAdjacentPages(pages, firstDate)) setPages(listWeekPages(firstDate));
  const pageIndex = pages.indexOf(firstDate);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() === pageIndex) return;
    // Without animation, `scrollTo` calls `onSnapToItem` before it returns.
    isFollowingProp.current = true;
    carousel.current?.scrollTo({ index: pageIndex, animated: false });
    isFollowingProp.current = false;
  }, [pageIndex]);

  function showSwipedWeek(index: number): void {
    const swipedDate = pages[index];
    if (swipedDate && !isFollowingProp.current) showWeekStartingOn(swipedDate);
  }

  function showAdjacentPage(isForward: boolean): void {
    if (isForward) carousel.current?.next();
    else carousel.current?.prev();
  }

  // The `page` snap mode reverts a drag of any length that ends at rest. `nearest` does not, but
  // needs this handler for a flick that covers less than half a page.
  function configurePanGesture(gesture: CarouselPanGesture): void {
    gesture
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onEnd(({ translationX, velocityX }) => {
        'worklet';
        const isFlick = velocityX * Math.sign(translationX) >= MIN_FLICK_VELOCITY;
        if (isFlick && Math.abs(translationX) < width / 2) {
          scheduleOnRN(showAdjacentPage, translationX < 0);
        }
      });
  }

  return (
    <Carousel
      key={`${pages[0]}/${pages.length}/${width}`}
      ref={carousel}
      data={pages}
      defaultIndex={pageIndex}
      renderWindowSize={RENDER_WINDOW_SIZE}
      snapMode="nearest"
      snapMomentum={0}
      overscrollEnabled={false}
      animation={SNAP_ANIMATION}
      style={{ width, height }}
      itemSize={width}
      onConfigurePanGesture={configurePanGesture}
      onSnapToItem={showSwipedWeek}
      renderItem={({ item }) => (
        <WeekPage
          firstDate={item}
          width={width}
          isCurrent={item === firstDate}
          scrollOffsetStore={scrollOffsetStore}
          onCreateEvent={onCreateEvent}
        />
      )}
    />
  );
}
