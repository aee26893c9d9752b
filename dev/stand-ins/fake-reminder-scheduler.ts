import type { ReminderScheduler } from '@/services/reminders/reminder-scheduler';
import type { PermissionState } from '@/types/permissions';
import type { ReminderRequest } from '@/types/reminders';

import { isFreshInstall, type StandInOptions } from '../scenarios';

const PERMISSION_KEY = 'notificationPermission';
const PENDING_KEY = 'pendingReminders';
/** Holds the id of a birthday whose notification launches the app. */
const LAUNCH_TAP_KEY = 'tappedBirthdayId';

interface FakeReminderScheduler extends ReminderScheduler {
  readonly tapNotification: (birthdayId: string) => void;
}

/** Has the limit of iOS. `permission-denied` refuses the prompt, and `service-errors` each request. */
export function createFakeReminderScheduler({
  scenario,
  memory,
}: StandInOptions): FakeReminderScheduler {
  const tapListeners = new Set<(birthdayId: string) => void>();

  function readPermission(): PermissionState {
    return (
      memory.read<PermissionState>(PERMISSION_KEY) ?? {
        granted: !isFreshInstall(scenario),
        canAskAgain: true,
      }
    );
  }

  function readPending(): ReminderRequest[] {
    return memory.read<ReminderRequest[]>(PENDING_KEY) ?? [];
  }

  return {
    maxPendingCount: 60,
    getPermission: async () => readPermission(),
    async requestPermission() {
      const { granted, canAskAgain } = readPermission();
      if (!granted && canAskAgain) {
        const isGranted = scenario !== 'permission-denied';
        memory.write(PERMISSION_KEY, { granted: isGranted, canAskAgain: isGranted });
      }
      return readPermission();
    },
    prepareChannel: async () => undefined,
    listPending: async () =>
      readPending().map(({ id, fingerprint }) => ({ id, fingerprint, isAlarmConfirmed: true })),
    async schedule(request) {
      if (scenario === 'service-errors') throw new Error(`Scheduling id=${request.id} failed`);
      memory.write(PENDING_KEY, [...readPending().filter(({ id }) => id !== request.id), request]);
    },
    async cancel(cancelledId) {
      memory.write(
        PENDING_KEY,
        readPending().filter(({ id }) => id !== cancelledId),
      );
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const launchBirthdayId = memory.read<string | null>(LAUNCH_TAP_KEY);
      if (launchBirthdayId) {
        memory.write(LAUNCH_TAP_KEY, null);
        listener(launchBirthdayId);
      }
      return () => void tapListeners.delete(listener);
    },
    tapNotification: (birthdayId) => tapListeners.forEach((listener) => listener(birthdayId)),
  };
}
