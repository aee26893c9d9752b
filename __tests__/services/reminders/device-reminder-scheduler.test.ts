import * as Notifications from 'expo-notifications';

import { createI18n } from '@/config/i18n';
import { createDeviceReminderScheduler } from '@/services/reminders/device-reminder-scheduler';
import type { Birthday } from '@/types/birthdays';
import { getNextFiring } from '@/utils/birthdays/reminder-firing';
import { createReminderRequest } from '@/utils/birthdays/reminder-request';
import { createDateFormatter } from '@/utils/dates/date-formatter';

import { buildBirthday } from '../../support/builders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const locale = { t: createI18n('en-GB').t, dateFormatter: createDateFormatter('en-GB', null) };

function buildRequest(overrides: Partial<Birthday> = {}) {
  const birthday = buildBirthday({ id: 'mara', reminder: '0d', ...overrides });
  const firing = getNextFiring(birthday, new Date(2027, 0, 10));
  if (!firing) throw new Error(`reminder=${birthday.reminder} has no firing`);
  return createReminderRequest(firing, locale);
}

function buildNativeRequest(data: object | null) {
  return { identifier: 'birthday-mara', content: { data } } as Notifications.NotificationRequest;
}

function buildResponse(data: object | null) {
  return {
    notification: { request: buildNativeRequest(data) },
  } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each(['ios', 'android'] as const)('scheduling on %s', (platform) => {
  it.each([
    [1, 27, '0d', 0, 27],
    [12, 31, '0d', 11, 31],
    [1, 1, '1d', 11, 31],
    [1, 2, '7d', 11, 26],
    [2, 28, '0d', 1, 28],
    [3, 8, '7d', 2, 1],
  ] as const)(
    'passes month %i, day %i, %s as a yearly trigger with month %i and day %i',
    async (month, day, reminder, expectedMonth, expectedDay) => {
      await createDeviceReminderScheduler(platform).schedule(
        buildRequest({ month, day, reminder }),
      );

      expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
        type: 'yearly',
        channelId: 'birthdays',
        month: expectedMonth,
        day: expectedDay,
        hour: 9,
        minute: 0,
      });
    },
  );

  it.each([
    [2, 29, '0d', 28],
    [3, 3, '7d', 24],
  ] as const)(
    'passes month %i, day %i, %s as a date trigger on %i February',
    async (month, day, reminder, expectedDay) => {
      await createDeviceReminderScheduler(platform).schedule(
        buildRequest({ month, day, reminder }),
      );

      expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
        type: 'date',
        channelId: 'birthdays',
        date: new Date(2027, 1, expectedDay, 9).getTime(),
      });
    },
  );

  it('lists a scheduled request with its fingerprint', async () => {
    const scheduler = createDeviceReminderScheduler(platform);
    const request = buildRequest();
    await scheduler.schedule(request);
    const data = notifications.scheduleNotificationAsync.mock.lastCall?.[0].content.data ?? null;
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildNativeRequest(data)]);

    expect(await scheduler.listPending()).toEqual([
      { id: request.id, fingerprint: request.fingerprint, isAlarmConfirmed: true },
    ]);
  });
});

describe('createDeviceReminderScheduler', () => {
  it.each([
    ['ios', true],
    ['android', false],
  ] as const)(
    'on %s, reports a request of an earlier launch with isAlarmConfirmed=%s',
    async (platform, isAlarmConfirmed) => {
      notifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildNativeRequest(null)]);

      expect(await createDeviceReminderScheduler(platform).listPending()).toMatchObject([
        { isAlarmConfirmed },
      ]);
    },
  );

  it.each([
    ['ios', 60],
    ['android', 400],
  ] as const)('limits %s to %i pending requests', (platform, expectedCount) => {
    expect(createDeviceReminderScheduler(platform).maxPendingCount).toBe(expectedCount);
  });

  it('creates the channel that the triggers name', async () => {
    await createDeviceReminderScheduler('android').prepareChannel('Birthday reminders');

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('birthdays', {
      name: 'Birthday reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  it('reports and clears the tap that launched the app', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(
      buildResponse({ birthdayId: 'mara' }),
    );
    const listener = jest.fn();

    createDeviceReminderScheduler('ios').subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['mara']]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports only the later taps that name a birthday', () => {
    const listener = jest.fn();
    createDeviceReminderScheduler('ios').subscribeToTaps(listener);
    const [[emitResponse]] = notifications.addNotificationResponseReceivedListener.mock.calls;

    emitResponse(buildResponse(null));
    emitResponse(buildResponse({ birthdayId: 'mara' }));

    expect(listener.mock.calls).toEqual([['mara']]);
  });
});
