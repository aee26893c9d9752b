import { and, eq, gte, lte, or } from 'drizzle-orm';

import type { DateRange } from '@/types/dates';
import type { CustomHoliday } from '@/types/holidays';

import type { Database } from './database';
import { customHolidays } from './schema';

export async function findCustomHoliday(
  database: Database,
  id: string,
): Promise<CustomHoliday | null> {
  const [holiday] = await database.select().from(customHolidays).where(eq(customHolidays.id, id));
  return holiday ?? null;
}

export async function hasCustomHolidays(database: Database): Promise<boolean> {
  const rows = await database.select({ id: customHolidays.id }).from(customHolidays).limit(1);
  return rows.length > 0;
}

/** The holidays dated in `range`, and the yearly ones that start before it. */
export async function listCustomHolidays(
  database: Database,
  range: DateRange,
): Promise<CustomHoliday[]> {
  const { date, repeatsYearly } = customHolidays;
  return database
    .select()
    .from(customHolidays)
    .where(and(lte(date, range.end), or(gte(date, range.start), eq(repeatsYearly, true))))
    .orderBy(date);
}

export async function saveCustomHoliday(database: Database, holiday: CustomHoliday): Promise<void> {
  await database
    .insert(customHolidays)
    .values(holiday)
    .onConflictDoUpdate({ target: customHolidays.id, set: holiday });
}

export async function deleteCustomHoliday(database: Database, id: string): Promise<void> {
  await database.delete(customHolidays).where(eq(customHolidays.id, id));
}
