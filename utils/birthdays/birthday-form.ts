import { z } from 'zod';

import type { BirthdayDetails } from '@/types/birthdays';
import type { IsoDate } from '@/types/dates';

import { createBirthdayDetailsSchema } from './birthday-schema';
import { parseIsoDate } from '../dates/iso-date';

export interface BirthdayFormValues extends Omit<BirthdayDetails, 'day' | 'birthYear'> {
  readonly day: string;
  readonly birthYear: string;
}

/** NaN, which the schema rejects, for anything but digits: `Number` would accept "1e1". */
function parseDigits(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

export function createBirthdayFormSchema(
  today: IsoDate,
): z.ZodType<BirthdayDetails, BirthdayFormValues> {
  return z
    .transform((values: BirthdayFormValues): BirthdayDetails => ({
      ...values,
      day: parseDigits(values.day),
      birthYear: values.birthYear.trim() === '' ? null : parseDigits(values.birthYear),
    }))
    .pipe(createBirthdayDetailsSchema(today));
}

export function toBirthdayFormValues(
  birthday: BirthdayDetails | undefined,
  today: IsoDate,
): BirthdayFormValues {
  return {
    name: birthday?.name ?? '',
    month: birthday?.month ?? parseIsoDate(today).month,
    day: String(birthday?.day ?? ''),
    birthYear: String(birthday?.birthYear ?? ''),
    reminder: birthday?.reminder ?? 'none',
  };
}
