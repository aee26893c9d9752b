import { createI18n } from '@/config/i18n';
import {
  getNearestOccurrence,
  getNextOccurrence,
  listBirthdayOccurrences,
  listUpcomingOccurrences,
} from '@/utils/birthdays/birthday-occurrences';
import { describeBirthday } from '@/utils/birthdays/describe-birthday';
import { describeCountdown } from '@/utils/birthdays/describe-countdown';
import { createRange, getYearRange } from '@/utils/dates/date-range';

import { buildBirthday } from '../../support/builders';

const { t } = createI18n('en-GB');
const leapDayBirthday = buildBirthday({ month: 2, day: 29, birthYear: 1996 });

describe('listBirthdayOccurrences', () => {
  it.each([
    [2027, '2027-02-28', 31],
    [2028, '2028-02-29', 32],
    [2100, '2100-02-28', 104],
  ])('shows 29 February 1996 in %i on %s with age %i', (year, date, age) => {
    expect(listBirthdayOccurrences([leapDayBirthday], getYearRange(year))).toMatchObject([
      { date, age },
    ]);
  });

  it.each([
    ['2027-02-28', 1],
    ['2027-03-01', 0],
    ['2028-02-28', 0],
    ['2028-02-29', 1],
  ])('finds a leap-day birthday on the single day %s %i times', (date, count) => {
    expect(listBirthdayOccurrences([leapDayBirthday], createRange(date))).toHaveLength(count);
  });

  it('lists nothing before the birth year', () => {
    expect(listBirthdayOccurrences([leapDayBirthday], getYearRange(1995))).toEqual([]);
  });

  it('lists a range across New Year in date order, with both ends included', () => {
    const birthdays = [
      [1, 3],
      [1, 4],
      [12, 27],
      [12, 28],
    ].map(([month, day]) => buildBirthday({ month, day }));

    const occurrences = listBirthdayOccurrences(birthdays, createRange('2026-12-28', '2027-01-03'));

    expect(occurrences.map(({ date }) => date)).toEqual(['2026-12-28', '2027-01-03']);
  });
});

describe('listUpcomingOccurrences', () => {
  it('puts today first and yesterday last', () => {
    const birthdays = [9, 10, 11].map((day) => buildBirthday({ month: 1, day, birthYear: 2000 }));

    expect(listUpcomingOccurrences(birthdays, '2027-01-10')).toMatchObject([
      { date: '2027-01-10', age: 27 },
      { date: '2027-01-11', age: 27 },
      { date: '2028-01-09', age: 28 },
    ]);
  });
});

describe('getNearestOccurrence', () => {
  it.each([
    [12, 31, '2027-01-02', '2026-12-31'],
    [1, 2, '2027-12-26', '2028-01-02'],
  ])('resolves month %i, day %i on %s to %s', (month, day, today, expectedDate) => {
    expect(getNearestOccurrence(buildBirthday({ month, day }), today).date).toBe(expectedDate);
  });
});

describe('describeBirthday', () => {
  it.each([
    [35, 'Mara turns 35'],
    [0, 'Mara is born'],
    [null, 'Mara’s birthday'],
  ])('describes age %s as "%s"', (age, expectedText) => {
    const occurrence = { birthday: buildBirthday(), date: '2027-05-12', age };

    expect(describeBirthday(occurrence, t)).toBe(expectedText);
  });

  it.each(['<b>Tom & Jo</b>', '$t(common.save)', '{{count, number}}'])(
    'keeps the name %s as text',
    (name) => {
      const occurrence = { birthday: buildBirthday({ name }), date: '2027-05-12', age: 35 };

      expect(describeBirthday(occurrence, t)).toBe(`${name} turns 35`);
    },
  );
});

describe('describeCountdown', () => {
  it.each([
    [1, 10, 2000, 'Turns 27 · today'],
    [1, 11, null, 'Tomorrow'],
    [3, 9, 2000, 'Turns 27 · in 58 days'],
    [3, 10, null, 'In 2 months'],
    [1, 9, null, 'In 11 months'],
  ])('describes month %i, day %i, year %s as "%s"', (month, day, birthYear, expectedText) => {
    const occurrence = getNextOccurrence(buildBirthday({ month, day, birthYear }), '2027-01-10');

    expect(describeCountdown(occurrence, '2027-01-10', t)).toBe(expectedText);
  });
});
