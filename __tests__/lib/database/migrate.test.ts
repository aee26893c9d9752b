import { applyMigrations, NewerDatabaseError } from '@/lib/database/migrate';

import { createTestConnection } from '../../support/test-database';

const VERSION_1 = [
  'CREATE TABLE parents (id integer PRIMARY KEY)',
  'CREATE TABLE children (parent_id integer REFERENCES parents (id) ON DELETE cascade)',
];

async function createVersion1Database() {
  const { executeSql } = await createTestConnection();
  await applyMigrations(executeSql, [VERSION_1]);
  await executeSql('INSERT INTO parents VALUES (1)');
  await executeSql('INSERT INTO children VALUES (1)');
  return executeSql;
}

it('applies only the migrations that a database lacks', async () => {
  const executeSql = await createVersion1Database();

  await applyMigrations(executeSql, [VERSION_1, ["ALTER TABLE parents ADD name text DEFAULT 'a'"]]);

  expect(await executeSql('SELECT * FROM parents')).toEqual([[1, 'a']]);
});

it('rolls a failed migration back', async () => {
  const executeSql = await createVersion1Database();

  const migration = applyMigrations(executeSql, [VERSION_1, ['DELETE FROM children', 'INVALID']]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await executeSql('SELECT * FROM children')).toEqual([[1]]);
});

it('keeps child rows when a migration rebuilds their parent table', async () => {
  const executeSql = await createVersion1Database();
  const rebuild = [
    'CREATE TABLE new_parents AS SELECT * FROM parents',
    'DROP TABLE parents',
    'ALTER TABLE new_parents RENAME TO parents',
  ];

  await applyMigrations(executeSql, [VERSION_1, rebuild]);

  expect(await executeSql('SELECT * FROM children')).toEqual([[1]]);
});

it('enforces foreign keys afterwards', async () => {
  const executeSql = await createVersion1Database();

  await expect(executeSql('INSERT INTO children VALUES (2)')).rejects.toThrow('FOREIGN KEY');
});

it('refuses a database from a newer version', async () => {
  const executeSql = await createVersion1Database();

  await expect(applyMigrations(executeSql, [])).rejects.toThrow(NewerDatabaseError);
});
