import { listBirthdays, updateNotificationIds } from '@/lib/database/birthday-repository';
import type { Database } from '@/lib/database/database';
import { planReminders } from '@/utils/birthdays/reminder-plan';
import type { ReminderLocale } from '@/utils/birthdays/reminder-request';

import type { ReminderScheduler } from './reminder-scheduler';

interface ReconciliationContext {
  readonly database: Database;
  readonly scheduler: ReminderScheduler;
  readonly getCurrentTime: () => Date;
  readonly locale: ReminderLocale;
}

/**
 * Makes the pending requests match the birthdays. The system's list decides what is pending,
 * because a stored `notificationId` is stale after an OS restore. A failed request does not stop
 * the others; the returned promise rejects at the end. Calls must not overlap.
 */
export async function reconcileBirthdayReminders(context: ReconciliationContext): Promise<void> {
  const { database, scheduler, getCurrentTime, locale } = context;
  const [birthdays, pendingReminders, permission] = await Promise.all([
    listBirthdays(database),
    scheduler.listPending(),
    scheduler.getPermission(),
  ]);
  const { idsToCancel, requestsToKeep, requestsToSchedule } = planReminders({
    birthdays,
    pendingReminders,
    now: getCurrentTime(),
    maxPendingCount: scheduler.maxPendingCount,
    locale,
  });

  const errors: unknown[] = [];
  const notificationIds = new Map(requestsToKeep.map(({ birthdayId, id }) => [birthdayId, id]));

  for (const id of idsToCancel) {
    await scheduler.cancel(id).catch((error: unknown) => errors.push(error));
  }
  if (permission.granted && requestsToSchedule.length > 0) {
    await scheduler.prepareChannel(locale.t('birthdays.notification.channel'));
    for (const request of requestsToSchedule) {
      try {
        await scheduler.schedule(request);
        notificationIds.set(request.birthdayId, request.id);
      } catch (error) {
        errors.push(error);
      }
    }
  }

  await updateNotificationIds(
    database,
    birthdays.flatMap(({ id, notificationId: storedId }) => {
      const notificationId = notificationIds.get(id) ?? null;
      return notificationId === storedId ? [] : { id, notificationId };
    }),
  );
  if (errors.length > 0) {
    throw new Error(`${errors.length} scheduler calls failed`, { cause: errors[0] });
  }
}
