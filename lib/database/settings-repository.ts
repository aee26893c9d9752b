import { DEFAULT_SETTINGS } from '@/constants/settings';
import type { Settings } from '@/types/settings';

import { runBatch, type Statement } from './batch';
import type { Database } from './database';
import { settings } from './schema';

export async function readSettings(database: Database): Promise<Settings> {
  const rows = await database.select().from(settings);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
}

export function buildSettingsStatements(
  database: Database,
  changes: Partial<Settings>,
): Statement[] {
  return Object.entries(changes).map(([key, value]) =>
    database
      .insert(settings)
      .values({ key, value })
      .onConflictDoUpdate({ target: settings.key, set: { value } }),
  );
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  await runBatch(database, buildSettingsStatements(database, changes));
}
