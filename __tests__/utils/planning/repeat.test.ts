import {
  createRepeatSchema,
  getDefaultRepeatValues,
  listRepeatedDates,
} from '@/utils/planning/repeat';

const TWO_DAYS = { start: '2027-01-01', end: '2027-01-02' };

function parseForm(overrides: Record<string, string>) {
  const values = getDefaultRepeatValues(TWO_DAYS, 'early');
  return createRepeatSchema(TWO_DAYS).safeParse({ ...values, ...overrides });
}

function listErrors(overrides: Record<string, string>) {
  return parseForm(overrides).error?.issues.map(({ message }) => message);
}

describe('listRepeatedDates', () => {
  it('starts with the selection and cuts the last occurrence at the end date', () => {
    expect(listRepeatedDates(TWO_DAYS, { intervalDayCount: 11, endDate: '2027-01-23' })).toEqual([
      '2027-01-01',
      '2027-01-02',
      '2027-01-12',
      '2027-01-13',
      '2027-01-23',
    ]);
  });

  it('gives 200 distinct days for a year of 2 early, 2 late, 2 night and 5 off', () => {
    const dates = [
      TWO_DAYS,
      { start: '2027-01-03', end: '2027-01-04' },
      { start: '2027-01-05', end: '2027-01-06' },
    ].flatMap((range) => listRepeatedDates(range, { intervalDayCount: 11, endDate: '2027-12-31' }));

    expect(new Set(dates).size).toBe(200);
  });
});

describe('createRepeatSchema', () => {
  it('converts weeks to days', () => {
    expect(parseForm({ interval: '3', unit: 'weeks' }).data?.intervalDayCount).toBe(21);
  });

  it.each(['', '0', '-1', 'two', '4,5', '9'.repeat(400)])('refuses the interval "%s"', (text) => {
    expect(listErrors({ interval: text })?.[0]).toBe('planning.errors.interval');
  });

  it('refuses an interval shorter than the selection', () => {
    expect(listErrors({ interval: '1', unit: 'days' })).toEqual([
      'planning.errors.intervalTooShort',
    ]);
  });

  it.each(['2027-01-01', '2032-01-02'])('refuses the end date %s', (endDate) => {
    expect(listErrors({ endDate })).toEqual(['planning.errors.endDate']);
  });

  it('accepts an end date exactly five years on', () => {
    expect(parseForm({ endDate: '2032-01-01' }).success).toBe(true);
  });
});

describe('getDefaultRepeatValues', () => {
  it.each([
    ['2027-01-11', '2027-01-11', '1', '2027-12-31'],
    ['2027-01-11', '2027-01-17', '2', '2027-12-31'],
    ['2027-12-28', '2027-12-28', '1', '2028-12-31'],
    ['2100-12-28', '2100-12-28', '1', '2100-12-31'],
  ])('repeats %s to %s every %s weeks until %s', (start, end, interval, endDate) => {
    expect(getDefaultRepeatValues({ start, end }, 'early')).toMatchObject({ interval, endDate });
  });
});
