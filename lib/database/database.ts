import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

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
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(runTask);
    queueTail = result.catch(() => undefined);
    return result;
  }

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
