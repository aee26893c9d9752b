import { test } from './support/test';
import { DEMO_TOURS } from './tours/demo-tours';
import { STATE_TOURS } from './tours/state-tours';
import { runTour, waitForAnimations } from './tours/tour';

const PHONE = { width: 390, height: 844 };
const VIEWPORTS = [
  PHONE,
  { width: 360, height: 640 },
  { width: 844, height: 390 },
  { width: 1194, height: 834 },
];
const LOCALE = process.env.SCREENSHOT_LOCALE ?? 'en-GB';

test.use({ locale: LOCALE, deviceScaleFactor: 2 });
test.describe.configure({ timeout: 300_000 });

for (const tour of [...DEMO_TOURS, ...STATE_TOURS]) {
  test(`captures the ${tour.name} tour`, async ({ page }) => {
    await runTour(page, LOCALE, tour, async (stateName) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await waitForAnimations(page);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          const directory = `screenshots/${viewport.width}x${viewport.height}-${colorScheme}`;
          await page.screenshot({ path: `${directory}/${tour.name}-${stateName}.png` });
        }
      }
      await page.setViewportSize(PHONE);
      await waitForAnimations(page);
    });
  });
}
