import type { TFunction } from 'i18next';

import type { BirthdayOccurrence } from '@/types/birthdays';
import type { IsoDate } from '@/types/dates';

import { countDaysBetween, parseIsoDate } from '../dates/iso-date';

const MIN_MONTH_COUNT = 2;

function countWholeMonths(from: IsoDate, to: IsoDate): number {
  const start = parseIsoDate(from);
  const end = parseIsoDate(to);
  return (end.year - start.year) * 12 + end.month - start.month - (end.day < start.day ? 1 : 0);
}

/** "Turns 35 · in 4 months", or "In 4 months" when the age is unknown. */
export function describeCountdown(
  { date, age }: BirthdayOccurrence,
  today: IsoDate,
  t: TFunction,
): string {
  const prefix = age ? 'birthdays.countdown.withAge' : 'birthdays.countdown.withoutAge';
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t(`${prefix}.today`, { age });
  if (dayCount === 1) return t(`${prefix}.tomorrow`, { age });

  const monthCount = countWholeMonths(today, date);
  return monthCount < MIN_MONTH_COUNT
    ? t(`${prefix}.days`, { age, count: dayCount })
    : t(`${prefix}.months`, { age, count: monthCount });
}
