import { count, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { RECORD_KINDS } from '@/constants/backup';
import { DEFAULT_PREFERENCES } from '@/constants/settings';
import type { Backup, BackupRecords, RecordCounts, RecordKind } from '@/types/backup';

import { runBatch, splitIntoChunks, type Statement } from './batch';
import type { Database } from './database';
import * as schema from './schema';
import { buildSettingsStatements } from './settings-repository';

const RECORD_TABLES: Readonly<Record<RecordKind, SQLiteTable>> = schema;

/** Reads in one transaction, so that a concurrent write cannot separate a mark from its marker. */
export async function readBackup(database: Database, createdAt: string): Promise<Backup> {
  const { notificationId, ...birthdayColumns } = getTableColumns(schema.birthdays);
  const [
    settingRows,
    markerTypes,
    dayMarks,
    carryOvers,
    dayNotes,
    birthdays,
    holidayCountries,
    hiddenHolidays,
    customHolidays,
  ] = await database.batch([
    database.select().from(schema.settings),
    database.select().from(schema.markerTypes),
    database.select().from(schema.dayMarks),
    database.select().from(schema.carryOvers),
    database.select().from(schema.dayNotes),
    database.select(birthdayColumns).from(schema.birthdays),
    database.select().from(schema.holidayCountries),
    database.select().from(schema.hiddenHolidays),
    database.select().from(schema.customHolidays),
  ]);
  const changedPreferences = settingRows
    .filter(({ key }) => key in DEFAULT_PREFERENCES)
    .map(({ key, value }) => [key, value]);

  return {
    createdAt,
    preferences: { ...DEFAULT_PREFERENCES, ...Object.fromEntries(changedPreferences) },
    markerTypes,
    dayMarks,
    carryOvers,
    dayNotes,
    birthdays,
    holidayCountries,
    hiddenHolidays,
    customHolidays,
  };
}

export async function countStoredRecords(database: Database): Promise<RecordCounts> {
  const entries = RECORD_KINDS.map(async (kind) => {
    const [row] = await database.select({ rowCount: count() }).from(RECORD_TABLES[kind]);
    return [kind, row?.rowCount ?? 0];
  });
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * Binds `rows` as one JSON value, which moves the per-field work from JavaScript to SQLite.
 * `->>` yields 0 or 1 for a boolean, JSON text for an object, and NULL for an absent field.
 */
function buildInsert(database: Database, table: SQLiteTable, rows: readonly object[]): Statement {
  const fields = Object.keys(getTableColumns(table)).map((field) => sql`value ->> ${field}`);
  return database
    .insert(table)
    .select(sql`select ${sql.join(fields, sql`, `)} from json_each(${JSON.stringify(rows)})`);
}

export function buildInsertStatements(
  database: Database,
  records: Partial<BackupRecords>,
): Statement[] {
  return RECORD_KINDS.flatMap((kind) =>
    splitIntoChunks<object>(records[kind] ?? []).map((rows) =>
      buildInsert(database, RECORD_TABLES[kind], rows),
    ),
  );
}

/** Replaces every record and preference in one transaction. The holiday cache goes by cascade. */
export async function replaceWithBackup(database: Database, backup: Backup): Promise<void> {
  await runBatch(database, [
    ...[...RECORD_KINDS].reverse().map((kind) => database.delete(RECORD_TABLES[kind])),
    ...buildInsertStatements(database, backup),
    ...buildSettingsStatements(database, { ...backup.preferences, lastBackupAt: backup.createdAt }),
  ]);
}
