import { createI18n } from '@/config/i18n';
import type { Scenario } from '@/dev/scenarios';
import { createFakeReminderScheduler } from '@/dev/stand-ins/fake-reminder-scheduler';
import {
  deleteBirthday,
  insertBirthdays,
  listBirthdays,
  updateBirthday,
} from '@/lib/database/birthday-repository';
import { reconcileBirthdayReminders } from '@/services/reminders/reconcile-birthday-reminders';
import type { Birthday } from '@/types/birthdays';
import type { ReminderRequest } from '@/types/reminders';
import { createDateFormatter } from '@/utils/dates/date-formatter';
import { addDays, parseIsoDate, toLocalTime } from '@/utils/dates/iso-date';

import { buildBirthday } from '../../support/builders';
import { createTestDatabase } from '../../support/test-database';
import { createStandInOptions } from '../../support/test-services';

const mara = buildBirthday({ id: 'mara', reminder: '1d' });
const lea = buildBirthday({
  id: 'lea',
  name: 'Lea',
  month: 2,
  day: 29,
  birthYear: 1996,
  reminder: '0d',
});

function buildConsecutiveBirthdays(count: number): Birthday[] {
  return Array.from({ length: count }, (_, index) => {
    const { month, day } = parseIsoDate(addDays('2027-01-11', index));
    return buildBirthday({ id: String(index), month, day, reminder: '0d' });
  });
}

async function setUpReconciliation(birthdays: Birthday[], scenario: Scenario = 'demo') {
  const { database } = await createTestDatabase();
  await insertBirthdays(database, birthdays);
  const options = createStandInOptions(scenario);
  const scheduler = createFakeReminderScheduler(options);
  const runReconciliation = (now = toLocalTime('2027-01-10', 12), localeTag = 'en-GB') =>
    reconcileBirthdayReminders({
      database,
      scheduler,
      getCurrentTime: () => now,
      locale: { t: createI18n(localeTag).t, dateFormatter: createDateFormatter(localeTag, null) },
    });
  const readPending = () => options.memory.read<ReminderRequest[]>('pendingReminders') ?? [];
  const readNotificationIds = async () =>
    (await listBirthdays(database)).map(({ notificationId }) => notificationId);
  return { ...options, database, scheduler, runReconciliation, readPending, readNotificationIds };
}

describe('reconcileBirthdayReminders', () => {
  it('stores a notificationId for the birthdays with a reminder', async () => {
    const fixture = await setUpReconciliation([mara, buildBirthday({ month: 6 })]);

    await fixture.runReconciliation();

    expect(await fixture.readNotificationIds()).toEqual(['birthday-mara', null]);
  });

  it('names the age only in a notification that does not repeat', async () => {
    const fixture = await setUpReconciliation([mara, lea]);

    await fixture.runReconciliation();

    expect(fixture.readPending()).toMatchObject([
      { title: 'Lea turns 31', body: 'Today, 28 February' },
      { title: 'Mara’s birthday', body: 'Tomorrow, 12 May' },
    ]);
  });

  it.each([
    ['2027-01-10', 0],
    ['2027-01-15', 5],
  ])('keeps the soonest 60 of 80 reminders pending on %s', async (today, firstIndex) => {
    const fixture = await setUpReconciliation(buildConsecutiveBirthdays(80));
    await fixture.runReconciliation();

    await fixture.runReconciliation(toLocalTime(today, 12));

    expect(fixture.readPending().map(({ birthdayId }) => birthdayId)).toEqual(
      Array.from({ length: 60 }, (_, index) => String(firstIndex + index)),
    );
  });

  it('cancels the reminder of a deleted birthday', async () => {
    const fixture = await setUpReconciliation([mara]);
    await fixture.runReconciliation();
    await deleteBirthday(fixture.database, mara.id);

    await fixture.runReconciliation();

    expect(fixture.readPending()).toEqual([]);
  });

  it('replaces the reminder of an edited birthday', async () => {
    const fixture = await setUpReconciliation([mara]);
    await fixture.runReconciliation();
    await updateBirthday(fixture.database, mara.id, { ...mara, reminder: '7d' });

    await fixture.runReconciliation();

    expect(fixture.readPending()).toMatchObject([{ trigger: { month: 5, day: 5 } }]);
  });

  it('schedules a reminder whose stored notificationId is stale', async () => {
    const fixture = await setUpReconciliation([{ ...mara, notificationId: 'birthday-mara' }]);

    await fixture.runReconciliation();

    expect(fixture.readPending()).toHaveLength(1);
  });

  it('schedules a listed reminder again when its alarm is not confirmed', async () => {
    const fixture = await setUpReconciliation([mara]);
    await fixture.runReconciliation();
    const [pending] = await fixture.scheduler.listPending();
    jest
      .spyOn(fixture.scheduler, 'listPending')
      .mockResolvedValue([{ ...pending, isAlarmConfirmed: false }]);
    const schedule = jest.spyOn(fixture.scheduler, 'schedule');

    await fixture.runReconciliation();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('moves a reminder that was scheduled in another time zone to 09:00 local time', async () => {
    const fixture = await setUpReconciliation([lea]);
    await fixture.runReconciliation();
    const [request] = fixture.readPending();
    const firingTime = request.firingTime + 8 * 3_600_000;
    const fingerprint = request.fingerprint.replace(String(request.firingTime), String(firingTime));
    fixture.memory.write('pendingReminders', [{ ...request, firingTime, fingerprint }]);

    await fixture.runReconciliation();

    expect(fixture.readPending()).toMatchObject([
      { firingTime: toLocalTime('2027-02-28', 9).getTime() },
    ]);
  });

  it('rewrites the text for another locale', async () => {
    const fixture = await setUpReconciliation([mara]);
    await fixture.runReconciliation();

    await fixture.runReconciliation(undefined, 'en-US');

    expect(fixture.readPending()).toMatchObject([{ body: 'Tomorrow, May 12' }]);
  });

  it.each([
    [9, '2027-02-28'],
    [10, '2028-02-29'],
  ])('at %i:05 on its day, leaves a pending reminder due on %s', async (hour, expectedDate) => {
    const fixture = await setUpReconciliation([lea]);
    await fixture.runReconciliation();

    await fixture.runReconciliation(toLocalTime('2027-02-28', hour, 5));

    expect(fixture.readPending()).toMatchObject([
      { firingTime: toLocalTime(expectedDate, 9).getTime() },
    ]);
  });

  it('schedules a new reminder whose time has just passed for next year', async () => {
    const fixture = await setUpReconciliation([lea]);

    await fixture.runReconciliation(toLocalTime('2027-02-28', 9, 5));

    expect(fixture.readPending()).toMatchObject([
      { firingTime: toLocalTime('2028-02-29', 9).getTime() },
    ]);
  });

  it('schedules nothing without permission', async () => {
    const fixture = await setUpReconciliation([mara], 'first-launch');

    await fixture.runReconciliation();

    expect(fixture.readPending()).toEqual([]);
  });

  it('schedules the other reminders when one request fails, and then rejects', async () => {
    const fixture = await setUpReconciliation([lea, mara]);
    jest.spyOn(fixture.scheduler, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));

    await expect(fixture.runReconciliation()).rejects.toThrow('1 scheduler calls failed');

    expect(await fixture.readNotificationIds()).toEqual([null, 'birthday-mara']);
  });
});
