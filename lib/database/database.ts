import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '@/utils/collections/task-queue';

import { applyMigrations } from './migrate';
import migrations from './migrations.generated.json';
import { runTransaction, type ExecuteSql } from './sql-connection';

/**
 * `transaction()` would take in unrelated writes on the shared connection, so atomic writes go
 * through `runBatch`.
 */
export type Database = Pick<
  SqliteRemoteDatabase,
  'select' | 'insert' | 'update' | 'delete' | 'batch'
>;

export async function openDatabase(executeSql: ExecuteSql): Promise<Database> {
  await applyMigrations(executeSql, migrations);

  // One queue keeps other statements out of a batch's transaction.
  const enqueue = createTaskQueue();

  return drizzle(
    (sql, params) => enqueue(async () => ({ rows: await executeSql(sql, params) })),
    (queries) =>
      enqueue(() =>
        runTransaction(executeSql, async () => {
          const results = [];
          for (const { sql, params } of queries) {
            results.push({ rows: await executeSql(sql, params) });
          }
          return results;
        }),
      ),
  );
}
