import { z } from 'zod';

import { MAX_DATE } from '@/constants/dates';
import type { EventDraft, EventSchedule } from '@/types/calendars';
import type { IsoDate } from '@/types/dates';

import {
  HOURS_PER_DAY,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  splitWallTime,
  toInstant,
  toWallTime,
  type WallTime,
} from './wall-clock';
import { getLocalDate } from '../dates/iso-date';
import { toTranslationKey } from '../locale/translation-key';

interface FormTimes {
  readonly start: WallTime;
  readonly end: WallTime;
}

const DEFAULT_HOUR = 9;
const MAX_WALL_TIME = toWallTime(MAX_DATE, MINUTES_PER_DAY - 1);

/** An all-day event ignores the times of day in `start` and `end`, and includes the day of `end`. */
export const eventFormSchema = z
  .object({
    title: z.string().trim().min(1, toTranslationKey('calendars.form.titleRequired')),
    allDay: z.boolean(),
    start: z.int(),
    end: z.int(),
    calendarId: z.string(),
  })
  .refine(
    ({ allDay, start, end }) =>
      allDay ? splitWallTime(start).date <= splitWallTime(end).date : start <= end,
    { path: ['end'], error: toTranslationKey('calendars.form.endBeforeStart') },
  );

export type EventFormValues = z.infer<typeof eventFormSchema>;

/** One hour. Without `hour` it starts at the next full hour today, and at 09:00 on other days. */
export function getInitialTimes(date: IsoDate, hour: number | undefined, now: Date): FormTimes {
  const nextHour = Math.min(now.getHours() + 1, HOURS_PER_DAY - 1);
  const startHour = hour ?? (date === getLocalDate(now) ? nextHour : DEFAULT_HOUR);
  const start = toWallTime(date, startHour * MINUTES_PER_HOUR);
  return { start, end: Math.min(start + MINUTES_PER_HOUR, MAX_WALL_TIME) };
}

/** Keeps the duration, unless the end was invalid and `newStart` corrects that. */
export function getEndAfterMove({ start, end }: FormTimes, newStart: WallTime): WallTime {
  if (end < start) return Math.max(end, newStart);
  return Math.min(newStart + end - start, MAX_WALL_TIME);
}

/** An event that ends at midnight does not gain the next day by becoming all-day. */
export function getAllDayEnd({ start, end }: FormTimes): WallTime {
  return end > start && splitWallTime(end).minuteOfDay === 0 ? end - 1 : end;
}

function toSchedule({ allDay, start, end }: EventFormValues): EventSchedule {
  if (allDay) {
    return { allDay, dates: { start: splitWallTime(start).date, end: splitWallTime(end).date } };
  }
  const startTime = toInstant(start).getTime();
  // A start inside the hour that daylight saving skips moves forward, possibly past the end.
  return { allDay, startTime, endTime: Math.max(startTime, toInstant(end).getTime()) };
}

export function toEventDraft(values: EventFormValues): EventDraft {
  return { calendarId: values.calendarId, title: values.title, schedule: toSchedule(values) };
}
