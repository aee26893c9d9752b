import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { openTab, tapButton } from './app';

export const BACKUP_FIXTURE = readFileSync('__tests__/fixtures/backup-v1.json', 'utf8');

/** Returns the text of the file that the button shares. */
export async function downloadText(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return readFileSync(await download.path(), 'utf8');
}

export async function openBackupScreen(page: Page) {
  await openTab(page, 'More');
  await tapButton(page, /^Backup/);
}

export async function chooseFileToRestore(
  page: Page,
  text: string,
  buttonName = 'Choose a backup file',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  const buffer = Buffer.from(text);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

export async function restoreBackupFile(page: Page, text: string) {
  await openBackupScreen(page);
  await chooseFileToRestore(page, text);
  await tapButton(page, /^(Restore|Replace)$/);
  await page.getByText('Backup restored').waitFor();
}
