import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;
const REST_MILLISECONDS = 200;
const LONG_PRESS_MILLISECONDS = 900;

/** Puts a finger down through the DevTools protocol, since Playwright's touchscreen only taps. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  let position = start;

  return {
    async moveTo(target: Point) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const progress = step / MOVE_STEP_COUNT;
        const point = {
          x: position.x + (target.x - position.x) * progress,
          y: position.y + (target.y - position.y) * progress,
        };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
      position = target;
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function dragBetween(page: Page, start: Point, end: Point) {
  const touch = await startTouch(page, start);
  await touch.moveTo(end);
  // A finger lifted in motion starts a fling in Chromium, which swallows the next tap.
  await page.waitForTimeout(REST_MILLISECONDS);
  await touch.release();
}

export async function longPressAt(page: Page, point: Point) {
  const touch = await startTouch(page, point);
  await page.waitForTimeout(LONG_PRESS_MILLISECONDS);
  await touch.release();
}
