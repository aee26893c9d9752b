import { create } from 'zustand';

interface ReminderState {
  /** The outcome of the latest reconciliation. */
  readonly hasSyncFailed: boolean;
  /** Each increment starts a reconciliation. */
  readonly retryCount: number;
}

export const useReminderStore = create<ReminderState>(() => ({
  hasSyncFailed: false,
  retryCount: 0,
}));

export function setReminderSyncFailed(hasSyncFailed: boolean): void {
  useReminderStore.setState({ hasSyncFailed });
}

export function retryReminderSync(): void {
  useReminderStore.setState(({ retryCount }) => ({ retryCount: retryCount + 1 }));
}
