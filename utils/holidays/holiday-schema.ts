import { z } from 'zod';

import type { CustomHoliday, HiddenHoliday, HolidayCountry } from '@/types/holidays';

import { isCountryCode } from './countries';
import { isoDateSchema } from '../dates/date-schema';
import { toTranslationKey } from '../locale/translation-key';

export const MAX_HOLIDAY_NAME_LENGTH = 60;

const countryCodeSchema = z.string().refine(isCountryCode);

export const holidayCountrySchema = z.object({
  id: z.uuid(),
  countryCode: countryCodeSchema,
  // Not always an ISO code: the server also has cities, such as `Augsburg`.
  region: z.string().min(1).nullable(),
  regionName: z.string().min(1).nullable(),
  enabled: z.boolean(),
}) satisfies z.ZodType<HolidayCountry>;

export const hiddenHolidaySchema = z.object({
  countryCode: countryCodeSchema,
  holidayKey: z.string().min(1),
}) satisfies z.ZodType<HiddenHoliday>;

export const customHolidayFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, toTranslationKey('holidays.form.nameRequired'))
    .max(MAX_HOLIDAY_NAME_LENGTH, toTranslationKey('holidays.form.nameTooLong')),
  date: isoDateSchema,
  repeatsYearly: z.boolean(),
});

export const customHolidaySchema = customHolidayFieldsSchema.extend({
  id: z.uuid(),
}) satisfies z.ZodType<CustomHoliday>;
