import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { SystemDateTimePicker } from '@/components/ui/SystemDateTimePicker';
import { createDeviceCalendarSource } from '@/services/calendar/device-calendar-source';
import { createDeviceConnectivity } from '@/services/connectivity';
import { createDeviceContactSource } from '@/services/contacts/device-contact-source';
import { getDeviceLocale } from '@/services/device-locale';
import { createDeviceFileExchange } from '@/services/files/device-file-exchange';
import { createDeviceHaptics } from '@/services/haptics';
import { createHolidaySource } from '@/services/holidays/create-holiday-source';
import { createDevicePrinter } from '@/services/printing/device-printer';
import { createDeviceReminderScheduler } from '@/services/reminders/device-reminder-scheduler';
import { createDeviceScreenReader } from '@/services/screen-reader';
import type { Services } from '@/services/services';
import { connectToSqlite } from '@/services/sqlite';
import { createDeviceSystemUi } from '@/services/system-ui';
import { installWebCrypto } from '@/services/web-crypto';

void preventAutoHideAsync();
installWebCrypto();

const services: Services = {
  connectToDatabase: () => connectToSqlite('yearmark.db'),
  getCurrentTime: () => new Date(),
  createId: randomUUID,
  getDeviceLocale,
  calendarSource: createDeviceCalendarSource(),
  holidaySource: createHolidaySource(process.env.EXPO_PUBLIC_API_URL),
  reminderScheduler: createDeviceReminderScheduler(),
  contactSource: createDeviceContactSource(),
  fileExchange: createDeviceFileExchange(),
  printer: createDevicePrinter(),
  connectivity: createDeviceConnectivity(),
  haptics: createDeviceHaptics(),
  screenReader: createDeviceScreenReader(),
  systemUi: createDeviceSystemUi(),
  DateTimePicker: SystemDateTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
