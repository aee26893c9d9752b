export type ReminderScheduler = object;
