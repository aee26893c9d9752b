import { and, between, eq } from 'drizzle-orm';

import type { DateRange } from '@/types/dates';
import type { HolidayCacheEntry } from '@/types/holidays';
import { getYear } from '@/utils/dates/iso-date';

import type { Database } from './database';
import { holidayCache } from './schema';

export async function findHolidayCacheEntry(
  database: Database,
  holidayCountryId: string,
  year: number,
): Promise<HolidayCacheEntry | null> {
  const [entry] = await database
    .select()
    .from(holidayCache)
    .where(and(eq(holidayCache.holidayCountryId, holidayCountryId), eq(holidayCache.year, year)));
  return entry ?? null;
}

export async function listHolidayCacheEntries(
  database: Database,
  range: DateRange,
): Promise<HolidayCacheEntry[]> {
  return database
    .select()
    .from(holidayCache)
    .where(between(holidayCache.year, getYear(range.start), getYear(range.end)));
}

/** The foreign key rejects `entry` when its country has been deleted. */
export async function saveHolidayCacheEntry(
  database: Database,
  entry: HolidayCacheEntry,
): Promise<void> {
  await database
    .insert(holidayCache)
    .values(entry)
    .onConflictDoUpdate({ target: [holidayCache.holidayCountryId, holidayCache.year], set: entry });
}
