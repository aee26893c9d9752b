import { SUPPORTED_DATES } from '@/constants/dates';
import type { DateRange, IsoDate } from '@/types/dates';

import { containsDate, intersectRanges } from '../dates/date-range';
import { addDays } from '../dates/iso-date';

export const DAYS_PER_WEEK = 7;

const PAGE_RADIUS = 52;

export function toWeek(firstDate: IsoDate): DateRange {
  return { start: firstDate, end: addDays(firstDate, DAYS_PER_WEEK - 1) };
}

/** The first day of the week `weekCount` weeks from `firstDate`; null past the supported years. */
export function shiftWeek(firstDate: IsoDate, weekCount: number): IsoDate | null {
  const shiftedDate = addDays(firstDate, weekCount * DAYS_PER_WEEK);
  return intersectRanges(toWeek(shiftedDate), SUPPORTED_DATES) && shiftedDate;
}

/** The first days of the supported weeks within a year of the week that starts on `firstDate`. */
export function listWeekPages(firstDate: IsoDate): IsoDate[] {
  return Array.from({ length: 2 * PAGE_RADIUS + 1 }, (_, index) =>
    shiftWeek(firstDate, index - PAGE_RADIUS),
  ).filter((date) => date !== null);
}

/** True when `pages` holds the week that starts on `firstDate` and its supported neighbours. */
export function hasAdjacentPages(pages: readonly IsoDate[], firstDate: IsoDate): boolean {
  return [-1, 0, 1]
    .map((weekCount) => shiftWeek(firstDate, weekCount))
    .every((date) => date === null || pages.includes(date));
}

/** The first of `candidates` that lies in `week`, or else the week's first supported day. */
export function pickDateInWeek(
  week: DateRange,
  candidates: readonly (IsoDate | undefined)[],
): IsoDate {
  const supportedDates = intersectRanges(week, SUPPORTED_DATES) ?? week;
  return (
    candidates.find((date) => date !== undefined && containsDate(supportedDates, date)) ??
    supportedDates.start
  );
}
