import { computeStatistics, listMarkedRanges } from '@/utils/markers/statistics';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { BAVARIAN_CALENDAR, PLAIN_CALENDAR } from '../../support/work-calendars';

const marker = buildMarkerType();

describe('computeStatistics', () => {
  const mayMarks = buildMarks(marker, '2027-05-15', '2027-05-30');

  it('counts holidays like other days by default', () => {
    expect(computeStatistics(mayMarks, BAVARIAN_CALENDAR, false)).toMatchObject({
      dayCount: 16,
      weekdayCount: 10,
    });
  });

  it('subtracts excluded holidays from all three statistics', () => {
    expect(computeStatistics(mayMarks, BAVARIAN_CALENDAR, true)).toEqual({
      dayCount: 14,
      weekdayCount: 8,
      monthDayCounts: [0, 0, 0, 0, 14, 0, 0, 0, 0, 0, 0, 0],
    });
  });

  it('counts weekdays by the configured weekend', () => {
    const marks = buildMarks(marker, '2027-01-17', '2027-01-21');

    const statistics = computeStatistics(marks, { ...PLAIN_CALENDAR, weekendDays: [5, 6] }, false);

    expect(statistics.weekdayCount).toBe(5);
  });

  it('splits a range between its months', () => {
    const marks = buildMarks(marker, '2027-01-30', '2027-02-03');

    const { monthDayCounts } = computeStatistics(marks, PLAIN_CALENDAR, false);

    expect(monthDayCounts.slice(0, 3)).toEqual([2, 3, 0]);
  });

  it('counts a half day as 0.5', () => {
    const marks = buildMarks(marker, '2027-01-11').map((mark) => ({ ...mark, isHalfDay: true }));

    expect(computeStatistics(marks, PLAIN_CALENDAR, false)).toEqual({
      dayCount: 0.5,
      weekdayCount: 0.5,
      monthDayCounts: [0.5, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
    });
  });
});

describe('listMarkedRanges', () => {
  it('joins consecutive days across a month boundary and splits at a gap', () => {
    const firstMarks = buildMarks(marker, '2027-02-27', '2027-03-01');
    const secondMarks = buildMarks(marker, '2027-03-03');

    expect(listMarkedRanges([...firstMarks, ...secondMarks])).toEqual([
      { range: { start: '2027-02-27', end: '2027-03-01' }, marks: firstMarks },
      { range: { start: '2027-03-03', end: '2027-03-03' }, marks: secondMarks },
    ]);
  });
});
