import type { Page } from '@playwright/test';

import { MARKER_COLORS } from '@/constants/theme';

import { launchFirstTime, openTab, tapButton } from './support/app';
import {
  createMarker,
  expectFigures,
  locateMarkerCard,
  saveForm,
  startMarker,
  toggleMarker,
} from './support/markers';
import { expect, test } from './support/test';
import { dragOverDays, tapDay } from './support/year-grid';

const FIRST_MARKER_COLOR = MARKER_COLORS[0].fill;

/** The days, as `MM-DD`, whose cell center the first marker's fill covers. */
function listFilledDays(page: Page): Promise<string[]> {
  return page.getByTestId('year-grid').evaluate((grid, color) => {
    const paths = [...grid.querySelectorAll<SVGPathElement>(`path[fill="${color}"]`)];
    const { width, height } = grid.getBoundingClientRect();
    const filledDays = [];
    for (let month = 1; month <= 12; month++) {
      for (let day = 1; day <= 31; day++) {
        const center = new DOMPoint(((month - 0.5) * width) / 12, ((day - 0.5) * height) / 31);
        if (paths.some((path) => path.isPointInFill(center))) {
          filledDays.push([month, day].map((part) => String(part).padStart(2, '0')).join('-'));
        }
      }
    }
    return filledDays;
  }, FIRST_MARKER_COLOR);
}

async function markVacation(page: Page, firstMonthDay: string, lastMonthDay: string) {
  await openTab(page, 'Year');
  await dragOverDays(page, firstMonthDay, lastMonthDay);
  await toggleMarker(page, 'Vacation');
}

test.describe('in 2025', () => {
  test.beforeEach(({ page }) => launchFirstTime(page, { today: '2025-06-02' }));

  test('check 4: fills and counts the five days that a new marker is dragged over', async ({
    page,
  }) => {
    await startMarker(page, 'Vacation');
    await page.getByRole('radio', { name: 'Fill' }).tap();
    await saveForm(page);

    await markVacation(page, '08-04', '08-08');

    await expect
      .poll(() => listFilledDays(page))
      .toEqual(['08-04', '08-05', '08-06', '08-07', '08-08']);
    await expectFigures(page, 'Vacation', ['5 days', '5 weekdays']);
  });

  test('check 5: removes the mark when the marker is applied again', async ({ page }) => {
    await createMarker(page, 'Vacation');
    await markVacation(page, '08-04', '08-08');
    await tapButton(page, 'Deselect');

    await tapDay(page, '08-06');
    await toggleMarker(page, 'Vacation');

    await expect.poll(() => listFilledDays(page)).toEqual(['08-04', '08-05', '08-07', '08-08']);
    await expectFigures(page, 'Vacation', ['4 days', '4 weekdays']);
  });

  test('check 11: deletes a marker together with its ten marks', async ({ page }) => {
    await createMarker(page, 'Vacation');
    await markVacation(page, '08-04', '08-13');
    await openTab(page, 'Markers');
    await locateMarkerCard(page, 'Vacation').tap();
    await tapButton(page, 'Edit marker');

    await tapButton(page, 'Delete marker');
    await expect(page.getByText('removed from 10 marked days')).toBeVisible();
    await tapButton(page, 'Delete');

    await expect(page.getByText('No markers yet')).toBeVisible();
    await openTab(page, 'Year');
    await expect.poll(() => listFilledDays(page)).toEqual([]);
  });

  test('creates a marker from a starting point and applies it to the selection', async ({
    page,
  }) => {
    await dragOverDays(page, '08-04', '08-06');
    await tapButton(page, 'New marker');

    await tapButton(page, 'Start with Vacation');
    await saveForm(page);

    await expect.poll(() => listFilledDays(page)).toEqual(['08-04', '08-05', '08-06']);
  });

  test('keeps the marks across a restart', async ({ page }) => {
    await createMarker(page, 'Vacation');
    await markVacation(page, '08-04', '08-06');

    await page.reload();

    await expect.poll(() => listFilledDays(page)).toEqual(['08-04', '08-05', '08-06']);
  });
});

test.describe('in a time zone that changes', () => {
  // Playwright's own override would block the ones below.
  test.use({ timezoneId: '' });

  test('keeps a day marked late in Los Angeles on its date in Tokyo', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await page.clock.setSystemTime('2027-03-10T23:30:00-08:00');
    await launchFirstTime(page, { today: '' });
    await expect(page.getByText(/^Today, Wednesday,? 10 March/)).toBeVisible();
    await createMarker(page, 'Vacation');
    await openTab(page, 'Year');
    await tapDay(page, '03-10');
    await toggleMarker(page, 'Vacation');

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await page.reload();

    await expect(page.getByText(/^Today, Thursday,? 11 March/)).toBeVisible();
    await expect.poll(() => listFilledDays(page)).toEqual(['03-10']);
  });
});
