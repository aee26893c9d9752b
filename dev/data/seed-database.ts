import { buildInsertStatements } from '@/lib/database/backup-repository';
import { runBatch } from '@/lib/database/batch';
import { openDatabase, type Database } from '@/lib/database/database';
import { buildSettingsStatements, readSettings } from '@/lib/database/settings-repository';
import type { ExecuteSql } from '@/lib/database/sql-connection';
import type { IsoDate } from '@/types/dates';
import { getYear } from '@/utils/dates/iso-date';

import { isFreshInstall, type Scenario } from '../scenarios';
import { createDemoRecords } from './demo-records';
import { createLargeRecords } from './large-records';
import type { SampleRecords } from './records';

/** Stores `records` for a user who is past the permission gate. */
export async function insertRecords(
  database: Database,
  records: Partial<SampleRecords>,
): Promise<void> {
  await runBatch(database, [
    ...buildInsertStatements(database, records),
    ...buildSettingsStatements(database, { hasPassedPermissionGate: true }),
  ]);
}

/** Fills a scenario's database the first time that it opens. */
export async function seedDatabase(
  executeSql: ExecuteSql,
  scenario: Scenario,
  today: IsoDate,
): Promise<void> {
  if (isFreshInstall(scenario)) return;
  const database = await openDatabase(executeSql);
  if ((await readSettings(database)).hasPassedPermissionGate) return;

  const createRecords = scenario === 'large-dataset' ? createLargeRecords : createDemoRecords;
  await insertRecords(database, createRecords(getYear(today)));
}
