import type { Page } from '@playwright/test';

import { launchFirstTime, openTab, pickDateTime, tapButton } from './support/app';
import { addHolidayCountry } from './support/holidays';
import {
  chooseOption,
  createMarker,
  expectFigures,
  locateMarkerCard,
  saveForm,
  startMarker,
  toggleMarker,
} from './support/markers';
import { expect, test } from './support/test';
import { dragOverDays, openQuickLook, pickRange, tapDay } from './support/year-grid';

async function createVacationInBavaria(page: Page, carryOver: string) {
  await addHolidayCountry(page, 'Germany', 'Bavaria');
  await startMarker(page, 'Vacation');
  await chooseOption(page, 'Limit', 'Yearly');
  await page.getByRole('textbox', { name: 'Days a year' }).fill('30');
  await page.getByRole('textbox', { name: 'Carried over into 2027' }).fill(carryOver);
  await saveForm(page);
}

test.beforeEach(({ page }) => launchFirstTime(page, { today: '2027-01-10' }));

test('an employee in Bavaria has 26 of 34.5 days left', async ({ page }) => {
  await createVacationInBavaria(page, '4,5');

  await openTab(page, 'Year');
  await tapDay(page, '12-24');
  await toggleMarker(page, 'Vacation');
  await dragOverDays(page, '05-15', '05-30');
  await expect(page.getByText('16 days · 8 working days')).toBeVisible();
  await toggleMarker(page, 'Vacation');
  await openQuickLook(page, '12-24');
  await page.getByRole('switch', { name: 'Vacation, half day' }).tap();
  await expect(page.getByRole('switch', { name: 'Vacation, half day' })).toBeChecked();
  await page.reload();

  await expect(page.getByText('8.5/34.5')).toBeVisible();
  await expectFigures(page, 'Vacation', ['26 left of 34.5']);
});

test('a shift worker enters 200 days with three repeats', async ({ page }) => {
  const shifts = [
    { name: 'Early', firstDay: '01-01', lastDay: '01-02', dayCount: 68 },
    { name: 'Late', firstDay: '01-03', lastDay: '01-04', dayCount: 66 },
    { name: 'Night', firstDay: '01-05', lastDay: '01-06', dayCount: 66 },
  ];
  for (const { name } of shifts) await createMarker(page, name);

  await openTab(page, 'Year');
  for (const { name, firstDay, lastDay, dayCount } of shifts) {
    await dragOverDays(page, firstDay, lastDay);
    await tapButton(page, 'Repeat');
    await chooseOption(page, 'Marker', name);
    await page.getByRole('textbox', { name: 'Repeat every' }).fill('11');
    await page.getByRole('radio', { name: 'Days' }).tap();
    await pickDateTime(page, 'Until', '2027-12-31');
    await expect(page.getByText(`Marks ${dayCount} days`)).toBeVisible();
    await saveForm(page, 'Mark');
  }

  for (const { name, dayCount } of shifts) await expectFigures(page, name, [`${dayCount} days`]);
});

test('a traveller learns on which day a trip breaks the 90-in-180 rule', async ({ page }) => {
  await startMarker(page, 'Schengen');
  await chooseOption(page, 'Limit', 'Rolling');
  await saveForm(page);

  await openTab(page, 'Year');
  for (const [start, end] of [
    ['2026-09-01', '2026-10-15'],
    ['2026-12-10', '2027-01-10'],
    ['2027-02-01', '2027-02-20'],
  ]) {
    await pickRange(page, start, end);
    await toggleMarker(page, 'Schengen');
  }

  await expect(page.getByText('That goes over the limit on 14 February 2027.')).toBeVisible();
  await openTab(page, 'Markers');
  const card = locateMarkerCard(page, 'Schengen');
  await expect(card).toContainText('77 of 90 days used today');
  await expect(card).toContainText('First day over the limit: 14 February 2027');
  await expect(card).toContainText('Peak: 97 days on 20 February 2027');
});

test('suggests the bridge days of Bavaria and marks one with a tap', async ({ page }) => {
  await createVacationInBavaria(page, '');
  await locateMarkerCard(page, 'Vacation').tap();
  await tapButton(page, /^Long breaks/);
  await expect(page.getByText(/^\d+ (\w+ )?– \d+ \w+ · /).first()).toHaveText(/^6 – 9 May/);

  await tapButton(page, 'Mark 7 May as Vacation');

  await expect(page.getByText('Where your 29 remaining Vacation days')).toBeVisible();
});
