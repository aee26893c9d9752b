import type { Page } from '@playwright/test';

import { openApp, openTab, tapButton } from './support/app';
import { BACKUP_FIXTURE, restoreBackupFile } from './support/files';
import { expect, test } from './support/test';

async function searchFor(page: Page, query: string) {
  await tapButton(page, 'Search');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(query);
}

async function openFixtureData(page: Page) {
  await openApp(page);
  await restoreBackupFile(page, BACKUP_FIXTURE);
  await openTab(page, 'Year');
}

test('opens Quick look on a note of another year, ignoring accents', async ({ page }) => {
  await openFixtureData(page);
  await searchFor(page, 'CAFE six');

  await tapButton(page, /^Café by the lake/);

  await expect(page.getByTestId('quick-look')).toContainText('Table for six 🎉');
  await expect(page.getByRole('searchbox')).toBeHidden();
});

test('shows markup and wildcard characters as text', async ({ page }) => {
  await openFixtureData(page);
  await searchFor(page, '100% a_b');
  await expect(page.getByRole('button', { name: /10 March 2027$/ })).toContainText(
    '<script>alert("1")</script> 100% a_b',
  );
});

test('renders only part of thousands of results', async ({ page }) => {
  await openApp(page, { scenario: 'large-dataset' });
  await searchFor(page, 'plumber');

  await expect(page.getByRole('heading', { name: /^Notes · 2,\d{3}$/ })).toBeVisible();
  expect(await page.getByRole('button', { name: /plumber/ }).count()).toBeLessThan(100);
});
