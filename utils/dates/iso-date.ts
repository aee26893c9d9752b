import { MAX_YEAR, MILLISECONDS_PER_DAY, MIN_YEAR } from '@/constants/dates';
import type { DateParts, IsoDate, Weekday } from '@/types/dates';

// Day arithmetic runs on UTC day numbers, so no time zone or daylight-saving rule affects it.

export function formatIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function parseIsoDate(date: IsoDate): DateParts {
  return { year: getYear(date), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthLength(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** The day of `year` for an annual date: 29 February falls on 28 February in a common year. */
export function getAnniversary(year: number, month: number, day: number): IsoDate {
  return formatIsoDate(year, month, Math.min(day, getMonthLength(year, month)));
}

export function toSupportedYear(year: number): number {
  return Math.min(MAX_YEAR, Math.max(MIN_YEAR, year));
}

/** Days since 1970-01-01. */
export function toEpochDay(date: IsoDate): number {
  const { year, month, day } = parseIsoDate(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): IsoDate {
  return getUtcDate(new Date(epochDay * MILLISECONDS_PER_DAY));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function compareByDate(first: { date: IsoDate }, second: { date: IsoDate }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

export function getWeekday(date: IsoDate): Weekday {
  return toUtcMidnight(date).getUTCDay() as Weekday;
}

export function getLocalDate(instant: Date): IsoDate {
  return formatIsoDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function getUtcDate(instant: Date): IsoDate {
  return formatIsoDate(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

export function toLocalTime(date: IsoDate, hour = 0, minute = 0): Date {
  const { year, month, day } = parseIsoDate(date);
  return new Date(year, month - 1, day, hour, minute);
}

export function toUtcMidnight(date: IsoDate): Date {
  return new Date(toEpochDay(date) * MILLISECONDS_PER_DAY);
}
