import type { ComponentType } from 'react';

import type { ExecuteSql } from '@/lib/database/sql-connection';
import type { DeviceLocale } from '@/types/settings';

import type { CalendarSource } from './calendar/calendar-source';
import type { Connectivity } from './connectivity';
import type { ContactSource } from './contacts/contact-source';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileExchange } from './files/file-exchange';
import type { Haptics } from './haptics';
import type { HolidaySource } from './holidays/holiday-source';
import type { Printer } from './printing/printer';
import type { ReminderScheduler } from './reminders/reminder-scheduler';
import type { ScreenReader } from './screen-reader';
import type { SystemUi } from './system-ui';

/** Every dependency outside the app. The entry point builds these and hands them to `App`. */
export interface Services {
  readonly connectToDatabase: () => Promise<ExecuteSql>;
  readonly getCurrentTime: () => Date;
  readonly createId: () => string;
  readonly getDeviceLocale: () => DeviceLocale;
  readonly calendarSource: CalendarSource;
  readonly holidaySource: HolidaySource;
  readonly reminderScheduler: ReminderScheduler;
  readonly contactSource: ContactSource;
  readonly fileExchange: FileExchange;
  readonly printer: Printer;
  readonly connectivity: Connectivity;
  readonly haptics: Haptics;
  readonly screenReader: ScreenReader;
  readonly systemUi: SystemUi;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
}
