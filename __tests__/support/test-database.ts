import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { openDatabase } from '@/lib/database/database';
import type { ExecuteSql } from '@/lib/database/sql-connection';

const sqlJsPromise = initSqlJs();

/** A real, in-memory SQLite. `failOn(pattern)` rejects matching statements; `failOn(null)` stops. */
export async function createTestConnection() {
  const sqlite = new (await sqlJsPromise).Database();
  let failurePattern: RegExp | null = null;

  const executeSql: ExecuteSql = async (sql, params = []) => {
    if (failurePattern?.test(sql)) throw new Error('database or disk is full');
    return sqlite.exec(sql, [...params])[0]?.values ?? [];
  };
  const failOn = (pattern: RegExp | null) => {
    failurePattern = pattern;
  };
  return { executeSql, failOn };
}

export async function createTestDatabase() {
  const connection = await createTestConnection();
  return { ...connection, database: await openDatabase(connection.executeSql) };
}
