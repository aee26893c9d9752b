import { WEEKDAYS } from '@/constants/dates';
import type { DateRange, IsoDate, Weekday } from '@/types/dates';

import { getYearRange } from './date-range';
import { addDays, countDaysBetween, getWeekday, getYear } from './iso-date';

const THURSDAY = 4;

export function getWeekRange(date: IsoDate, weekStart: Weekday): DateRange {
  const start = addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
  return { start, end: addDays(start, 6) };
}

/** The ISO number of the Thursday in the displayed week, for any `weekStart`. */
export function getWeekNumber(date: IsoDate, weekStart: Weekday): number {
  const thursday = addDays(getWeekRange(date, weekStart).start, (THURSDAY - weekStart + 7) % 7);
  return Math.floor(countDaysBetween(getYearRange(getYear(thursday)).start, thursday) / 7) + 1;
}

export function isWeekend(date: IsoDate, weekendDays: readonly Weekday[]): boolean {
  return weekendDays.includes(getWeekday(date));
}

export function listWeekdays(weekStart: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(weekStart), ...WEEKDAYS.slice(0, weekStart)];
}
