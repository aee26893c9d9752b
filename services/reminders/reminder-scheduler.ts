import type { PermissionState } from '@/types/permissions';
import type { PendingRequest, ReminderRequest } from '@/types/reminders';

export interface ReminderScheduler {
  /** How many requests may be pending at once. */
  readonly maxPendingCount: number;
  readonly getPermission: () => Promise<PermissionState>;
  readonly requestPermission: () => Promise<PermissionState>;
  /** Creates or renames the Android channel, which must exist before a request or a prompt. */
  readonly prepareChannel: (name: string) => Promise<void>;
  readonly listPending: () => Promise<PendingRequest[]>;
  /** Replaces a pending request with the same id. */
  readonly schedule: (request: ReminderRequest) => Promise<void>;
  readonly cancel: (id: string) => Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  readonly subscribeToTaps: (listener: (birthdayId: string) => void) => () => void;
}
