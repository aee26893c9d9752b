import { expect, type Page } from '@playwright/test';

import { pickDateTime, tapButton } from './app';
import { dragBetween, longPressAt, type Point } from './touch';

/** The center of the visible year's cell for `monthDay`, as `MM-DD`. */
export async function locateDay(page: Page, monthDay: string): Promise<Point> {
  const [month, day] = monthDay.split('-').map(Number);
  const box = await page.getByTestId('year-grid').boundingBox();
  return {
    x: box.x + ((month - 0.5) * box.width) / 12,
    y: box.y + ((day - 0.5) * box.height) / 31,
  };
}

export async function tapDay(page: Page, monthDay: string) {
  const { x, y } = await locateDay(page, monthDay);
  await page.touchscreen.tap(x, y);
}

export async function dragOverDays(page: Page, firstMonthDay: string, lastMonthDay: string) {
  await dragBetween(
    page,
    await locateDay(page, firstMonthDay),
    await locateDay(page, lastMonthDay),
  );
}

export async function openQuickLook(page: Page, monthDay: string) {
  await longPressAt(page, await locateDay(page, monthDay));
  await expect(page.getByTestId('quick-look')).toBeVisible();
}

/** Selects any range, in any year, through the selection bar's pickers. */
export async function pickRange(page: Page, start: string, end: string) {
  await page.getByTestId('selection-title').tap();
  await pickDateTime(page, 'Start', start);
  await pickDateTime(page, 'End', end);
  await tapButton(page, 'Done');
}
