import { REMINDER_HOUR, SAMPLE_LEAP_YEAR } from '@/constants/birthdays';
import type { Birthday, BirthdayOccurrence, BirthdayReminder } from '@/types/birthdays';
import type { IsoDate } from '@/types/dates';
import type { ReminderTrigger } from '@/types/reminders';

import { getNextOccurrence } from './birthday-occurrences';
import {
  addDays,
  getAnniversary,
  getLocalDate,
  parseIsoDate,
  toLocalTime,
} from '../dates/iso-date';

type ActiveReminder = Exclude<BirthdayReminder, 'none'>;

const OFFSET_DAYS: Record<ActiveReminder, number> = { '0d': 0, '1d': 1, '7d': 7 };

export interface ReminderFiring {
  readonly occurrence: BirthdayOccurrence;
  readonly reminder: ActiveReminder;
  readonly date: IsoDate;
  /** In epoch milliseconds. */
  readonly time: number;
}

/** The first firing strictly after `now`, or null when `birthday` has no reminder. */
export function getNextFiring(birthday: Birthday, now: Date): ReminderFiring | null {
  const { reminder } = birthday;
  if (reminder === 'none') return null;

  const offsetDays = OFFSET_DAYS[reminder];
  const earliestDate = addDays(getLocalDate(now), now.getHours() < REMINDER_HOUR ? 0 : 1);
  const occurrence = getNextOccurrence(birthday, addDays(earliestDate, offsetDays));
  const date = addDays(occurrence.date, -offsetDays);
  return { occurrence, reminder, date, time: toLocalTime(date, REMINDER_HOUR).getTime() };
}

/** A yearly trigger needs the same month and day in leap years and in common years. */
export function getTrigger({ occurrence, reminder, date }: ReminderFiring): ReminderTrigger {
  const { birthday, age } = occurrence;
  const [leapYearMonthDay, commonYearMonthDay] = [SAMPLE_LEAP_YEAR, SAMPLE_LEAP_YEAR + 1].map(
    (year) =>
      addDays(getAnniversary(year, birthday.month, birthday.day), -OFFSET_DAYS[reminder]).slice(5),
  );
  // At age 0 the birth is still ahead, and a yearly trigger could fire in an earlier year.
  if (leapYearMonthDay !== commonYearMonthDay || age === 0) return { kind: 'date' };

  const { month, day } = parseIsoDate(date);
  return { kind: 'yearly', month, day, hour: REMINDER_HOUR };
}
