import * as fastCheck from 'fast-check';

import { listDates } from '@/utils/dates/date-range';
import { countDaysBetween } from '@/utils/dates/iso-date';
import { findRollingPeak, findYearPeak } from '@/utils/planning/rolling-limit';

const LIMIT = { kind: 'rolling', dayCount: 90, windowDayCount: 180 } as const;
const TRIP_DATES = [
  { start: '2026-09-01', end: '2026-10-15' },
  { start: '2026-12-10', end: '2027-01-10' },
  { start: '2027-02-01', end: '2027-02-20' },
].flatMap(listDates);

describe('findYearPeak', () => {
  const expectedPeak = { peakDayCount: 97, peakDate: '2027-02-20', firstDateOver: '2027-02-14' };

  it('counts the days of the previous year that are still in the window', () => {
    expect(findYearPeak(TRIP_DATES, LIMIT, 2027)).toEqual(expectedPeak);
  });

  it('follows the marks of a year into the next one', () => {
    expect(findYearPeak(TRIP_DATES, LIMIT, 2026)).toEqual(expectedPeak);
  });

  it('has no peak in a year that no mark reaches', () => {
    expect(findYearPeak(TRIP_DATES, LIMIT, 2025)).toEqual({
      peakDayCount: 0,
      peakDate: null,
      firstDateOver: null,
    });
  });

  it('allows exactly the limit', () => {
    const dates = TRIP_DATES.slice(0, 90);

    expect(findYearPeak(dates, LIMIT, 2027).firstDateOver).toBeNull();
  });
});

describe('findRollingPeak', () => {
  it('agrees with counting every window separately', () => {
    const range = { start: '2027-12-20', end: '2028-03-05' };
    fastCheck.assert(
      fastCheck.property(
        fastCheck.subarray(listDates({ start: '2027-11-01', end: '2028-03-20' })),
        fastCheck.integer({ min: 1, max: 30 }),
        fastCheck.nat(30),
        (dates, dayCount, extraDayCount) => {
          const windowDayCount = dayCount + extraDayCount;
          const countWindow = (end: string) =>
            dates.filter((date) => date <= end && countDaysBetween(date, end) < windowDayCount)
              .length;
          const days = listDates(range);
          const counts = days.map(countWindow);
          const peakDayCount = Math.max(...counts);

          expect(findRollingPeak(dates, { ...LIMIT, dayCount, windowDayCount }, range)).toEqual({
            peakDayCount,
            peakDate: peakDayCount > 0 ? days[counts.indexOf(peakDayCount)] : null,
            firstDateOver: days.find((_, index) => counts[index] > dayCount) ?? null,
          });
        },
      ),
    );
  });
});
