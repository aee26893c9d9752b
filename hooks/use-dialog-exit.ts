import { useState } from 'react';
import { Platform, type ModalProps } from 'react-native';

export type DialogExitProps = Pick<ModalProps, 'visible' | 'onDismiss'>;

interface DialogExit {
  /** For the `Dialog`. */
  readonly exitProps: DialogExitProps;
  readonly runAfterExit: (action: () => void) => void;
}

/**
 * For a dialog action that opens or closes a modal screen. iOS drops a presentation that overlaps
 * the dialog's dismissal, so there the action waits for it. Android reports no dismissal.
 */
export function useDialogExit(): DialogExit {
  const [pending, setPending] = useState<{ readonly action: () => void } | null>(null);
  return {
    exitProps: {
      visible: pending === null,
      onDismiss: () => {
        setPending(null);
        pending?.action();
      },
    },
    runAfterExit: (action) => (Platform.OS === 'ios' ? setPending({ action }) : action()),
  };
}
