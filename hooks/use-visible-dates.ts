import { useViewStore } from '@/stores/view-store';
import type { DateRange } from '@/types/dates';
import { getYear } from '@/utils/dates/iso-date';
import { getWeekRange } from '@/utils/dates/week';

import { useWeekStart } from './use-settings';
import { useToday } from './use-today';

export function useVisibleYear(): number {
  const today = useToday();
  return useViewStore((state) => state.visibleYear) ?? getYear(today);
}

export function useVisibleWeek(): DateRange {
  const today = useToday();
  const weekDate = useViewStore((state) => state.weekDate);
  return getWeekRange(weekDate ?? today, useWeekStart());
}
