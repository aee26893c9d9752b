import type { ParseKeys } from 'i18next';
import { create } from 'zustand';

export type SnackbarMessage =
  | { readonly kind: 'info'; readonly text: string; readonly onUndo?: () => void }
  | { readonly kind: 'error'; readonly messageKey: ParseKeys };

interface SnackbarState {
  readonly message: SnackbarMessage | null;
  /** The mounted, focused `Snackbar` components. The last one displays `message`. */
  readonly hostIds: readonly string[];
}

export const useSnackbarStore = create<SnackbarState>(() => ({ message: null, hostIds: [] }));

export function showSnackbar(text: string, onUndo?: () => void): void {
  useSnackbarStore.setState({ message: { kind: 'info', text, onUndo } });
}

export function showErrorSnackbar(messageKey: ParseKeys): void {
  useSnackbarStore.setState({ message: { kind: 'error', messageKey } });
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}

/** Returns the function that unregisters `hostId`. */
export function registerSnackbarHost(hostId: string): () => void {
  useSnackbarStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useSnackbarStore.setState(({ hostIds }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
    }));
}
