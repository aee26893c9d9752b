import { readFileSync } from 'node:fs';

import { readBackup } from '@/lib/database/backup-repository';
import { openDatabase } from '@/lib/database/database';

import { FIXTURE_BACKUP } from '../../support/backup-fixture';
import { createTestConnection } from '../../support/test-database';

it('opens a version 1 database with every record and setting', async () => {
  const { executeSql } = await createTestConnection();
  await executeSql(readFileSync('__tests__/fixtures/database-v1.sql', 'utf8'));

  const database = await openDatabase(executeSql);

  expect(await readBackup(database, FIXTURE_BACKUP.createdAt)).toMatchObject(FIXTURE_BACKUP);
});
