import { z } from 'zod';

import { WEEKDAYS } from '@/constants/dates';
import { LANGUAGES } from '@/constants/languages';
import { HEAT_COLORS } from '@/constants/theme';
import type { Preferences } from '@/types/settings';

const weekdaySchema = z.literal(WEEKDAYS);

export const preferencesSchema: z.ZodType<Preferences> = z.object({
  weekStart: weekdaySchema.nullable(),
  weekendDays: z.array(weekdaySchema).max(WEEKDAYS.length),
  heatmap: z.boolean(),
  heatColor: z.enum(HEAT_COLORS.map(({ value }) => value)),
  weekendShade: z.boolean(),
  density: z.enum(['compact', 'comfortable']),
  weekNumbers: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
  excludeHolidays: z.boolean(),
});
