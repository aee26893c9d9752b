import type { DateRange, IsoDate } from '@/types/dates';
import type { CarryOver, DayMark, MarkerLimit, WorkCalendar } from '@/types/markers';

import { expandByWindow, findRollingPeak, getLastAffectedDate } from './rolling-limit';
import { computeYearlyUsage, countsTowardLimit } from './yearly-limit';
import { expandToWholeYears } from '../dates/date-range';
import { getYear } from '../dates/iso-date';

type Overrun =
  | { readonly kind: 'yearly'; readonly year: number; readonly dayCount: number }
  | { readonly kind: 'rolling'; readonly date: IsoDate };

interface OverrunInput {
  readonly limit: MarkerLimit;
  /** The marker's stored marks in `getLimitRange`, `addedDates` included. */
  readonly marks: readonly DayMark[];
  readonly carryOvers: readonly CarryOver[];
  readonly calendar: WorkCalendar;
  readonly today: IsoDate;
}

/** The days whose marks count toward `limit` together with a day of `range`. */
export function getLimitRange(range: DateRange, limit: MarkerLimit): DateRange {
  return limit.kind === 'yearly' ? expandToWholeYears(range) : expandByWindow(range, limit);
}

/** The earliest excess over the limit to which the sorted `addedDates` contribute. */
export function findOverrun(addedDates: readonly IsoDate[], input: OverrunInput): Overrun | null {
  const { limit, marks, calendar } = input;
  const [firstDate] = addedDates;
  const lastDate = addedDates.at(-1);
  if (!firstDate || !lastDate) return null;

  if (limit.kind === 'rolling') {
    const range = { start: firstDate, end: getLastAffectedDate(lastDate, limit) };
    const markedDates = marks.map(({ date }) => date);
    const { firstDateOver } = findRollingPeak(markedDates, limit, range);
    return firstDateOver ? { kind: 'rolling', date: firstDateOver } : null;
  }

  const countedDates = addedDates.filter((date) => countsTowardLimit(date, limit, calendar));
  for (const year of new Set(countedDates.map(getYear))) {
    const { remaining } = computeYearlyUsage(year, { ...input, limit });
    if (remaining < 0) return { kind: 'yearly', year, dayCount: -remaining };
  }
  return null;
}
