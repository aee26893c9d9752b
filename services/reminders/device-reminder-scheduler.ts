import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderRequest } from '@/types/reminders';

import { toPermissionState } from '../permission-state';
import type { ReminderScheduler } from './reminder-scheduler';

const CHANNEL_ID = 'birthdays';
// iOS keeps the 64 requests scheduled last, and Android throws past 500 alarms.
const MAX_PENDING_COUNT_IOS = 60;
const MAX_PENDING_COUNT_ANDROID = 400;

function toTriggerInput({ trigger, firingTime }: ReminderRequest): NotificationTriggerInput {
  if (trigger.kind === 'date') {
    return { type: SchedulableTriggerInputTypes.DATE, channelId: CHANNEL_ID, date: firingTime };
  }
  return {
    type: SchedulableTriggerInputTypes.YEARLY,
    channelId: CHANNEL_ID,
    // expo-notifications counts months from 0.
    month: trigger.month - 1,
    day: trigger.day,
    hour: trigger.hour,
    minute: 0,
  };
}

function readDataField({ content }: NotificationRequest, name: string): string | null {
  const value = content.data?.[name];
  return typeof value === 'string' ? value : null;
}

function subscribeToTaps(listener: (birthdayId: string) => void): () => void {
  function handleResponse({ notification }: NotificationResponse): void {
    // The stored response would otherwise be reported to the next subscriber too.
    clearLastNotificationResponse();
    const birthdayId = readDataField(notification.request, 'birthdayId');
    if (birthdayId !== null) listener(birthdayId);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceReminderScheduler(platform = Platform.OS): ReminderScheduler {
  const isAndroid = platform === 'android';
  // On Android a force stop or an OS restore drops the alarms but keeps the stored requests.
  const idsScheduledSinceLaunch = new Set<string>();

  // Without a handler, a notification that fires in the foreground is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    maxPendingCount: isAndroid ? MAX_PENDING_COUNT_ANDROID : MAX_PENDING_COUNT_IOS,
    getPermission: async () => toPermissionState(await getPermissionsAsync()),
    requestPermission: async () =>
      toPermissionState(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    async prepareChannel(name) {
      if (!isAndroid) return;
      await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
    },
    async listPending() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map((request) => ({
        id: request.identifier,
        fingerprint: readDataField(request, 'fingerprint'),
        isAlarmConfirmed: !isAndroid || idsScheduledSinceLaunch.has(request.identifier),
      }));
    },
    async schedule(request) {
      const { id, birthdayId, title, body, fingerprint } = request;
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { birthdayId, fingerprint } },
        trigger: toTriggerInput(request),
      });
      idsScheduledSinceLaunch.add(id);
    },
    cancel: (id) => cancelScheduledNotificationAsync(id),
    subscribeToTaps,
  };
}
