import type { BirthdayReminder } from '@/types/birthdays';

export const MAX_BIRTHDAY_NAME_LENGTH = 80;

export const BIRTHDAY_REMINDERS = ['none', '0d', '1d', '7d'] as const satisfies BirthdayReminder[];

/** Any year that has 29 February, for a date whose year is unknown. */
export const SAMPLE_LEAP_YEAR = 2000;

/** Local time. */
export const REMINDER_HOUR = 9;
