import { z } from 'zod';

import { BACKUP_SIGNATURE } from '@/constants/backup';
import type { Backup } from '@/types/backup';

import { birthdayRecordSchema } from '../birthdays/birthday-schema';
import { isoDateSchema } from '../dates/date-schema';
import {
  customHolidaySchema,
  hiddenHolidaySchema,
  holidayCountrySchema,
} from '../holidays/holiday-schema';
import { carryOverSchema, dayMarkSchema, markerTypeSchema } from '../markers/marker-schema';
import { noteTextSchema } from '../notes/note-schema';
import { preferencesSchema } from '../settings/preferences-schema';

const dayNoteSchema = z.object({
  date: isoDateSchema,
  text: noteTextSchema,
  updatedAt: z.iso.datetime(),
});

/** The part that no later version may change. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_SIGNATURE),
  version: z.int().positive(),
});

export const backupSchema = z.object({
  createdAt: z.iso.datetime(),
  preferences: preferencesSchema,
  markerTypes: z.array(markerTypeSchema),
  dayMarks: z.array(dayMarkSchema),
  carryOvers: z.array(carryOverSchema),
  dayNotes: z.array(dayNoteSchema),
  birthdays: z.array(birthdayRecordSchema),
  holidayCountries: z.array(holidayCountrySchema),
  hiddenHolidays: z.array(hiddenHolidaySchema),
  customHolidays: z.array(customHolidaySchema),
}) satisfies z.ZodType<Backup>;
