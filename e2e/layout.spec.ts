import { expect, test } from './support/test';
import { DEMO_TOURS } from './tours/demo-tours';
import { STATE_TOURS } from './tours/state-tours';
import { runTour, waitForAnimations } from './tours/tour';

const LOCALE = 'de-DE';

/** Runs in the page. Lists clipped text, and controls that lack a label or a 44 pt target. */
function findLayoutProblems() {
  const MIN_TARGET_SIZE = 43.5;
  // Events are as large as they are long, and the user's own text may end in an ellipsis.
  const EXEMPT = '[data-testid="week-hours"], [data-testid="all-day-strip"]';
  const CONTROLS = 'input, textarea, [tabindex="0"], [role=button], [role=switch], [role=radio]';

  const isChecked = (element) =>
    element.checkVisibility() && !element.closest(`${EXEMPT}, [aria-hidden=true]:not([dir])`);
  const hasHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      element.matches('[data-testid^="week-page"]') ||
      hasHorizontalScroller(element.parentElement));

  const clippedTexts = [...document.querySelectorAll('div[dir=auto]')]
    .filter(isChecked)
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const isOffScreen = (left < 0 || right > innerWidth) && !hasHorizontalScroller(text);
      const isCut =
        text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 3;
      return isOffScreen || isCut;
    })
    .map((text) => `Clipped: ${text.textContent}`);

  const controlProblems = [...document.querySelectorAll(CONTROLS)]
    .filter((control) => isChecked(control) && control.offsetHeight > 0)
    .flatMap((control) => {
      const label = control.getAttribute('aria-label') ?? control.textContent;
      if (!/[\p{L}\d]/u.test(label)) return [`No label: ${control.outerHTML.slice(0, 120)}`];
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < MIN_TARGET_SIZE ? [`${width} × ${height}: ${label}`] : [];
    });

  return [...clippedTexts, ...controlProblems];
}

// German has the longest words, and 360 × 640 is the smallest supported window.
test.use({ locale: LOCALE, viewport: { width: 360, height: 640 } });

for (const tour of [...DEMO_TOURS, ...STATE_TOURS]) {
  test(`the ${tour.name} tour has no layout problem in German on a small phone`, async ({
    page,
  }) => {
    await runTour(page, LOCALE, tour, async (stateName) => {
      await waitForAnimations(page);

      expect.soft(await page.evaluate(findLayoutProblems), stateName).toEqual([]);
    });
  });
}
