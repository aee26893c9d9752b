import type { ReminderScheduler } from './reminder-scheduler';

export function createDeviceReminderScheduler(): ReminderScheduler {
  return {};
}
