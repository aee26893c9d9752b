import type { Page } from '@playwright/test';

import { openApp, openTab, tapButton } from './support/app';
import { expect, test } from './support/test';
import { dragBetween } from './support/touch';
import { tapDay } from './support/year-grid';

const LANDSCAPE_PHONE = { width: 844, height: 390 };

async function openWeekTab(page: Page, options?: Parameters<typeof openApp>[1]) {
  await openApp(page, options);
  await openTab(page, 'Week');
  await expect(page.getByTestId('week-hours').first()).toBeAttached();
}

function swipeWeek(page: Page, direction: 'left' | 'right') {
  const [left, right] = [
    { x: 70, y: 500 },
    { x: 350, y: 500 },
  ];
  return direction === 'left' ? dragBetween(page, right, left) : dragBetween(page, left, right);
}

/** Covers a quarter of the page. The timestamps keep its velocity on a busy machine. */
async function flickLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : step < stepCount ? 'touchMove' : 'touchEnd',
      touchPoints: step < stepCount ? [{ x: 300 - step * 10, y: 500 }] : [],
      timestamp: startSeconds + step / 100,
    });
  }
}

async function expectWeek(page: Page, title: string, dayLabel: RegExp) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('button', { name: dayLabel }).last()).toBeInViewport({ ratio: 0.99 });
}

function getScrollOffset(page: Page, firstDate: string) {
  return page
    .getByTestId(`week-page-${firstDate}`)
    .getByTestId('week-hours')
    .evaluate((element) => Math.round(element.scrollTop));
}

test('check 10: tapping 12 May in the year pane shows its week', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE_PHONE);
  await openApp(page, { today: '2025-01-10' });

  await tapDay(page, '05-12');

  await expectWeek(page, '12 – 18 May', /^Monday,? 12 May/);
});

test('swiping left shows the next week', async ({ page }) => {
  await openWeekTab(page);

  await swipeWeek(page, 'left');

  await expectWeek(page, '11 – 17 January', /^Monday,? 11 January/);
});

test('a short flick shows the next week', async ({ page }) => {
  await openWeekTab(page);

  await flickLeft(page);

  await expectWeek(page, '11 – 17 January', /^Monday,? 11 January/);
});

test('Today returns from another week', async ({ page }) => {
  await openWeekTab(page);
  await swipeWeek(page, 'right');
  await expectWeek(page, '28 December 2026 – 3 January 2027', /^Monday,? 28 December/);

  await tapButton(page, 'Go to this week');

  await expectWeek(page, '4 – 10 January', /^Monday,? 4 January/);
});

test('keeps the scroll position across weeks', async ({ page }) => {
  await openWeekTab(page);
  await dragBetween(page, { x: 200, y: 250 }, { x: 200, y: 760 });
  await expect.poll(() => getScrollOffset(page, '2027-01-04')).toBe(0);

  await swipeWeek(page, 'left');

  await expectWeek(page, '11 – 17 January', /^Monday,? 11 January/);
  expect(await getScrollOffset(page, '2027-01-11')).toBe(0);
  expect(await getScrollOffset(page, '2027-01-18')).toBe(0);
});

test('keeps its week on rotation', async ({ page }) => {
  await openWeekTab(page);
  await swipeWeek(page, 'left');
  await expectWeek(page, '11 – 17 January', /^Monday,? 11 January/);

  await page.setViewportSize(LANDSCAPE_PHONE);

  await expectWeek(page, '11 – 17 January', /^Sunday,? 17 January/);
});

test('stops at the last week of 2100', async ({ page }) => {
  await openWeekTab(page, { today: '2100-12-24' });
  await swipeWeek(page, 'left');
  await expectWeek(page, '27 December 2100 – 2 January 2101', /^Monday,? 27 December/);

  await swipeWeek(page, 'left');

  await expectWeek(page, '27 December 2100 – 2 January 2101', /^Monday,? 27 December/);
  await expect(page.getByTestId(/^week-page-/)).toHaveCount(2);
});

test('a day with 40 events lists all of them behind its overflow button', async ({ page }) => {
  await openWeekTab(page, { scenario: 'large-dataset', today: '2027-03-10' });
  await expect(page.getByTestId(/^week-page-/)).toHaveCount(3);

  await tapButton(page, /more on Wednesday,? 10 March/);

  const rows = page
    .getByTestId('quick-look')
    .getByRole('button', { name: /(Work|Family|Personal)$/ });
  await expect.poll(() => rows.count()).toBeGreaterThanOrEqual(40);
});
