import * as fc from 'fast-check';

import {
  createRange,
  groupConsecutiveDates,
  intersectRanges,
  listDates,
} from '@/utils/dates/date-range';
import { addDays } from '@/utils/dates/iso-date';

it('orders the ends of a range', () => {
  expect(createRange('2027-08-08', '2027-08-04')).toEqual({
    start: '2027-08-04',
    end: '2027-08-08',
  });
});

it('lists the days of a range across New Year', () => {
  expect(listDates(createRange('2026-12-31', '2027-01-02'))).toEqual([
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

it('finds no intersection of adjacent ranges', () => {
  expect(intersectRanges(createRange('2027-01-01'), createRange('2027-01-02'))).toBeNull();
});

it('joins consecutive dates into one range', () => {
  expect(groupConsecutiveDates(['2027-01-31', '2027-02-01', '2027-02-03'])).toEqual([
    createRange('2027-01-31', '2027-02-01'),
    createRange('2027-02-03'),
  ]);
});

it('neither loses nor adds a date when grouping', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(60)), (offsets) => {
      const dates = offsets.map((offset) => addDays('2027-12-01', offset)).sort();

      expect(groupConsecutiveDates(dates).flatMap(listDates)).toEqual(dates);
    }),
  );
});
