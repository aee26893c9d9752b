import { runTransaction, type ExecuteSql } from './sql-connection';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}

/** `PRAGMA user_version` is the number of entries of `migrations` that have been applied. */
export async function applyMigrations(
  executeSql: ExecuteSql,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const [versionRow] = await executeSql('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  // A migration that rebuilds a table drops the old one, which must not cascade to its children.
  await executeSql('PRAGMA foreign_keys = OFF');
  for (const [index, statements] of migrations.slice(storedVersion).entries()) {
    await runTransaction(executeSql, async () => {
      for (const statement of statements) await executeSql(statement);
      await executeSql(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
  await executeSql('PRAGMA foreign_keys = ON');
}
