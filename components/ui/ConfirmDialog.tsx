import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useDialogExit } from '@/hooks/use-dialog-exit';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog, dialogStyles } from './Dialog';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Asks before an action that loses data. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { exitProps, runAfterExit } = useDialogExit();
  return (
    <Dialog
      {...exitProps}
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button
            variant="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            style={dialogStyles.action}
          />
          <Button
            variant="danger"
            label={confirmLabel}
            onPress={() => runAfterExit(onConfirm)}
            style={dialogStyles.action}
          />
        </>
      }
    >
      <ScrollView style={dialogStyles.text}>
        <AppText color="secondaryText">{message}</AppText>
      </ScrollView>
    </Dialog>
  );
}
