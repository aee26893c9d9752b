import { useEffect } from 'react';

import { dismissSnackbar, useSnackbarStore } from '@/stores/snackbar-store';

import { useIsScreenReaderEnabled } from './use-screen-reader';

const DISPLAY_MILLISECONDS = 5000;

/** An error stays until it is dismissed, and so does any message under a screen reader. */
export function useIsSnackbarPersistent(): boolean {
  const isError = useSnackbarStore((state) => state.message?.kind === 'error');
  return useIsScreenReaderEnabled() || isError;
}

/** Mounted once, so that a change of screen does not restart the timer. */
export function useSnackbarTimeout(): void {
  const message = useSnackbarStore((state) => state.message);
  const isPersistent = useIsSnackbarPersistent();
  useEffect(() => {
    if (!message || isPersistent) return;
    const timer = setTimeout(dismissSnackbar, DISPLAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [message, isPersistent]);
}
