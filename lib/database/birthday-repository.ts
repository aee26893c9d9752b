import { eq, sql } from 'drizzle-orm';

import type { Birthday, BirthdayDetails } from '@/types/birthdays';

import { runBatch, splitIntoChunks } from './batch';
import type { Database } from './database';
import { birthdays } from './schema';

/** Ordered by month, day and name. */
export async function listBirthdays(database: Database): Promise<Birthday[]> {
  return database
    .select()
    .from(birthdays)
    .orderBy(birthdays.month, birthdays.day, sql`${birthdays.name} collate nocase`, birthdays.id);
}

export async function insertBirthdays(
  database: Database,
  records: readonly Birthday[],
): Promise<void> {
  await runBatch(
    database,
    splitIntoChunks(records).map((chunk) =>
      database.insert(birthdays).values(chunk).onConflictDoNothing(),
    ),
  );
}

export async function updateBirthday(
  database: Database,
  id: string,
  details: BirthdayDetails,
): Promise<void> {
  await database.update(birthdays).set(details).where(eq(birthdays.id, id));
}

export async function updateNotificationIds(
  database: Database,
  changes: readonly Pick<Birthday, 'id' | 'notificationId'>[],
): Promise<void> {
  await runBatch(
    database,
    changes.map(({ id, notificationId }) =>
      database.update(birthdays).set({ notificationId }).where(eq(birthdays.id, id)),
    ),
  );
}

export async function deleteBirthday(database: Database, id: string): Promise<Birthday | null> {
  const [deleted] = await database.delete(birthdays).where(eq(birthdays.id, id)).returning();
  return deleted ?? null;
}
