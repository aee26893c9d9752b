import { createBirthdayFormSchema, type BirthdayFormValues } from '@/utils/birthdays/birthday-form';
import { birthdayRecordSchema } from '@/utils/birthdays/birthday-schema';

import { buildBirthday } from '../../support/builders';

function parseForm(overrides: Partial<BirthdayFormValues>) {
  const values = { name: 'Mara', month: 5, day: '12', birthYear: '', reminder: 'none' };
  return createBirthdayFormSchema('2027-01-10').safeParse({ ...values, ...overrides });
}

describe('the birthday form schema', () => {
  it('trims the name and converts the day and the year', () => {
    expect(parseForm({ name: ' Mara ', day: '07', birthYear: '1992' }).data).toEqual({
      name: 'Mara',
      month: 5,
      day: 7,
      birthYear: 1992,
      reminder: 'none',
    });
  });

  it.each([
    { month: 2, day: '29' },
    { month: 2, day: '29', birthYear: '1990' },
    { month: 1, day: '10', birthYear: '2027' },
    { birthYear: '1900' },
    { name: 'x'.repeat(80) },
  ])('accepts %j', (overrides) => {
    expect(parseForm(overrides).success).toBe(true);
  });

  it.each([
    [{ name: '  ' }, 'name', 'nameRequired'],
    [{ name: 'x'.repeat(81) }, 'name', 'nameTooLong'],
    [{ day: '' }, 'day', 'invalidDay'],
    [{ day: '0' }, 'day', 'invalidDay'],
    [{ day: '32' }, 'day', 'invalidDay'],
    [{ day: '1e1' }, 'day', 'invalidDay'],
    [{ month: 4, day: '31' }, 'day', 'dayNotInMonth'],
    [{ month: 2, day: '30' }, 'day', 'dayNotInMonth'],
    [{ birthYear: '92' }, 'birthYear', 'invalidYear'],
    [{ birthYear: '1899' }, 'birthYear', 'invalidYear'],
    [{ month: 1, day: '11', birthYear: '2027' }, 'birthYear', 'futureDate'],
  ])('rejects %j at %s with %s', (overrides, field, errorKey) => {
    expect(parseForm(overrides).error?.issues[0]).toMatchObject({
      path: [field],
      message: `birthdays.errors.${errorKey}`,
    });
  });
});

describe('birthdayRecordSchema', () => {
  it('drops notificationId', () => {
    const record = birthdayRecordSchema.parse(buildBirthday({ notificationId: 'stale' }));

    expect(record).not.toHaveProperty('notificationId');
  });

  it.each([{ month: 13 }, { month: 6, day: 31 }, { reminder: '2d' }])('rejects %j', (overrides) => {
    expect(birthdayRecordSchema.safeParse({ ...buildBirthday(), ...overrides }).success).toBe(
      false,
    );
  });
});
