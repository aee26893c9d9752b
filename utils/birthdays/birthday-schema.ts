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

function checkDateExists({ month, day, birthYear }: BirthDate, context: z.RefinementCtx): void {
  if (day > getMonthLength(SAMPLE_LEAP_YEAR, month)) {
    const message = toTranslationKey('birthdays.errors.dayNotInMonth');
    context.addIssue({ code: 'custom', path: ['day'], message });
  } else if (birthYear !== null && day > getMonthLength(birthYear, month)) {
    const message = toTranslationKey('birthdays.errors.notLeapYear');
    context.addIssue({ code: 'custom', path: ['birthYear'], message });
  }
}

/** A stored birthday without `notificationId`, which holds on one device only. */
export const birthdayRecordSchema = z
  .object({ id: z.string().min(1), ...fields })
  .superRefine(checkDateExists);

/** A birthday being entered, which also must not lie after `today`. */
export function createBirthdayDetailsSchema(
  today: IsoDate,
): z.ZodType<BirthdayDetails, BirthdayDetails> {
  return z
    .object(fields)
    .superRefine(checkDateExists)
    .refine(
      ({ month, day, birthYear }) =>
        birthYear === null || formatIsoDate(birthYear, month, day) <= today,
      { path: ['birthYear'], message: toTranslationKey('birthdays.errors.futureDate') },
    );
}
