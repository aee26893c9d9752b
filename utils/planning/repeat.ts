import { z } from 'zod';

import type { DateRange, IsoDate } from '@/types/dates';

import { decimalTextSchema } from './decimal-text';
import { countDays, getYearRange, listDates } from '../dates/date-range';
import { addDays, getYear } from '../dates/iso-date';
import { toTranslationKey } from '../locale/translation-key';
import { getLastWritableDate } from '../markers/write-range';

export const REPEAT_UNITS = ['days', 'weeks'] as const;

const UNIT_DAY_COUNTS = { days: 1, weeks: 7 };

interface RepeatFormValues {
  readonly markerTypeId: string;
  readonly interval: string;
  readonly unit: (typeof REPEAT_UNITS)[number];
  readonly endDate: IsoDate;
}

interface Repetition {
  readonly markerTypeId: string;
  /** From the first day of one occurrence to the first day of the next. */
  readonly intervalDayCount: number;
  readonly endDate: IsoDate;
}

export function createRepeatSchema(range: DateRange): z.ZodType<Repetition, RepeatFormValues> {
  return z
    .object({
      markerTypeId: z.string(),
      interval: decimalTextSchema.pipe(
        z.int(toTranslationKey('planning.errors.interval')).positive(),
      ),
      unit: z.enum(REPEAT_UNITS),
      endDate: z
        .string()
        .refine(
          (date) => date >= range.end && date <= getLastWritableDate(range.start),
          toTranslationKey('planning.errors.endDate'),
        ),
    })
    .transform(({ interval, unit, ...rule }) => ({
      ...rule,
      intervalDayCount: interval * UNIT_DAY_COUNTS[unit],
    }))
    .refine(({ intervalDayCount }) => intervalDayCount >= countDays(range), {
      path: ['interval'],
      error: toTranslationKey('planning.errors.intervalTooShort'),
    });
}

/** The fewest weeks that leave a gap, until the end of the year of the first repetition. */
export function getDefaultRepeatValues(range: DateRange, markerTypeId: string): RepeatFormValues {
  const weekCount = Math.floor(countDays(range) / UNIT_DAY_COUNTS.weeks) + 1;
  const repetitionEnd = addDays(range.end, weekCount * UNIT_DAY_COUNTS.weeks);
  const yearEnd = getYearRange(getYear(repetitionEnd)).end;
  const lastWritableDate = getLastWritableDate(range.start);
  return {
    markerTypeId,
    interval: String(weekCount),
    unit: 'weeks',
    endDate: yearEnd < lastWritableDate ? yearEnd : lastWritableDate,
  };
}

/** In date order, `range` included. `endDate` can cut the last occurrence short. */
export function listRepeatedDates(
  range: DateRange,
  { intervalDayCount, endDate }: Pick<Repetition, 'intervalDayCount' | 'endDate'>,
): IsoDate[] {
  const occurrenceDayCount = countDays(range);
  return listDates({ start: range.start, end: endDate }).filter(
    (_, offset) => offset % intervalDayCount < occurrenceDayCount,
  );
}
