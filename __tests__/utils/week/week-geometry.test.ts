import {
  findGridPosition,
  getInitialScrollOffset,
  GUTTER_WIDTH,
  HOUR_HEIGHT,
} from '@/utils/week/week-geometry';

it('maps a point to its day and minute', () => {
  expect(findGridPosition(GUTTER_WIDTH + 125, 14.5 * HOUR_HEIGHT, 50)).toEqual({
    columnIndex: 2,
    columnFraction: 0.5,
    minute: 14.5 * 60,
  });
});

it('maps a point on the hour labels to nothing', () => {
  expect(findGridPosition(GUTTER_WIDTH - 1, 100, 50)).toBeNull();
});

it.each([
  ['another week', null, 700, 8],
  ['the late morning', 11, 700, 8],
  ['the late morning in a short pane', 11, 300, 10],
  ['the evening', 21, 700, 20],
  ['midnight', 0, 700, 0],
])('chooses the first visible hour for %s', (_, currentHour, paneHeight, expectedHour) => {
  expect(Math.ceil(getInitialScrollOffset(currentHour, paneHeight) / HOUR_HEIGHT)).toBe(
    expectedHour,
  );
});
