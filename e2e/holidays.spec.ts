import type { Page } from '@playwright/test';

import { launchFirstTime, openTab, tapButton } from './support/app';
import {
  addHolidayCountry,
  disableAirplaneMode,
  enableAirplaneMode,
  openHolidays,
} from './support/holidays';
import { expect, test } from './support/test';
import { openQuickLook } from './support/year-grid';

function listHolidayLabels(page: Page) {
  return page
    .getByRole('button', { name: /^Hide / })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
}

function locateText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

test.beforeEach(({ page }) => launchFirstTime(page));

test("shows a country's holidays on their dates", async ({ page }) => {
  await addHolidayCountry(page, 'Germany', 'Bavaria');
  await openTab(page, 'Year');
  await openQuickLook(page, '05-27');
  await expect(page.getByTestId('quick-look')).toContainText('Corpus Christi');
});

test('check 7: shows the same holidays and their fetch date after a restart in airplane mode', async ({
  page,
}) => {
  await addHolidayCountry(page, 'Germany', 'Bavaria');
  const onlineLabels = await listHolidayLabels(page);
  expect(onlineLabels).toHaveLength(12);

  await enableAirplaneMode(page);
  await page.reload();

  await expect(locateText(page, 'Holidays from 10 January 2027')).toBeVisible();
  await openHolidays(page);
  await expect.poll(() => listHolidayLabels(page)).toEqual(onlineLabels);
});

test("includes England's substitute days after Christmas 2027", async ({ page }) => {
  await addHolidayCountry(page, 'United Kingdom', 'England');
  expect(await listHolidayLabels(page)).toEqual(
    expect.arrayContaining([
      'Hide Christmas Day (observed), 27 December',
      'Hide Boxing Day (observed), 28 December',
    ]),
  );
});

test('adds Kosovo, which has no ISO code', async ({ page }) => {
  await addHolidayCountry(page, 'Kosovo');
  expect(await listHolidayLabels(page)).toContain('Hide Independence Day, 17 February');
});

test('loads a year without a cache on reconnect', async ({ page }) => {
  await addHolidayCountry(page, 'Germany', 'Bavaria');
  await enableAirplaneMode(page);
  await tapButton(page, 'Previous year');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await disableAirplaneMode(page);

  await expect.poll(() => listHolidayLabels(page)).toContain('Hide Good Friday, 3 April');
});

test('leaves a hidden holiday out of Quick look', async ({ page }) => {
  await addHolidayCountry(page, 'Germany', 'Bavaria');
  await tapButton(page, 'Hide Epiphany, 6 January');
  await expect(locateText(page, 'Wednesday · Hidden')).toBeVisible();
  await openTab(page, 'Year');
  await openQuickLook(page, '01-06');
  await expect(page.getByTestId('quick-look')).not.toContainText('Epiphany');
});
