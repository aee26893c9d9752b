import { launchFirstTime, openApp, openTab, tapButton } from './support/app';
import { expect, test } from './support/test';
import { dragBetween, startTouch } from './support/touch';
import { dragOverDays, locateDay, openQuickLook, tapDay } from './support/year-grid';

const today = '2025-06-15';

/** The opacity of the heat layer that covers the center of a day's cell. */
async function readHeatOpacity(page, monthDay) {
  const point = await locateDay(page, monthDay);
  return page.getByTestId('year-grid').evaluate((grid, { x, y }) => {
    const origin = grid.getBoundingClientRect();
    const layer = [...grid.querySelectorAll('path[fill="#1B9AC7"]')].find((path) =>
      path.isPointInFill({ x: x - origin.x, y: y - origin.y }),
    );
    return Number(layer?.getAttribute('fill-opacity') ?? 0);
  }, point);
}

async function saveNote(page, text) {
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await tapButton(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeHidden();
}

test('check 1: shows the year and a banner, and no events, when access is denied', async ({
  page,
}) => {
  await launchFirstTime(page, { scenario: 'permission-denied', today });

  await expect(
    page.getByText('Calendar access is off; markers and holidays still work'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText(/^(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)$/)).toHaveCount(
    12,
  );
  await expect(page.locator('path[fill="#1B9AC7"]')).toHaveCount(0);
});

test('check 2: tints a day with 3 events darker than a day with 1', async ({ page }) => {
  await launchFirstTime(page, { today });

  await expect.poll(() => readHeatOpacity(page, '03-11')).toBeGreaterThan(0);
  expect(await readHeatOpacity(page, '03-10')).toBeGreaterThan(
    await readHeatOpacity(page, '03-11'),
  );
});

test('check 3: shows the next year after a swipe to the left', async ({ page }) => {
  await launchFirstTime(page, { today });

  await dragBetween(page, { x: 320, y: 300 }, { x: 80, y: 305 });

  await expect(page.getByRole('button', { name: '2026, choose a year' })).toBeVisible();
  await expect.poll(async () => (await page.getByTestId('year-grid').boundingBox()).x).toBe(6);
  await tapDay(page, '01-01');
  await expect(page.getByTestId('selection-title')).toContainText(/Thu.* 1 Jan/);
});

test('check 6: writes a note on the selected day, and removes it when cleared', async ({
  page,
}) => {
  await launchFirstTime(page, { today });
  await tapDay(page, '05-12');

  await tapButton(page, 'Write a note');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await saveNote(page, 'Dentist');
  await tapButton(page, 'Quick look');
  await expect(page.getByTestId('quick-look')).toContainText('Dentist');

  await tapButton(page, 'Edit note');
  await saveNote(page, '');
  await expect(page.getByTestId('quick-look')).toContainText('Nothing on this day');
});

test('finds a note again after a restart', async ({ page }) => {
  await launchFirstTime(page, { today });
  await tapDay(page, '05-12');
  await tapButton(page, 'Write a note');
  await saveNote(page, 'Dentist');

  await page.reload();
  await openQuickLook(page, '05-12');

  await expect(page.getByTestId('quick-look')).toContainText('Dentist');
});

test('moves the page with the finger', async ({ page }) => {
  await openApp(page);
  await locateDay(page, '01-01');

  const touch = await startTouch(page, { x: 300, y: 300 });
  await touch.moveTo({ x: 200, y: 300 });

  await expect
    .poll(async () => (await page.getByTestId('year-grid').boundingBox()).x)
    .toBeLessThan(-50);
});

test('names the range in a bubble while it is dragged', async ({ page }) => {
  await openApp(page);

  const touch = await startTouch(page, await locateDay(page, '10-20'));
  await touch.moveTo(await locateDay(page, '10-26'));

  await expect(page.getByText('20 – 26 Oct · 7 days')).toBeVisible();
});

test('closes Quick look on a tap outside it', async ({ page }) => {
  await openApp(page);
  await openQuickLook(page, '05-12');

  await page.touchscreen.tap(195, 100);

  await expect(page.getByTestId('quick-look')).toBeHidden();
});

test('keeps the selection and a draft through a rotation', async ({ page }) => {
  await openApp(page);
  await tapDay(page, '03-09');
  await tapButton(page, 'Write a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Draft');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Draft');
  await tapButton(page, 'Save');
  await expect(page.getByTestId('selection-title')).toContainText('9 Mar');
});

test.describe('at the comfortable density', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openTab(page, 'More');
    await tapButton(page, /Settings/);
    await page.getByRole('radio', { name: 'Comfortable' }).tap();
    await openTab(page, 'Year');
    await expect
      .poll(async () => (await page.getByTestId('year-grid').boundingBox()).height)
      .toBe(868);
  });

  test('scrolls on a vertical drag', async ({ page }) => {
    await dragOverDays(page, '06-18', '06-04');

    await expect.poll(async () => (await locateDay(page, '06-31')).y).toBeLessThan(700);
    await expect(page.getByTestId('selection')).toHaveCount(0);
  });

  test('follows a drag from the selected day past the bottom edge', async ({ page }) => {
    await tapDay(page, '07-15');
    await expect(page.getByTestId('selection')).toBeVisible();
    const start = await locateDay(page, '07-15');

    const touch = await startTouch(page, start);
    await touch.moveTo({ x: start.x, y: 688 });

    await expect(page.getByTestId('selection-title')).toContainText('15 – 31 July');
  });
});
