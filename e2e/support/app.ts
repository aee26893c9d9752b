import { expect, type Page } from '@playwright/test';

import type { Scenario } from '@/dev/scenarios';

import { API_PORT } from './environment';

interface OpenOptions {
  scenario?: Scenario;
  today?: string;
  hasScreenReader?: boolean;
  database?: string;
}

export async function openApp(page: Page, options: OpenOptions = {}) {
  const { scenario = 'demo', today = '2027-01-10', hasScreenReader } = options;
  const query = new URLSearchParams({ scenario, today, apiPort: String(API_PORT) });
  if (hasScreenReader) query.set('screenReader', 'on');
  if (options.database) query.set('database', options.database);
  await page.goto(`/?${query}`);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
}

/** Opens a fresh install and passes the permission gate. */
export async function launchFirstTime(page: Page, options: OpenOptions = {}) {
  await openApp(page, { scenario: 'first-launch', ...options });
  await tapButton(page, 'Continue');
  await expect(page.getByTestId('year-grid')).toBeVisible();
}

/** A dialog's button takes precedence over one of the same name behind it. */
export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().tap();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

/** Opens the picker whose button starts with `title`; `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, title: string, value: string) {
  await tapButton(page, new RegExp(`^${title}, `));
  await page.getByTestId('picker-input').fill(value);
  await tapButton(page, 'Done');
}
