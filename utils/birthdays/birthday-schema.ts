import { z } from 'zod';

import {
  BIRTHDAY_REMINDERS,
  MAX_BIRTHDAY_NAME_LENGTH,
  SAMPLE_LEAP_YEAR,
} from '@/constants/birthdays';
import { MAX_YEAR, MIN_YEAR } from '@/constants/dates';
import type { BirthDate, BirthdayDetails } from '@/types/birthdays';
import type { IsoDate } from '@/types/dates';

import { formatIsoDate, getMonthLength } from '../dates/iso-date';
import { toTranslationKey } from '../locale/translation-key';

const INVALID_DAY = toTranslationKey('birthdays.errors.invalidDay');
const INVALID_YEAR = toTranslationKey('birthdays.errors.invalidYear');
const DAY_NOT_IN_MONTH = {
  path: ['day'],
  message: toTranslationKey('birthdays.errors.dayNotInMonth'),
};

const fields = {
  name: z
    .string()
    .trim()
    .min(1, toTranslationKey('birthdays.errors.nameRequired'))
    .max(MAX_BIRTHDAY_NAME_LENGTH, toTranslationKey('birthdays.errors.nameTooLong')),
  month: z.int().min(1).max(12),
  day: z.int(INVALID_DAY).min(1, INVALID_DAY).max(31, INVALID_DAY),
  birthYear: z.int(INVALID_YEAR).min(MIN_YEAR, INVALID_YEAR).max(MAX_YEAR, INVALID_YEAR).nullable(),
  reminder: z.enum(BIRTHDAY_REMINDERS),
};

function isDayInMonth({ month, day }: BirthDate): boolean {
  return day <= getMonthLength(SAMPLE_LEAP_YEAR, month);
}

/** True for 29 February of a common year, which is accepted: the year only determines the age. */
export function isLeapDayInCommonYear({ month, day, birthYear }: BirthDate): boolean {
  return month === 2 && day === 29 && birthYear !== null && getMonthLength(birthYear, 2) < day;
}

/** A stored birthday without `notificationId`, which holds on one device only. */
export const birthdayRecordSchema = z
  .object({ id: z.string().min(1), ...fields })
  .refine(isDayInMonth, DAY_NOT_IN_MONTH);

/** A birthday being entered, which also must not lie after `today`. */
export function createBirthdayDetailsSchema(
  today: IsoDate,
): z.ZodType<BirthdayDetails, BirthdayDetails> {
  return z
    .object(fields)
    .refine(isDayInMonth, DAY_NOT_IN_MONTH)
    .refine(
      ({ month, day, birthYear }) =>
        birthYear === null || formatIsoDate(birthYear, month, day) <= today,
      { path: ['birthYear'], message: toTranslationKey('birthdays.errors.futureDate') },
    );
}
