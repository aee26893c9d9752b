import { z } from 'zod';

import { MAX_YEAR, MIN_YEAR } from '@/constants/dates';
import {
  LIMIT_COUNTINGS,
  MARKER_STYLES,
  MAX_MARKER_NAME_LENGTH,
  MAX_WINDOW_DAY_COUNT,
  MAX_YEARLY_DAY_COUNT,
} from '@/constants/markers';
import { MARKER_COLORS } from '@/constants/theme';
import type { CarryOver, DayMark, MarkerType } from '@/types/markers';

import { isoDateSchema } from '../dates/date-schema';
import { toTranslationKey } from '../locale/translation-key';

const HALF_DAY = 0.5;

export const markerNameSchema = z
  .string()
  .trim()
  .min(1, toTranslationKey('markers.errors.nameRequired'))
  .max(MAX_MARKER_NAME_LENGTH, toTranslationKey('markers.errors.nameTooLong'));

export const markerColorSchema = z
  .string()
  .refine((color) => MARKER_COLORS.some(({ fill }) => fill === color));

export const yearlyDayCountSchema = z
  .number(toTranslationKey('planning.errors.yearlyDayCount'))
  .positive()
  .max(MAX_YEARLY_DAY_COUNT)
  .multipleOf(HALF_DAY);

export const carryOverDayCountSchema = z
  .number(toTranslationKey('planning.errors.carryOverDayCount'))
  .nonnegative()
  .max(MAX_YEARLY_DAY_COUNT)
  .multipleOf(HALF_DAY);

export const rollingDayCountSchema = z
  .int(toTranslationKey('planning.errors.rollingDayCount'))
  .positive()
  .max(MAX_WINDOW_DAY_COUNT);

const markerLimitSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('yearly'),
    dayCount: yearlyDayCountSchema,
    counting: z.enum(LIMIT_COUNTINGS),
  }),
  z
    .object({
      kind: z.literal('rolling'),
      dayCount: rollingDayCountSchema,
      windowDayCount: rollingDayCountSchema,
    })
    .refine(({ dayCount, windowDayCount }) => dayCount <= windowDayCount, {
      path: ['windowDayCount'],
      error: toTranslationKey('planning.errors.windowTooShort'),
    }),
]);

export const markerTypeSchema = z.object({
  id: z.string().min(1),
  name: markerNameSchema,
  color: markerColorSchema,
  style: z.enum(MARKER_STYLES),
  sortOrder: z.int(),
  limit: markerLimitSchema.nullable(),
  createdAt: z.iso.datetime(),
}) satisfies z.ZodType<MarkerType>;

export const dayMarkSchema = z.object({
  id: z.string().min(1),
  markerTypeId: z.string().min(1),
  date: isoDateSchema,
  isHalfDay: z.boolean(),
}) satisfies z.ZodType<DayMark>;

export const carryOverSchema = z.object({
  markerTypeId: z.string().min(1),
  year: z.int().min(MIN_YEAR).max(MAX_YEAR),
  dayCount: carryOverDayCountSchema,
}) satisfies z.ZodType<CarryOver>;
