import type { Page } from '@playwright/test';

import type { Scenario } from '@/dev/scenarios';
import type { ReminderRequest } from '@/types/reminders';

import { launchFirstTime, openApp, openTab, tapButton } from './support/app';
import { chooseOption } from './support/markers';
import { expect, test } from './support/test';
import { openQuickLook } from './support/year-grid';

async function openBirthdays(page: Page) {
  await openTab(page, 'More');
  await tapButton(page, /^Birthdays/);
}

async function fillBirthdayForm(page: Page, name: string, month: string, day: string, year = '') {
  await tapButton(page, 'New birthday');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await chooseOption(page, 'Month', month);
  await page.getByRole('textbox', { name: 'Day' }).fill(day);
  await page.getByRole('textbox', { name: 'Year' }).fill(year);
}

async function readPendingReminders(page: Page, scenario: Scenario): Promise<ReminderRequest[]> {
  const key = `${scenario}.pendingReminders`;
  return JSON.parse(await page.evaluate((name) => localStorage.getItem(name) ?? '[]', key));
}

test('check 8: a birthday on 29 February shows on 28 February 2025 with age 35', async ({
  page,
}) => {
  await launchFirstTime(page, { today: '2025-01-10' });
  await openBirthdays(page);

  await fillBirthdayForm(page, 'Lea', 'February', '29', '1990');
  await tapButton(page, 'Save');
  await openTab(page, 'Year');
  await openQuickLook(page, '02-28');

  await expect(page.getByTestId('quick-look').getByText('Lea turns 35')).toBeVisible();
});

test('a chosen reminder is scheduled and survives a restart', async ({ page }) => {
  await launchFirstTime(page);
  await openBirthdays(page);
  await fillBirthdayForm(page, 'Noor', 'January', '2');

  await chooseOption(page, 'Reminder', '7 days before');
  await tapButton(page, 'Save');
  await expect.poll(() => readPendingReminders(page, 'first-launch')).toHaveLength(1);
  await openApp(page, { scenario: 'first-launch' });
  await openBirthdays(page);

  await expect(page.getByRole('button', { name: /^Noor, .*7 days before$/ })).toBeVisible();
  expect(await readPendingReminders(page, 'first-launch')).toMatchObject([
    { title: 'Noor’s birthday', trigger: { kind: 'yearly', month: 12, day: 26, hour: 9 } },
  ]);
});

test('a notification that launches the app opens Quick look at the birthday', async ({ page }) => {
  await openApp(page);
  await expect.poll(() => readPendingReminders(page, 'demo')).toHaveLength(4);
  const [{ birthdayId }] = await readPendingReminders(page, 'demo');
  await page.evaluate(
    (id) => localStorage.setItem('demo.tappedBirthdayId', JSON.stringify(id)),
    birthdayId,
  );

  await openApp(page);

  await expect(page.getByTestId('quick-look').getByText('Jonas turns 8')).toBeVisible();
});

test('an impossible day is reported while it is typed', async ({ page }) => {
  await openApp(page);
  await openBirthdays(page);

  await fillBirthdayForm(page, 'Noor', 'April', '31');

  await expect(page.getByText('This month does not have that day.')).toBeVisible();
});

test('importing the contacts twice adds nothing', async ({ page }) => {
  await openApp(page);
  await openBirthdays(page);
  await tapButton(page, 'Add from contacts');
  await tapButton(page, 'Add 4 birthdays');
  await expect(page.getByText('4 birthdays added')).toBeVisible();

  await tapButton(page, 'Add from contacts');

  await expect(page.getByText('Everyone is already in your list')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a scheduling failure at launch is shown above the list', async ({ page }) => {
  await openApp(page, { scenario: 'service-errors' });

  await openBirthdays(page);

  await expect(page.getByText(/some reminders could not be set/)).toBeVisible();
});
