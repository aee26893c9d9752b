import type { IsoDate } from '@/types/dates';

import { fromEpochDay, toEpochDay, toLocalTime } from '../dates/iso-date';

export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

/** Minutes since 1970-01-01 00:00 as a local clock shows them: every day has 1,440. */
export type WallTime = number;

export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
}

export function toWallTime(date: IsoDate, minuteOfDay: number): WallTime {
  return toEpochDay(date) * MINUTES_PER_DAY + minuteOfDay;
}

export function splitWallTime(time: WallTime): { date: IsoDate; minuteOfDay: number } {
  const epochDay = Math.floor(time / MINUTES_PER_DAY);
  return { date: fromEpochDay(epochDay), minuteOfDay: time - epochDay * MINUTES_PER_DAY };
}

export function toInstant(time: WallTime): Date {
  const { date, minuteOfDay } = splitWallTime(time);
  return toLocalTime(date, 0, minuteOfDay);
}
