import type { MarkerLimit } from '@/types/markers';
import { listDates } from '@/utils/dates/date-range';
import { findOverrun } from '@/utils/planning/overrun';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { BAVARIAN_CALENDAR } from '../../support/work-calendars';

const marker = buildMarkerType();
const YEARLY_LIMIT = { kind: 'yearly', dayCount: 3, counting: 'workingDays' } as const;
const ROLLING_LIMIT = { kind: 'rolling', dayCount: 3, windowDayCount: 10 } as const;

function findAfterAdding(addedDates: string[], storedDates: string[], limit: MarkerLimit) {
  const marks = [...addedDates, ...storedDates].flatMap((date) => buildMarks(marker, date));
  const calendar = BAVARIAN_CALENDAR;
  return findOverrun(addedDates, { limit, marks, carryOvers: [], calendar, today: '2027-01-10' });
}

describe('findOverrun', () => {
  it('names the year of a range whose limit is exceeded', () => {
    const dates = listDates({ start: '2027-12-30', end: '2028-01-07' });

    expect(findAfterAdding(dates, [], YEARLY_LIMIT)).toEqual({
      kind: 'yearly',
      year: 2028,
      dayCount: 1,
    });
  });

  it('reports nothing at exactly the yearly limit', () => {
    const dates = listDates({ start: '2027-01-11', end: '2027-01-13' });

    expect(findAfterAdding(dates, [], YEARLY_LIMIT)).toBeNull();
  });

  it('reports nothing for a weekend day, which costs nothing', () => {
    const storedDates = listDates({ start: '2027-01-11', end: '2027-01-15' });

    expect(findAfterAdding(['2027-01-16'], storedDates, YEARLY_LIMIT)).toBeNull();
  });

  it('names the day of a later trip that the new day pushes over a rolling limit', () => {
    const storedDates = listDates({ start: '2028-01-02', end: '2028-01-04' });

    expect(findAfterAdding(['2027-12-30'], storedDates, ROLLING_LIMIT)).toEqual({
      kind: 'rolling',
      date: '2028-01-04',
    });
  });
});
