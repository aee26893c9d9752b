import type { Birthday, BirthdayOccurrence } from '@/types/birthdays';
import type { DateRange, IsoDate } from '@/types/dates';

import { listYears } from '../dates/date-range';
import {
  compareByDate,
  addDays,
  getAnniversary,
  getMonthLength,
  getYear,
  parseIsoDate,
} from '../dates/iso-date';

const HALF_YEAR_DAYS = 182;

function createOccurrence(birthday: Birthday, year: number): BirthdayOccurrence {
  const { month, day, birthYear } = birthday;
  return {
    birthday,
    date: getAnniversary(year, month, day),
    age: birthYear === null ? null : year - birthYear,
  };
}

/** An integer that orders the days of a year, so that filtering allocates no date string. */
function toDayKey(month: number, day: number): number {
  return month * 100 + day;
}

/** `birthdays` are ordered by month and day, which puts the result in date order. */
export function listBirthdayOccurrences(
  birthdays: readonly Birthday[],
  range: DateRange,
): BirthdayOccurrence[] {
  const start = parseIsoDate(range.start);
  const end = parseIsoDate(range.end);
  return listYears(range).flatMap((year) => {
    const firstKey = year === start.year ? toDayKey(start.month, start.day) : 0;
    const lastKey = year === end.year ? toDayKey(end.month, end.day) : Infinity;
    const februaryLength = getMonthLength(year, 2);
    return birthdays
      .filter(({ month, day, birthYear }) => {
        const key = toDayKey(month, month === 2 ? Math.min(day, februaryLength) : day);
        return firstKey <= key && key <= lastKey && (birthYear === null || birthYear <= year);
      })
      .map((birthday) => createOccurrence(birthday, year));
  });
}

/** The first occurrence on or after `date`, and never before the birth year. */
export function getNextOccurrence(birthday: Birthday, date: IsoDate): BirthdayOccurrence {
  const year = Math.max(getYear(date), birthday.birthYear ?? 0);
  const occurrence = createOccurrence(birthday, year);
  return occurrence.date >= date ? occurrence : createOccurrence(birthday, year + 1);
}

/** Each birthday's next occurrence, soonest first. */
export function listUpcomingOccurrences(
  birthdays: readonly Birthday[],
  today: IsoDate,
): BirthdayOccurrence[] {
  return birthdays.map((birthday) => getNextOccurrence(birthday, today)).sort(compareByDate);
}

/** The occurrence within half a year of `date`, before or after it. */
export function getNearestOccurrence(birthday: Birthday, date: IsoDate): BirthdayOccurrence {
  return getNextOccurrence(birthday, addDays(date, -HALF_YEAR_DAYS));
}
