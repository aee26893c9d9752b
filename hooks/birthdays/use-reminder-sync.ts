import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reconcileBirthdayReminders } from '@/services/reminders/reconcile-birthday-reminders';
import { setReminderSyncFailed, useReminderStore } from '@/stores/reminder-store';
import { createTaskQueue } from '@/utils/collections/task-queue';

import { useBirthdays } from './use-birthdays';
import { useReminderPermission } from './use-reminder-permission';
import { useReminderTaps } from './use-reminder-taps';
import { useDatabase } from '../use-database';
import { useForegroundEffect } from '../use-foreground-effect';
import { useDateFormatter } from '../use-locale';
import { useServices } from '../use-services';

/** Keeps the pending reminders in step with the birthdays, and opens a tapped one. Mount once. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { reminderScheduler: scheduler, getCurrentTime } = useServices();
  const database = useDatabase();
  const dateFormatter = useDateFormatter();
  const birthdays = useBirthdays();
  const isGranted = useReminderPermission()?.granted;
  const retryCount = useReminderStore((state) => state.retryCount);
  const [enqueue] = useState(createTaskQueue);

  function enqueueReconciliation(): void {
    const context = { database, scheduler, getCurrentTime, locale: { t, dateFormatter } };
    enqueue(() => reconcileBirthdayReminders(context)).then(
      () => setReminderSyncFailed(false),
      () => setReminderSyncFailed(true),
    );
  }

  const handleChange = useEffectEvent(enqueueReconciliation);
  // Waiting for `birthdays` puts the first reconciliation behind the first screen's queries.
  useEffect(() => {
    if (birthdays) handleChange();
  }, [birthdays, isGranted, dateFormatter, retryCount]);
  useForegroundEffect(enqueueReconciliation);
  useReminderTaps();
}
