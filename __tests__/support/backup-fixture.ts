import type { Backup } from '@/types/backup';

import fixtureFile from '../fixtures/backup-v1.json';

const { format, version, ...fixtureContent } = fixtureFile;

export const FIXTURE_BACKUP = fixtureContent as Backup;

/** The version 1 fixture as file text, with top-level fields replaced by `overrides`. */
export function buildBackupText(overrides: object = {}): string {
  return JSON.stringify({ format, version, ...fixtureContent, ...overrides }, null, 2);
}
