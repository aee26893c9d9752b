import { computeGridGeometry } from '@/utils/year/grid-geometry';

const PANE = { width: 378, height: 570, density: 'compact', pixelRatio: 3, isAndroid: false };

it('fits all 31 rows on a phone', () => {
  expect(computeGridGeometry(PANE).maxScrollOffset).toBe(0);
});

it('scrolls where a row would fall under 11 pt', () => {
  expect(computeGridGeometry({ ...PANE, height: 330 }).maxScrollOffset).toBeGreaterThan(0);
});

it('uses rows of 28 pt at the comfortable density', () => {
  expect(computeGridGeometry({ ...PANE, density: 'comfortable' }).rowHeight).toBe(28);
});

it('shows weekday initials only in a column over 42 pt wide', () => {
  const hasInitials = (width) => computeGridGeometry({ ...PANE, width }).initialX !== null;

  expect([hasInitials(504), hasInitials(505)]).toEqual([false, true]);
});

it.each([1, 1.75, 2.625, 2.75, 3, 3.5])(
  "survives Android's rounding up of the line height at pixel ratio %d",
  (pixelRatio) => {
    const geometry = computeGridGeometry({ ...PANE, pixelRatio, isAndroid: true });

    const linePixels = Math.ceil(Math.fround(geometry.lineHeight) * pixelRatio);

    expect(linePixels).toBeCloseTo(geometry.rowHeight * pixelRatio);
  },
);
