import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { dialogStyles } from './Dialog';

interface DialogActionsProps {
  readonly onCancel: () => void;
  readonly onDone: () => void;
}

export function DialogActions({ onCancel, onDone }: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant="neutral"
        label={t('common.cancel')}
        onPress={onCancel}
        style={dialogStyles.action}
      />
      <Button label={t('common.done')} onPress={onDone} style={dialogStyles.action} />
    </>
  );
}
