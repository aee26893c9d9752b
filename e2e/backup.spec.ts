import type { Page } from '@playwright/test';

import { launchFirstTime, openApp, tapButton } from './support/app';
import {
  BACKUP_FIXTURE,
  downloadText,
  openBackupScreen,
  chooseFileToRestore,
  restoreBackupFile,
} from './support/files';
import { expect, test } from './support/test';

function parseWithoutTimestamp(text: string) {
  return { ...JSON.parse(text), createdAt: null };
}

function readPendingReminders(page: Page) {
  return page.evaluate(() => localStorage.getItem('first-launch.pendingReminders'));
}

test('moves the marks of 2025 to 2028 and every other record to a fresh install', async ({
  page,
}) => {
  await openApp(page);
  await restoreBackupFile(page, BACKUP_FIXTURE);
  const exportedText = await downloadText(page, 'Save a backup');

  await launchFirstTime(page);
  await restoreBackupFile(page, exportedText);

  await expect.poll(() => readPendingReminders(page)).toContain('Lea');
  await page.reload();
  await openBackupScreen(page);
  expect(parseWithoutTimestamp(await downloadText(page, 'Save a backup'))).toEqual(
    parseWithoutTimestamp(BACKUP_FIXTURE),
  );
});

test('fetches the holidays of a restored country', async ({ page }) => {
  await launchFirstTime(page);
  await restoreBackupFile(page, BACKUP_FIXTURE);

  await tapButton(page, 'Back');
  await tapButton(page, /^Holidays/);

  await expect(page.getByText('Good Friday')).toBeVisible();
});

test('refuses a truncated file and changes nothing', async ({ page }) => {
  await openApp(page);
  await openBackupScreen(page);
  const originalText = await downloadText(page, 'Save a backup');

  await chooseFileToRestore(page, BACKUP_FIXTURE.slice(0, 2000));

  await expect(page.getByText(/incomplete or damaged/)).toBeVisible();
  await tapButton(page, 'Close');
  expect(parseWithoutTimestamp(await downloadText(page, 'Save a backup'))).toEqual(
    parseWithoutTimestamp(originalText),
  );
});
