import * as oracle from 'date-fns';
import * as fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getAnniversary,
  getLocalDate,
  getMonthLength,
  getWeekday,
} from '@/utils/dates/iso-date';

import { formatWithOracle, localNoonArbitrary } from '../../support/arbitraries';

it('adds days as date-fns does', () => {
  fc.assert(
    fc.property(localNoonArbitrary, fc.integer({ min: -800, max: 800 }), (noon, dayCount) => {
      expect(addDays(formatWithOracle(noon), dayCount)).toBe(
        formatWithOracle(oracle.addDays(noon, dayCount)),
      );
    }),
  );
});

it('counts the days between two dates as date-fns does', () => {
  fc.assert(
    fc.property(localNoonArbitrary, localNoonArbitrary, (from, to) => {
      expect(countDaysBetween(formatWithOracle(from), formatWithOracle(to))).toBe(
        oracle.differenceInCalendarDays(to, from),
      );
    }),
  );
});

it('finds the weekday as date-fns does', () => {
  fc.assert(
    fc.property(localNoonArbitrary, (noon) => {
      expect(getWeekday(formatWithOracle(noon))).toBe(oracle.getDay(noon));
    }),
  );
});

it.each([
  [1900, 28],
  [2000, 29],
  [2027, 28],
  [2028, 29],
  [2100, 28],
])('gives February %i %i days', (year, expectedLength) => {
  expect(getMonthLength(year, 2)).toBe(expectedLength);
});

it.each([0, 23])('takes the local day of an instant at hour %i', (hour) => {
  expect(getLocalDate(new Date(2027, 2, 10, hour, 30))).toBe('2027-03-10');
});

it('moves 29 February to 28 February in a common year', () => {
  expect(getAnniversary(2027, 2, 29)).toBe('2027-02-28');
});
