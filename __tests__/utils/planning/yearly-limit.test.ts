import { computeYearlyUsage } from '@/utils/planning/yearly-limit';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { BAVARIAN_CALENDAR } from '../../support/work-calendars';

const marker = buildMarkerType();

function computeUsage(overrides: Partial<Parameters<typeof computeYearlyUsage>[1]>) {
  return computeYearlyUsage(2027, {
    limit: { kind: 'yearly', dayCount: 30, counting: 'workingDays' },
    marks: buildMarks(marker, '2027-05-15', '2027-05-30'),
    carryOvers: [],
    calendar: BAVARIAN_CALENDAR,
    today: '2027-01-10',
    ...overrides,
  });
}

describe('computeYearlyUsage', () => {
  it('charges only working days to a limit in working days', () => {
    expect(computeUsage({})).toEqual({ allowed: 30, taken: 0, planned: 8, remaining: 22 });
  });

  it('charges every day to a limit in all days, and goes below zero', () => {
    const limit = { kind: 'yearly', dayCount: 10, counting: 'allDays' } as const;

    expect(computeUsage({ limit }).remaining).toBe(-6);
  });

  it('counts today as taken', () => {
    expect(computeUsage({ today: '2027-05-19' })).toMatchObject({ taken: 2, planned: 6 });
  });

  it('adds the carry-over of that year only', () => {
    const carryOvers = [
      { markerTypeId: marker.id, year: 2026, dayCount: 10 },
      { markerTypeId: marker.id, year: 2027, dayCount: 4.5 },
    ];

    expect(computeUsage({ carryOvers }).allowed).toBe(34.5);
  });

  it('charges 0.5 for a half day', () => {
    const marks = buildMarks(marker, '2027-12-24').map((mark) => ({ ...mark, isHalfDay: true }));

    expect(computeUsage({ marks }).remaining).toBe(29.5);
  });

  it('ignores the marks of other years', () => {
    expect(computeUsage({ marks: buildMarks(marker, '2027-12-27', '2028-01-07') }).planned).toBe(5);
  });
});
