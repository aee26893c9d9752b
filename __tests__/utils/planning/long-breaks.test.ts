import * as fastCheck from 'fast-check';

import { WEEKDAYS } from '@/constants/dates';
import type { LongBreak } from '@/types/markers';
import { countDays, getYearRange, listDates } from '@/utils/dates/date-range';
import { addDays, getWeekday, getYear } from '@/utils/dates/iso-date';
import { findLongBreaks } from '@/utils/planning/long-breaks';

import { BAVARIAN_CALENDAR } from '../../support/work-calendars';

type Input = Parameters<typeof findLongBreaks>[1];

function findInBavaria(overrides: Partial<Input> = {}) {
  return findLongBreaks(2027, {
    calendar: BAVARIAN_CALENDAR,
    markedDates: new Set(),
    today: '2027-01-10',
    getRemainingDayCount: () => 30,
    ...overrides,
  }).map(
    ({ breakRange, spentRange }) =>
      `${breakRange.start} ${breakRange.end} ${countDays(spentRange)}`,
  );
}

/** Tries every first day and every length, in date order. */
function findByBruteForce(year: number, input: Input): LongBreak[] {
  const { calendar, markedDates, today, getRemainingDayCount } = input;
  const isOff = (date: string) =>
    calendar.weekendDays.includes(getWeekday(date)) ||
    calendar.holidayDates.has(date) ||
    markedDates.has(date);
  const findLastDayOff = (date: string, step: number): string =>
    isOff(addDays(date, step)) ? findLastDayOff(addDays(date, step), step) : date;

  return listDates(getYearRange(year))
    .flatMap((start) => [0, 1, 2, 3].map((offset) => ({ start, end: addDays(start, offset) })))
    .filter(
      ({ start, end }) => start > today && isOff(addDays(start, -1)) && isOff(addDays(end, 1)),
    )
    .filter((range) => !listDates(range).some(isOff))
    .filter((range) =>
      [year, year + 1].every((limitYear) => {
        const cost = listDates(range).filter((date) => getYear(date) === limitYear).length;
        return cost === 0 || cost <= getRemainingDayCount(limitYear);
      }),
    )
    .map((spentRange) => ({
      spentRange,
      breakRange: {
        start: findLastDayOff(spentRange.start, -1),
        end: findLastDayOff(spentRange.end, 1),
      },
    }))
    .filter(({ breakRange }) => listDates(breakRange).some((day) => calendar.holidayDates.has(day)))
    .sort(
      (first, second) =>
        countDays(second.breakRange) * countDays(first.spentRange) -
        countDays(first.breakRange) * countDays(second.spentRange),
    );
}

describe('findLongBreaks', () => {
  it('begins with the two bridge days of May', () => {
    expect(findInBavaria().slice(0, 2)).toEqual([
      '2027-05-06 2027-05-09 1',
      '2027-05-27 2027-05-30 1',
    ]);
  });

  it('includes the ten days from Good Friday for four', () => {
    expect(findInBavaria()).toContain('2027-03-26 2027-04-04 4');
  });

  it('omits what the remaining days cannot pay for', () => {
    expect(findInBavaria({ getRemainingDayCount: () => 0.5 })).toEqual([]);
  });

  it('omits a run that starts today', () => {
    expect(findInBavaria({ today: '2027-05-07' })).not.toContain('2027-05-06 2027-05-09 1');
  });

  it('counts days that already have the marker as days off', () => {
    const markedDates = new Set(listDates({ start: '2027-03-30', end: '2027-04-02' }));

    expect(findInBavaria({ markedDates })).toContain('2027-03-20 2027-04-04 4');
  });

  it('agrees with brute force around New Year, for any weekend, holidays and marks', () => {
    const dateArbitrary = fastCheck.constantFrom(
      ...listDates({ start: '2026-12-15', end: '2027-01-25' }),
      ...listDates({ start: '2027-12-10', end: '2028-01-15' }),
    );
    const datesArbitrary = fastCheck
      .array(dateArbitrary, { maxLength: 20, size: 'max' })
      .map((dates) => new Set(dates));
    const remainingArbitrary = fastCheck.constantFrom(-1, 0, 1, 2.5, 4, 30);
    fastCheck.assert(
      fastCheck.property(
        fastCheck.record({
          calendar: fastCheck.record({
            weekendDays: fastCheck.subarray([...WEEKDAYS], { maxLength: 3 }),
            holidayDates: datesArbitrary,
          }),
          markedDates: datesArbitrary,
          today: dateArbitrary,
        }),
        fastCheck.tuple(remainingArbitrary, remainingArbitrary),
        (days, remainingDayCounts) => {
          const input = {
            ...days,
            getRemainingDayCount: (year: number) => remainingDayCounts[year - 2027],
          };

          expect(findLongBreaks(2027, input)).toEqual(findByBruteForce(2027, input));
        },
      ),
      { numRuns: 200 },
    );
  });
});
