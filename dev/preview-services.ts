import type { ExecuteSql } from '@/lib/database/sql-connection';
import { createHolidaySource } from '@/services/holidays/create-holiday-source';
import type { Services } from '@/services/services';
import { connectToSqlite } from '@/services/sqlite';
import { getLocalDate } from '@/utils/dates/iso-date';
import { randomUUID } from 'expo-crypto';

import { seedDatabase } from './data/seed-database';
import { parseScenario, type StandInOptions } from './scenarios';
import { BrowserDateTimePicker } from './stand-ins/BrowserDateTimePicker';
import {
  createBrowserClock,
  createBrowserConnectivity,
  createBrowserMemory,
  createBrowserSystemUi,
  getBrowserLocale,
} from './stand-ins/browser-device';
import { createBrowserFileExchange } from './stand-ins/browser-file-exchange';
import { createBrowserPrinter } from './stand-ins/browser-printer';
import { createFakeCalendarSource } from './stand-ins/fake-calendar-source';
import { createFakeContactSource } from './stand-ins/fake-contact-source';
import { createFakeScreenReader, SILENT_HAPTICS } from './stand-ins/fake-feedback';
import { createFakeHolidaySource } from './stand-ins/fake-holiday-source';
import { createFakeReminderScheduler } from './stand-ins/fake-reminder-scheduler';

const DEV_SERVER_PORT = '8000';

async function connectWithFault(fault: string): Promise<ExecuteSql> {
  if (fault !== 'newer') throw new Error(`The database cannot be opened with database=${fault}`);
  const executeSql = await connectToSqlite(':memory:');
  await executeSql('PRAGMA user_version = 999');
  return executeSql;
}

export function createPreviewServices(query: URLSearchParams): Services {
  const scenario = parseScenario(query.get('scenario') ?? 'demo');
  const getCurrentTime = createBrowserClock(query.get('today'));
  const options: StandInOptions = {
    scenario,
    getCurrentTime,
    memory: createBrowserMemory(scenario),
  };
  const apiUrl = `http://${window.location.hostname}:${query.get('apiPort') ?? DEV_SERVER_PORT}`;

  return {
    connectToDatabase: async () => {
      const databaseFault = query.get('database');
      if (databaseFault) return connectWithFault(databaseFault);
      const executeSql = await connectToSqlite(`${scenario}.db`);
      await seedDatabase(executeSql, scenario, getLocalDate(getCurrentTime()));
      return executeSql;
    },
    getCurrentTime,
    createId: randomUUID,
    getDeviceLocale: getBrowserLocale,
    calendarSource: createFakeCalendarSource(options),
    holidaySource:
      scenario === 'service-errors'
        ? createFakeHolidaySource(options)
        : createHolidaySource(apiUrl),
    reminderScheduler: createFakeReminderScheduler(options),
    contactSource: createFakeContactSource(options),
    fileExchange: createBrowserFileExchange(),
    printer: createBrowserPrinter(),
    connectivity: createBrowserConnectivity(),
    haptics: SILENT_HAPTICS,
    screenReader: createFakeScreenReader(query.has('screenReader')),
    systemUi: createBrowserSystemUi(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
