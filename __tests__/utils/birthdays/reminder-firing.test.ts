import { addDays, getDaysInMonth, setHours, subDays } from 'date-fns';
import { assert, date as arbitraryDate, property } from 'fast-check';

import type { Birthday } from '@/types/birthdays';
import { getNextFiring, getTrigger } from '@/utils/birthdays/reminder-firing';
import { toLocalTime } from '@/utils/dates/iso-date';

import { buildBirthday } from '../../support/builders';

const OFFSETS = [
  ['0d', 0],
  ['1d', 1],
  ['7d', 7],
] as const;
const LEAP_YEAR_DAYS = Array.from({ length: 366 }, (_, index) => {
  const date = addDays(new Date(2000, 0, 1), index);
  return { month: date.getMonth() + 1, day: date.getDate() };
});
const arbitraryNow = arbitraryDate({
  min: new Date('2020-01-01'),
  max: new Date('2102-01-01'),
  noInvalidDate: true,
});

function requireFiring(birthday: Birthday, now: Date) {
  const firing = getNextFiring(birthday, now);
  if (!firing) throw new Error(`reminder=${birthday.reminder} has no firing`);
  return firing;
}

/** The oracle: tries each year in turn with date-fns. */
function findExpectedTime(month: number, day: number, offsetDays: number, now: Date) {
  return [0, 1, 2]
    .map((yearCount) => new Date(now.getFullYear() + yearCount, month - 1, 1))
    .map((monthStart) => addDays(monthStart, Math.min(day, getDaysInMonth(monthStart)) - 1))
    .map((birthdayDate) => setHours(subDays(birthdayDate, offsetDays), 9).getTime())
    .find((time) => time > now.getTime());
}

describe('getNextFiring', () => {
  it.each([
    [1, 2, '2027-01-10', '2027-12-26'],
    [3, 3, '2027-01-10', '2027-02-24'],
    [3, 3, '2028-01-10', '2028-02-25'],
    [1, 12, '2027-01-10', '2028-01-05'],
  ])('fires 7 days before month %i, day %i, after %s, on %s', (month, day, today, expectedDate) => {
    const birthday = buildBirthday({ month, day, reminder: '7d' });

    expect(getNextFiring(birthday, toLocalTime(today))?.date).toBe(expectedDate);
  });

  it.each([
    [8, 59, '2027-05-12'],
    [9, 0, '2028-05-12'],
  ])('at %i:%i on the day itself, fires next on %s', (hour, minute, expectedDate) => {
    const now = toLocalTime('2027-05-12', hour, minute);

    expect(getNextFiring(buildBirthday({ reminder: '0d' }), now)?.date).toBe(expectedDate);
  });

  it('has no firing without a reminder', () => {
    expect(getNextFiring(buildBirthday(), toLocalTime('2027-01-10'))).toBeNull();
  });

  it.each(OFFSETS)(
    'fires %s before the next applicable birthday, for every day and any current time',
    (reminder, offsetDays) => {
      const birthdays = LEAP_YEAR_DAYS.map((date) => buildBirthday({ ...date, reminder }));
      assert(
        property(arbitraryNow, (now) => {
          expect(birthdays.map((birthday) => requireFiring(birthday, now).time)).toEqual(
            birthdays.map(({ month, day }) => findExpectedTime(month, day, offsetDays, now)),
          );
        }),
      );
    },
  );
});

describe('getTrigger', () => {
  const now = toLocalTime('2027-01-10');

  it.each([
    ['0d', ['2-29']],
    ['1d', ['2-29', '3-1']],
    ['7d', ['2-29', '3-1', '3-2', '3-3', '3-4', '3-5', '3-6', '3-7']],
  ] as const)('uses a date trigger for %s only on %j', (reminder, expectedDays) => {
    const days = LEAP_YEAR_DAYS.filter((date) => {
      const firing = requireFiring(buildBirthday({ ...date, reminder }), now);
      return getTrigger(firing).kind === 'date';
    });

    expect(days.map(({ month, day }) => `${month}-${day}`)).toEqual(expectedDays);
  });

  it('uses a date trigger for a birth year that is still ahead', () => {
    const firing = requireFiring(buildBirthday({ birthYear: 2030, reminder: '0d' }), now);

    expect(getTrigger(firing)).toEqual({ kind: 'date' });
  });
});
