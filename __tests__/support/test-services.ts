import { randomUUID } from 'node:crypto';

import type { Scenario, StandInOptions } from '@/dev/scenarios';
import { createFakeCalendarSource } from '@/dev/stand-ins/fake-calendar-source';
import { createFakeContactSource } from '@/dev/stand-ins/fake-contact-source';
import { createFakeScreenReader, SILENT_HAPTICS } from '@/dev/stand-ins/fake-feedback';
import { createFakeHolidaySource } from '@/dev/stand-ins/fake-holiday-source';
import { createFakeReminderScheduler } from '@/dev/stand-ins/fake-reminder-scheduler';
import type { ExecuteSql } from '@/lib/database/sql-connection';
import type { Services } from '@/services/services';
import { toLocalTime } from '@/utils/dates/iso-date';

import { TestDateTimePicker } from './TestDateTimePicker';
import { createFakeFileExchange, createFakePrinter } from './fake-output';

export function createStandInOptions(
  scenario: Scenario = 'demo',
  today = '2027-01-10',
): StandInOptions {
  const values = new Map();
  return {
    scenario,
    getCurrentTime: () => toLocalTime(today, 9, 41),
    memory: { read: (key) => values.get(key), write: (key, value) => void values.set(key, value) },
  };
}

export function createTestServices(executeSql: ExecuteSql, options: StandInOptions): Services {
  return {
    connectToDatabase: async () => executeSql,
    getCurrentTime: options.getCurrentTime,
    createId: randomUUID,
    getDeviceLocale: () => ({
      languageCodes: ['en'],
      regionCode: 'GB',
      weekStart: 1,
      uses24HourClock: true,
    }),
    calendarSource: createFakeCalendarSource(options),
    holidaySource: createFakeHolidaySource(options),
    reminderScheduler: createFakeReminderScheduler(options),
    contactSource: createFakeContactSource(options),
    fileExchange: createFakeFileExchange(),
    printer: createFakePrinter(),
    connectivity: { subscribe: () => () => undefined },
    haptics: SILENT_HAPTICS,
    screenReader: createFakeScreenReader(false),
    systemUi: {
      hideSplashScreen: jest.fn(),
      applyTheme: jest.fn(),
      openSettings: jest.fn(),
      interceptBackButton: jest.fn(() => () => undefined),
    },
    DateTimePicker: TestDateTimePicker,
  };
}
