import { useMemo } from 'react';

import type { DateRange } from '@/types/dates';
import type { WorkCalendar } from '@/types/markers';
import { expandToWholeYears } from '@/utils/dates/date-range';

import { useHolidays } from '../holidays/use-holidays';
import { useSettings } from '../use-settings';

/** Covers the whole years of `range`; undefined while loading. */
export function useWorkCalendar(range: DateRange): WorkCalendar | undefined {
  const { weekendDays } = useSettings();
  const holidays = useHolidays(expandToWholeYears(range));
  return useMemo(
    () => holidays && { weekendDays, holidayDates: new Set(holidays.map(({ date }) => date)) },
    [holidays, weekendDays],
  );
}
