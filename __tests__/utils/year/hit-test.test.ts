import * as fc from 'fast-check';

import { createRange } from '@/utils/dates/date-range';
import { getYear } from '@/utils/dates/iso-date';
import { chooseDragMode } from '@/utils/year/drag-mode';
import { computeGridGeometry } from '@/utils/year/grid-geometry';
import {
  computeRangeFrames,
  findCellIndex,
  getCellDate,
  getNearestCellDate,
} from '@/utils/year/hit-test';

import { isoDateArbitrary } from '../../support/arbitraries';

const buildGeometry = (width, height) =>
  computeGridGeometry({ width, height, density: 'compact', pixelRatio: 3, isAndroid: false });
const geometry = buildGeometry(360, 620);
const FEBRUARY_30 = findCellIndex(45, 590, geometry);

it("maps any point inside a day's frame to that day", () => {
  const size = fc.integer({ min: 280, max: 1400 });
  const share = fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100);
  fc.assert(
    fc.property(isoDateArbitrary, size, size, share, share, (date, width, height, x, y) => {
      const grid = buildGeometry(width, height);
      const [frame] = computeRangeFrames(createRange(date), getYear(date), grid);

      const cellIndex = findCellIndex(
        frame.left + frame.width * x,
        frame.top + frame.height * y,
        grid,
      );

      expect(getCellDate(getYear(date), cellIndex)).toBe(date);
    }),
  );
});

it('maps a point outside the grid to the nearest day', () => {
  expect(getCellDate(2027, findCellIndex(900, -50, geometry))).toBe('2027-12-01');
});

it('has no date for 30 February', () => {
  expect(getCellDate(2027, FEBRUARY_30)).toBeNull();
});

it('keeps a drag over 30 February on the last day of the month', () => {
  expect(getNearestCellDate(2027, FEBRUARY_30)).toBe('2027-02-28');
});

it('frames a range chronologically, not as a rectangle', () => {
  expect(computeRangeFrames(createRange('2027-02-27', '2027-03-02'), 2027, geometry)).toEqual([
    { left: 30, top: 520, width: 30, height: 40 },
    { left: 60, top: 0, width: 30, height: 40 },
  ]);
});

it.each([
  { deltaX: 9, deltaY: 1, isOnSelectedDay: false, isScrollable: false, expectedMode: 'page' },
  { deltaX: 1, deltaY: 9, isOnSelectedDay: false, isScrollable: false, expectedMode: 'select' },
  { deltaX: 1, deltaY: 9, isOnSelectedDay: false, isScrollable: true, expectedMode: 'scroll' },
  { deltaX: 9, deltaY: 1, isOnSelectedDay: true, isScrollable: false, expectedMode: 'select' },
  { deltaX: 1, deltaY: 9, isOnSelectedDay: true, isScrollable: true, expectedMode: 'select' },
])('chooses the drag mode for %j', ({ expectedMode, ...dragStart }) => {
  expect(chooseDragMode(dragStart)).toBe(expectedMode);
});
