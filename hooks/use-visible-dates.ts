import { showYear, useViewStore } from '@/stores/view-store';
import type { DateRange } from '@/types/dates';
import { getYearRange, intersectRanges } from '@/utils/dates/date-range';
import { getYear } from '@/utils/dates/iso-date';
import { getWeekRange } from '@/utils/dates/week';

import { useWeekStart } from './use-settings';
import { useToday } from './use-today';

export function useVisibleYear(): number {
  const today = useToday();
  return useViewStore((state) => state.visibleYear) ?? getYear(today);
}

/** Returns a function that changes the visible year unless it already shows part of `range`. */
export function useRevealRange(): (range: DateRange) => void {
  const visibleYear = useVisibleYear();
  return (range) => {
    if (!intersectRanges(range, getYearRange(visibleYear))) showYear(getYear(range.start));
  };
}

export function useVisibleWeek(): DateRange {
  const today = useToday();
  const weekDate = useViewStore((state) => state.weekDate);
  return getWeekRange(weekDate ?? today, useWeekStart());
}
