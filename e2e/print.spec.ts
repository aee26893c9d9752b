import type { Page } from '@playwright/test';
import ICAL from 'ical.js';

import { openApp, openTab, tapButton } from './support/app';
import { BACKUP_FIXTURE, downloadText, restoreBackupFile } from './support/files';
import { expect, test } from './support/test';

/** Replaces the app with the HTML that a phone would convert to a PDF. */
async function showPrintedPage(page: Page) {
  await tapButton(page, 'Print and share');
  await page.getByRole('switch', { name: /Include notes/ }).tap();
  const html = await downloadText(page, 'Share PDF');
  await page.goto('about:blank');
  await page.setContent(html);
}

for (const { locale, width, height } of [
  { locale: 'en-GB', width: 842, height: 595 },
  { locale: 'en-US', width: 792, height: 612 },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`fits a full year on one page of ${width} by ${height} points`, async ({ page }) => {
      await openApp(page, { scenario: 'large-dataset' });
      await showPrintedPage(page);

      const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');

      const pageSizes = [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map((match) =>
        match.slice(1).map((value) => Math.round(Number(value))),
      );
      expect(pageSizes).toEqual([[width, height]]);
    });
  });
}

test('prints markup in a name or note as text', async ({ page }) => {
  await openApp(page);
  await restoreBackupFile(page, BACKUP_FIXTURE);
  await openTab(page, 'Year');

  await showPrintedPage(page);

  await expect(page.locator('script')).toHaveCount(0);
  await expect(page.locator('svg')).toContainText(`<script>"%_'</script> 1 day`);
  await expect(page.locator('svg')).toContainText('<script>aler');
});

test('shares the ranges of a marker as all-day events', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Markers');
  await tapButton(page, /^Travel/);

  const calendar = ICAL.Component.fromString(await downloadText(page, 'Share as calendar file'));

  const events = calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  expect(events.map(({ startDate, endDate }) => `${startDate}/${endDate}`)).toEqual([
    '2027-02-08/2027-02-13',
    '2027-06-14/2027-06-19',
    '2027-08-11/2027-08-14',
    '2027-10-04/2027-10-14',
  ]);
});
