import { getISOWeek, startOfWeek } from 'date-fns';
import * as fc from 'fast-check';

import { WEEKDAYS } from '@/constants/dates';
import { getWeekNumber, getWeekRange } from '@/utils/dates/week';

import { formatWithOracle, localNoonArbitrary } from '../../support/arbitraries';

it.each([
  ['2027-01-01', 53],
  ['2027-01-04', 1],
  ['2027-01-11', 2],
])('numbers %s as week %i when weeks start on Monday', (date, expectedNumber) => {
  expect(getWeekNumber(date, 1)).toBe(expectedNumber);
});

it.each(['2027-01-03', '2027-01-09'])('numbers %s as week 1 when weeks start on Sunday', (date) => {
  expect(getWeekNumber(date, 0)).toBe(1);
});

it('agrees with the ISO week number when weeks start on Monday', () => {
  fc.assert(
    fc.property(localNoonArbitrary, (noon) => {
      expect(getWeekNumber(formatWithOracle(noon), 1)).toBe(getISOWeek(noon));
    }),
  );
});

it('starts the week on any weekday', () => {
  fc.assert(
    fc.property(localNoonArbitrary, fc.constantFrom(...WEEKDAYS), (noon, weekStartsOn) => {
      expect(getWeekRange(formatWithOracle(noon), weekStartsOn).start).toBe(
        formatWithOracle(startOfWeek(noon, { weekStartsOn })),
      );
    }),
  );
});
