import type { Birthday } from '@/types/birthdays';
import type { PendingRequest, ReminderRequest } from '@/types/reminders';

import { getNextFiring, type ReminderFiring } from './reminder-firing';
import { createReminderRequest, type ReminderLocale } from './reminder-request';

/** Android delivers an inexact alarm up to an hour after its time. */
const MAX_DELIVERY_DELAY_MILLISECONDS = 3_600_000;

interface ReminderPlanInput {
  readonly birthdays: readonly Birthday[];
  readonly pendingReminders: readonly PendingRequest[];
  readonly now: Date;
  readonly maxPendingCount: number;
  readonly locale: ReminderLocale;
}

interface ReminderPlan {
  readonly idsToCancel: readonly string[];
  readonly requestsToKeep: readonly ReminderRequest[];
  /** Soonest first. */
  readonly requestsToSchedule: readonly ReminderRequest[];
}

/** The changes that make the soonest `maxPendingCount` reminders, and no others, pending. */
export function planReminders(input: ReminderPlanInput): ReminderPlan {
  const { birthdays, pendingReminders, now, maxPendingCount, locale } = input;
  const pendingById = new Map(pendingReminders.map((pending) => [pending.id, pending]));
  const deliveryWindowStart = new Date(now.getTime() - MAX_DELIVERY_DELAY_MILLISECONDS);

  function isPending({ id, fingerprint }: ReminderRequest): boolean {
    return pendingById.get(id)?.fingerprint === fingerprint;
  }

  // A request that just became due may be undelivered, and replacing it would skip this year.
  function getExpectedFiring(birthday: Birthday): ReminderFiring | null {
    const firing = getNextFiring(birthday, deliveryWindowStart);
    if (!firing || firing.time > now.getTime()) return firing;
    return isPending(createReminderRequest(firing, locale)) ? firing : getNextFiring(birthday, now);
  }

  function canKeep(request: ReminderRequest): boolean {
    const isDue = request.firingTime <= now.getTime();
    return isPending(request) && (isDue || pendingById.get(request.id)?.isAlarmConfirmed === true);
  }

  const expectedRequests = birthdays
    .flatMap((birthday) => getExpectedFiring(birthday) ?? [])
    .sort((first, second) => first.time - second.time)
    .slice(0, maxPendingCount)
    .map((firing) => createReminderRequest(firing, locale));
  const matchingIds = new Set(expectedRequests.filter(isPending).map(({ id }) => id));

  return {
    idsToCancel: pendingReminders.map(({ id }) => id).filter((id) => !matchingIds.has(id)),
    requestsToKeep: expectedRequests.filter(canKeep),
    requestsToSchedule: expectedRequests.filter((request) => !canKeep(request)),
  };
}
