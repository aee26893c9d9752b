export type SqlValue = string | number | null;

/** Runs one statement on a single SQLite connection and returns its rows as value arrays. */
export type ExecuteSql = (sql: string, params?: readonly SqlValue[]) => Promise<unknown[][]>;

export async function runTransaction<Result>(
  executeSql: ExecuteSql,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  await executeSql('BEGIN');
  try {
    const result = await runStatements();
    await executeSql('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK would mask `error`.
    await executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
