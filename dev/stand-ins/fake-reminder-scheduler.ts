import type { ReminderScheduler } from '@/services/reminders/reminder-scheduler';

import type { StandInOptions } from '../scenarios';

export function createFakeReminderScheduler(_options: StandInOptions): ReminderScheduler {
  return {};
}
