import type { IsoDate } from '@/types/dates';
import type { CarryOver, DayMark, WorkCalendar, YearlyLimit, YearlyUsage } from '@/types/markers';

import { isWorkingDay } from './working-days';
import { getYear } from '../dates/iso-date';
import { sumMarkedDays } from '../markers/statistics';

interface YearlyUsageInput {
  readonly limit: YearlyLimit;
  /** One marker's; other years' are ignored. */
  readonly marks: readonly DayMark[];
  /** The same marker's; other years' are ignored. */
  readonly carryOvers: readonly CarryOver[];
  readonly calendar: WorkCalendar;
  readonly today: IsoDate;
}

export function getCarryOverDayCount(carryOvers: readonly CarryOver[], year: number): number {
  return carryOvers.find((carryOver) => carryOver.year === year)?.dayCount ?? 0;
}

export function countsTowardLimit(
  date: IsoDate,
  limit: YearlyLimit,
  calendar: WorkCalendar,
): boolean {
  return limit.counting === 'allDays' || isWorkingDay(date, calendar);
}

export function computeYearlyUsage(year: number, input: YearlyUsageInput): YearlyUsage {
  const { limit, marks, carryOvers, calendar, today } = input;
  const countedMarks = marks.filter(
    ({ date }) => getYear(date) === year && countsTowardLimit(date, limit, calendar),
  );
  const allowed = limit.dayCount + getCarryOverDayCount(carryOvers, year);
  const taken = sumMarkedDays(countedMarks.filter(({ date }) => date <= today));
  const planned = sumMarkedDays(countedMarks.filter(({ date }) => date > today));
  return { allowed, taken, planned, remaining: allowed - taken - planned };
}
