import { launchFirstTime, openApp, openTab, pickDateTime, tapButton } from './support/app';
import { expect, test } from './support/test';
import { longPressAt } from './support/touch';
import { tapDay } from './support/year-grid';

test('check 9: a new event reaches the system calendar and the heatmap', async ({ page }) => {
  await launchFirstTime(page, { today: '2025-01-10' });
  await tapDay(page, '06-17');
  await openTab(page, 'Week');

  await tapButton(page, 'New event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Piano lesson');
  await pickDateTime(page, 'Start time', '14:30');
  await tapButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: /^Piano lesson, Tuesday,? 17 June 2025, 14:30 – 15:30/ }),
  ).toBeInViewport();
  await openTab(page, 'Year');
  await expect(page.getByText('1 event', { exact: true })).toBeVisible();

  // The app stores no events, so after a restart this one can only come from the calendar.
  await openApp(page, { scenario: 'first-launch', today: '2025-01-10', hasScreenReader: true });
  await expect(page.getByRole('button', { name: /17 June.*1 event/ })).toBeAttached();
});

test('a long press on an empty hour presets its day and time', async ({ page }) => {
  await launchFirstTime(page);
  await openTab(page, 'Week');
  const column = await page.getByRole('button', { name: /^Wednesday,? 6 January/ }).boundingBox();
  const hourLabel = await page.getByTestId('week-page-2027-01-04').getByText('14:00').boundingBox();

  await longPressAt(page, { x: column.x + column.width / 2, y: hourLabel.y + 30 });

  await expect(page.getByRole('button', { name: /^Start date, Wed,? 6 Jan 2027/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start time, 14:00' })).toBeVisible();
});

test('each of two overlapping events opens its details', async ({ page }) => {
  await openApp(page, { today: '2027-05-15' });
  await openTab(page, 'Week');

  for (const title of ['Fair', 'Tea']) {
    await tapButton(page, new RegExp(`^${title}, `));
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await tapButton(page, 'Close');
  }
});
