import { SUPPORTED_DATES } from '@/constants/dates';
import type { DateRange, IsoDate } from '@/types/dates';

import { countDaysBetween, fromEpochDay, getYear, toEpochDay } from './iso-date';

/** Accepts the two ends in either order. */
export function createRange(first: IsoDate, second: IsoDate = first): DateRange {
  return first <= second ? { start: first, end: second } : { start: second, end: first };
}

export function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function expandToWholeYears({ start, end }: DateRange): DateRange {
  return { start: getYearRange(getYear(start)).start, end: getYearRange(getYear(end)).end };
}

export function listYears({ start, end }: DateRange): number[] {
  const firstYear = getYear(start);
  return Array.from({ length: getYear(end) - firstYear + 1 }, (_, index) => firstYear + index);
}

export function countDays({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

export function listDates(range: DateRange): IsoDate[] {
  const firstEpochDay = toEpochDay(range.start);
  return Array.from({ length: countDays(range) }, (_, index) =>
    fromEpochDay(firstEpochDay + index),
  );
}

export function containsDate({ start, end }: DateRange, date: IsoDate): boolean {
  return start <= date && date <= end;
}

/** The first and the last week can include days outside the supported years. */
export function isSupportedDate(date: IsoDate): boolean {
  return containsDate(SUPPORTED_DATES, date);
}

export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const start = first.start > second.start ? first.start : second.start;
  const end = first.end < second.end ? first.end : second.end;
  return start <= end ? { start, end } : null;
}

/** Joins `sortedDates` into the longest runs of consecutive days. */
export function groupConsecutiveDates(sortedDates: readonly IsoDate[]): DateRange[] {
  const ranges: { start: IsoDate; end: IsoDate }[] = [];
  for (const date of sortedDates) {
    const lastRange = ranges.at(-1);
    if (lastRange && countDaysBetween(lastRange.end, date) <= 1) lastRange.end = date;
    else ranges.push({ start: date, end: date });
  }
  return ranges;
}
