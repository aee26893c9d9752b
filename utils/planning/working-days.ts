import type { DateRange, IsoDate, Weekday } from '@/types/dates';
import type { MarkerType, WorkCalendar } from '@/types/markers';

import { containsDate, countDays } from '../dates/date-range';
import { addDays } from '../dates/iso-date';
import { isWeekend } from '../dates/week';

export function isWorkingDay(date: IsoDate, { weekendDays, holidayDates }: WorkCalendar): boolean {
  return !holidayDates.has(date) && !isWeekend(date, weekendDays);
}

export function hasWorkingDayLimit({ limit }: Pick<MarkerType, 'limit'>): boolean {
  return limit?.kind === 'yearly' && limit.counting === 'workingDays';
}

/** Takes constant time: each of the first seven days stands for all that share its weekday. */
export function countWeekdays(range: DateRange, weekendDays: readonly Weekday[]): number {
  const dayCount = countDays(range);
  let weekdayCount = 0;
  for (let offset = 0; offset < Math.min(7, dayCount); offset++) {
    if (!isWeekend(addDays(range.start, offset), weekendDays)) {
      weekdayCount += Math.ceil((dayCount - offset) / 7);
    }
  }
  return weekdayCount;
}

export function countWorkingDays(range: DateRange, calendar: WorkCalendar): number {
  const weekdayHolidays = [...calendar.holidayDates].filter(
    (date) => containsDate(range, date) && !isWeekend(date, calendar.weekendDays),
  );
  return countWeekdays(range, calendar.weekendDays) - weekdayHolidays.length;
}
