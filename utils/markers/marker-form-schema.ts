import { z } from 'zod';

import { LIMIT_COUNTINGS, MARKER_STYLES } from '@/constants/markers';
import type { MarkerDraft } from '@/types/markers';

import {
  carryOverDayCountSchema,
  markerColorSchema,
  markerNameSchema,
  rollingDayCountSchema,
  yearlyDayCountSchema,
} from './marker-schema';
import { toTranslationKey } from '../locale/translation-key';
import { decimalTextSchema, parseDecimal } from '../planning/decimal-text';

// The fields of every limit kind keep their text, and only the chosen kind's are validated.
const fieldsSchema = z.object({
  name: markerNameSchema,
  color: markerColorSchema,
  style: z.enum(MARKER_STYLES),
  yearlyDayCount: z.string(),
  counting: z.enum(LIMIT_COUNTINGS),
  carryOverDayCount: z.string(),
  rollingDayCount: z.string(),
  windowDayCount: z.string(),
});

const yearlyFieldsSchema = fieldsSchema.extend({
  limitKind: z.literal('yearly'),
  yearlyDayCount: decimalTextSchema.pipe(yearlyDayCountSchema),
  carryOverDayCount: z
    .string()
    .transform((text) => (text.trim() === '' ? 0 : parseDecimal(text)))
    .pipe(carryOverDayCountSchema),
});

const rollingFieldsSchema = fieldsSchema
  .extend({
    limitKind: z.literal('rolling'),
    rollingDayCount: decimalTextSchema.pipe(rollingDayCountSchema),
    windowDayCount: decimalTextSchema.pipe(rollingDayCountSchema),
  })
  .refine(({ rollingDayCount, windowDayCount }) => rollingDayCount <= windowDayCount, {
    path: ['windowDayCount'],
    error: toTranslationKey('planning.errors.windowTooShort'),
  });

export const markerFormSchema = z
  .discriminatedUnion('limitKind', [
    fieldsSchema.extend({ limitKind: z.literal('none') }),
    yearlyFieldsSchema,
    rollingFieldsSchema,
  ])
  .transform((fields): MarkerDraft => {
    const { name, color, style } = fields;
    const draft = { name, color, style, limit: null, carryOverDayCount: null };
    switch (fields.limitKind) {
      case 'none':
        return draft;
      case 'yearly': {
        const { yearlyDayCount: dayCount, counting, carryOverDayCount } = fields;
        return { ...draft, limit: { kind: 'yearly', dayCount, counting }, carryOverDayCount };
      }
      case 'rolling': {
        const { rollingDayCount: dayCount, windowDayCount } = fields;
        return { ...draft, limit: { kind: 'rolling', dayCount, windowDayCount } };
      }
    }
  });

export type MarkerFormValues = z.input<typeof markerFormSchema>;

const DEFAULT_YEARLY_LIMIT = { dayCount: 30, counting: 'workingDays' } as const;
const DEFAULT_ROLLING_LIMIT = { dayCount: 90, windowDayCount: 180 };

export function toMarkerFormValues(
  { name, color, style, limit, carryOverDayCount }: MarkerDraft,
  formatNumber: (value: number) => string,
): MarkerFormValues {
  const yearlyLimit = limit?.kind === 'yearly' ? limit : DEFAULT_YEARLY_LIMIT;
  const rollingLimit = limit?.kind === 'rolling' ? limit : DEFAULT_ROLLING_LIMIT;
  return {
    name,
    color,
    style,
    limitKind: limit?.kind ?? 'none',
    yearlyDayCount: formatNumber(yearlyLimit.dayCount),
    counting: yearlyLimit.counting,
    carryOverDayCount: carryOverDayCount ? formatNumber(carryOverDayCount) : '',
    // `formatNumber` would add a thousands separator, which `parseDecimal` refuses.
    rollingDayCount: String(rollingLimit.dayCount),
    windowDayCount: String(rollingLimit.windowDayCount),
  };
}
