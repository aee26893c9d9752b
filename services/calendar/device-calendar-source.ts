import {
  EntityTypes,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/utils/collections/task-queue';

import { toPermissionState } from '../permission-state';
import { toDeviceCalendars } from './calendar-mapping';
import type { CalendarSource } from './calendar-source';
import { getQueryBounds, toDeviceEvents, toNativeEventDetails } from './event-mapping';

function findSystemDefaultId(): string | null {
  try {
    return getDefaultCalendarSync().id;
  } catch {
    // It throws on Android, and on iOS when no calendar is the default.
    return null;
  }
}

export function createDeviceCalendarSource(): CalendarSource {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  // Android's module shares one date formatter, which is not thread-safe, between its calls.
  const enqueueOperation = createTaskQueue();

  return {
    getPermission: async () => toPermissionState(await getCalendarPermissions()),
    requestPermission: async () => toPermissionState(await requestCalendarPermissions()),
    listCalendars: async () =>
      toDeviceCalendars(await getCalendars(EntityTypes.EVENT), findSystemDefaultId()),
    listEvents: (calendarId, range, signal) =>
      enqueueOperation(async () => {
        if (signal?.aborted) throw new Error(`The query of calendarId=${calendarId} was aborted`);
        const calendar = await ExpoCalendar.get(calendarId);
        const events = await calendar.listEvents(...getQueryBounds(range));
        return toDeviceEvents(events, { calendarId, range, platform });
      }),
    createEvent: (draft) =>
      enqueueOperation(async () => {
        const calendar = await ExpoCalendar.get(draft.calendarId);
        await calendar.createEvent(toNativeEventDetails(draft, platform));
      }),
  };
}
