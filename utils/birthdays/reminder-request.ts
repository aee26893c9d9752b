import type { TFunction } from 'i18next';

import type { ReminderRequest } from '@/types/reminders';

import { describeBirthday } from './describe-birthday';
import { getTrigger, type ReminderFiring } from './reminder-firing';
import type { DateFormatter } from '../dates/date-formatter';

export interface ReminderLocale {
  readonly t: TFunction;
  readonly dateFormatter: DateFormatter;
}

export function createReminderRequest(
  firing: ReminderFiring,
  { t, dateFormatter }: ReminderLocale,
): ReminderRequest {
  const { occurrence, reminder, time } = firing;
  const trigger = getTrigger(firing);
  // A yearly request repeats its text, so an age would be wrong from the second year on.
  const age = trigger.kind === 'yearly' ? null : occurrence.age;
  const title = describeBirthday({ ...occurrence, age }, t);
  const body = t(`birthdays.notification.body.${reminder}`, {
    date: dateFormatter.formatDate(occurrence.date, 'dayMonth'),
  });
  return {
    id: `birthday-${occurrence.birthday.id}`,
    birthdayId: occurrence.birthday.id,
    title,
    body,
    trigger,
    firingTime: time,
    // `time` changes with the time zone, which no Android alarm or iOS date trigger follows.
    fingerprint: JSON.stringify([trigger.kind, time, title, body]),
  };
}
