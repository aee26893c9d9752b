import { MAX_DATE, MIN_DATE, WEEKDAYS } from '@/constants/dates';
import { getWeekNumber, getWeekRange } from '@/utils/dates/week';
import { hasAdjacentPages, listWeekPages, pickDateInWeek, toWeek } from '@/utils/week/week-pages';

describe.each(WEEKDAYS)('with week start %i', (weekStart) => {
  it('starts with the week of 1 January 1900', () => {
    const { start } = getWeekRange(MIN_DATE, weekStart);

    expect(listWeekPages(start)[0]).toBe(start);
  });

  it('ends with the week of 31 December 2100', () => {
    const { start } = getWeekRange(MAX_DATE, weekStart);

    expect(listWeekPages(start).at(-1)).toBe(start);
  });
});

it.each([
  ['a week inside them', '2027-06-07', true],
  ['their last week', '2028-01-03', false],
  ['another week start', '2027-01-03', false],
])('tells whether pages serve %s', (_, firstDate, expected) => {
  expect(hasAdjacentPages(listWeekPages('2027-01-04'), firstDate)).toBe(expected);
});

it('needs no page before the first supported week', () => {
  expect(hasAdjacentPages(listWeekPages(MIN_DATE), MIN_DATE)).toBe(true);
});

it('picks the first candidate inside the week', () => {
  expect(pickDateInWeek(toWeek('2027-01-04'), [undefined, '2027-05-12', '2027-01-10'])).toBe(
    '2027-01-10',
  );
});

it('picks no day before 1900', () => {
  expect(pickDateInWeek(toWeek('1899-12-26'), ['1899-12-29'])).toBe(MIN_DATE);
});

it.each([
  ['2027-01-01', 1, 53],
  ['2027-01-04', 1, 1],
  ['2027-01-11', 1, 2],
  ['2027-01-03', 0, 1],
  ['2027-01-09', 0, 1],
] as const)('numbers the week of %s with week start %i as %i', (date, weekStart, expected) => {
  expect(getWeekNumber(date, weekStart)).toBe(expected);
});
