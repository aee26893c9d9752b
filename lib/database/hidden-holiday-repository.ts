import { and, eq } from 'drizzle-orm';

import type { HiddenHoliday } from '@/types/holidays';

import { runBatch } from './batch';
import type { Database } from './database';
import { hiddenHolidays } from './schema';

export async function listHiddenHolidays(database: Database): Promise<HiddenHoliday[]> {
  return database.select().from(hiddenHolidays);
}

export async function setHolidaysHidden(
  database: Database,
  keys: readonly HiddenHoliday[],
  isHidden: boolean,
): Promise<void> {
  await runBatch(
    database,
    keys.map((key) =>
      isHidden
        ? database.insert(hiddenHolidays).values(key).onConflictDoNothing()
        : database
            .delete(hiddenHolidays)
            .where(
              and(
                eq(hiddenHolidays.countryCode, key.countryCode),
                eq(hiddenHolidays.holidayKey, key.holidayKey),
              ),
            ),
    ),
  );
}
