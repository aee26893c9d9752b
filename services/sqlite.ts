import { openDatabaseAsync } from 'expo-sqlite';

import type { ExecuteSql } from '@/lib/database/sql-connection';

export async function connectToSqlite(fileName: string): Promise<ExecuteSql> {
  const connection = await openDatabaseAsync(fileName);

  return async (sql, params = []) => {
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>([...params]);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}
