import type { DateRange, IsoDate } from '@/types/dates';
import type { RollingLimit, RollingPeak } from '@/types/markers';

import { getYearRange } from '../dates/date-range';
import { addDays, fromEpochDay, getYear, toEpochDay } from '../dates/iso-date';

/** The period that ends on `date`. */
export function getWindow(date: IsoDate, limit: RollingLimit): DateRange {
  return { start: addDays(date, 1 - limit.windowDayCount), end: date };
}

/** The last day whose window contains `date`. */
export function getLastAffectedDate(date: IsoDate, limit: RollingLimit): IsoDate {
  return addDays(date, limit.windowDayCount - 1);
}

/** Every day that shares a window with a day of `range`. */
export function expandByWindow(range: DateRange, limit: RollingLimit): DateRange {
  return { start: getWindow(range.start, limit).start, end: getLastAffectedDate(range.end, limit) };
}

/** Slides the window over the days of `range`. A half day counts 1, so only dates matter. */
export function findRollingPeak(
  markedDates: readonly IsoDate[],
  limit: RollingLimit,
  range: DateRange,
): RollingPeak {
  const markedDays = new Set(markedDates.map(toEpochDay));
  const firstDay = toEpochDay(range.start);
  const lastDay = toEpochDay(range.end);
  let usedDayCount = [...markedDays].filter(
    (day) => day < firstDay && day >= firstDay - limit.windowDayCount,
  ).length;
  let peakDayCount = 0;
  let peakDate: IsoDate | null = null;
  let firstDateOver: IsoDate | null = null;

  for (let day = firstDay; day <= lastDay; day++) {
    if (markedDays.has(day)) usedDayCount++;
    if (markedDays.has(day - limit.windowDayCount)) usedDayCount--;
    if (usedDayCount > peakDayCount) {
      peakDayCount = usedDayCount;
      peakDate = fromEpochDay(day);
    }
    if (usedDayCount > limit.dayCount) firstDateOver ??= fromEpochDay(day);
  }
  return { peakDayCount, peakDate, firstDateOver };
}

/** Covers the days of `year`, and the later days whose window still holds one of its marks. */
export function findYearPeak(
  sortedMarkedDates: readonly IsoDate[],
  limit: RollingLimit,
  year: number,
): RollingPeak {
  const { start, end } = getYearRange(year);
  const lastMarkedDate = sortedMarkedDates.filter((date) => getYear(date) === year).at(-1);
  const lastAffectedDate = lastMarkedDate ? getLastAffectedDate(lastMarkedDate, limit) : end;
  return findRollingPeak(sortedMarkedDates, limit, {
    start,
    end: lastAffectedDate > end ? lastAffectedDate : end,
  });
}
