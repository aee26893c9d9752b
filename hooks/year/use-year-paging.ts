import { useEffect } from 'react';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_YEAR, MIN_YEAR } from '@/constants/dates';
import { showYear } from '@/stores/view-store';

const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
/** A release counts where the finger would be this much later, so that a short flick pages. */
const PROJECTION_SECONDS = 0.15;
const PAGE_THRESHOLD = 0.25;
const OVERSCROLL = 0.08;

export interface YearPaging {
  /** The year at the pane's left edge, fractional while a page slides. */
  readonly position: SharedValue<number>;
  readonly dragPage: (translationX: number) => void;
  readonly releasePage: (translationX: number, velocityX: number) => void;
}

/** The returned functions are worklets. */
export function useYearPaging(year: number, pageWidth: number): YearPaging {
  const position = useSharedValue(year);
  // Runs ahead of `year` between a release and the next render.
  const targetYear = useSharedValue(year);

  useEffect(() => {
    const distance = Math.abs(targetYear.get() - year);
    if (distance === 0) return;
    targetYear.set(year);
    position.set(distance === 1 ? withTiming(year, SLIDE) : year);
  }, [year, position, targetYear]);

  function dragPage(translationX: number): void {
    'worklet';
    const draggedPosition = targetYear.get() - clamp(translationX / pageWidth, -1, 1);
    position.set(clamp(draggedPosition, MIN_YEAR - OVERSCROLL, MAX_YEAR + OVERSCROLL));
  }

  function releasePage(translationX: number, velocityX: number): void {
    'worklet';
    const pageShare = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
    const step = Math.abs(pageShare) > PAGE_THRESHOLD ? Math.sign(pageShare) : 0;
    const nextYear = clamp(targetYear.get() + step, MIN_YEAR, MAX_YEAR);
    targetYear.set(nextYear);
    position.set(withTiming(nextYear, SLIDE));
    scheduleOnRN(showYear, nextYear);
  }

  return { position, dragPage, releasePage };
}
