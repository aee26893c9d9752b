import { getTableName, is, Table } from 'drizzle-orm';
import * as fc from 'fast-check';

import { RECORD_KINDS } from '@/constants/backup';
import { createDemoRecords } from '@/dev/data/demo-records';
import { createLargeRecords } from '@/dev/data/large-records';
import { insertRecords } from '@/dev/data/seed-database';
import {
  countStoredRecords,
  readBackup,
  replaceWithBackup,
} from '@/lib/database/backup-repository';
import type { Database } from '@/lib/database/database';
import * as schema from '@/lib/database/schema';
import { readSettings, updateSettings } from '@/lib/database/settings-repository';
import { parseBackup, serializeBackup } from '@/utils/backup/backup-file';

import { backupArbitrary } from '../../support/backup-arbitrary';
import { FIXTURE_BACKUP } from '../../support/backup-fixture';
import { buildBirthday } from '../../support/builders';
import { createTestDatabase } from '../../support/test-database';

const { createdAt } = FIXTURE_BACKUP;

async function createDemoDatabase() {
  const connection = await createTestDatabase();
  await insertRecords(connection.database, createDemoRecords(2027));
  return connection;
}

async function copyThroughFile(source: Database, target: Database) {
  const file = serializeBackup(await readBackup(source, createdAt));
  const result = file.status === 'valid' ? parseBackup(file.text) : file;
  if (result.status === 'refused') throw new Error(JSON.stringify(result.problem));
  await replaceWithBackup(target, result.backup);
}

it('round-trips generated data through a file', async () => {
  const { database: source } = await createTestDatabase();
  const { database: target } = await createTestDatabase();
  await fc.assert(
    fc.asyncProperty(backupArbitrary, async (backup) => {
      await replaceWithBackup(source, backup);
      await copyThroughFile(source, target);
      expect(await readBackup(target, backup.createdAt)).toEqual(backup);
    }),
  );
});

it('round-trips more rows than one statement takes', async () => {
  const { database: source } = await createTestDatabase();
  const { database: target } = await createTestDatabase();
  await insertRecords(source, createLargeRecords(2027));

  await copyThroughFile(source, target);

  expect(await countStoredRecords(target)).toMatchObject({ dayMarks: 20_000, dayNotes: 3650 });
});

it('covers every table but the settings and the holiday cache as records', () => {
  const tableNames = Object.entries(schema)
    .filter(([, value]) => is(value, Table))
    .map(([name]) => name);
  expect(tableNames.sort()).toEqual([...RECORD_KINDS, 'holidayCache', 'settings'].sort());
});

it('replaces the stored records and does not merge with them', async () => {
  const { database } = await createDemoDatabase();
  await replaceWithBackup(database, FIXTURE_BACKUP);
  expect(await readBackup(database, createdAt)).toEqual(FIXTURE_BACKUP);
});

it.each([schema.dayNotes, schema.settings].map(getTableName))(
  'leaves the old data whole when writing %s fails',
  async (tableName) => {
    const { database, failOn } = await createDemoDatabase();
    const expectedBackup = await readBackup(database, createdAt);
    failOn(new RegExp(`insert into "${tableName}"`));

    await expect(replaceWithBackup(database, FIXTURE_BACKUP)).rejects.toThrow();

    expect(await readBackup(database, createdAt)).toEqual(expectedBackup);
  },
);

it('leaves calendar ids and notification ids out of a backup', async () => {
  const { database } = await createTestDatabase();
  await insertRecords(database, { birthdays: [buildBirthday({ notificationId: 'device-1' })] });
  await updateSettings(database, {
    defaultCalendarId: 'device-2',
    disabledCalendarIds: ['device-3'],
  });

  expect(JSON.stringify(await readBackup(database, createdAt))).not.toContain('device-');
});

it('keeps the settings that belong to the device', async () => {
  const { database } = await createDemoDatabase();
  await updateSettings(database, { defaultCalendarId: 'work' });

  await replaceWithBackup(database, FIXTURE_BACKUP);

  expect(await readSettings(database)).toMatchObject({
    defaultCalendarId: 'work',
    hasPassedPermissionGate: true,
  });
});

it('empties the holiday cache, also for a country that the backup holds', async () => {
  const { database } = await createTestDatabase();
  await replaceWithBackup(database, FIXTURE_BACKUP);
  await database.insert(schema.holidayCache).values({
    holidayCountryId: FIXTURE_BACKUP.holidayCountries[0].id,
    year: 2027,
    language: 'en',
    holidays: [],
    fetchedAt: createdAt,
  });

  await replaceWithBackup(database, FIXTURE_BACKUP);

  expect(await database.select().from(schema.holidayCache)).toEqual([]);
});
