import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { ConfirmDialog } from './ConfirmDialog';
import { Touchable } from './Touchable';

export interface DeleteAction {
  readonly label: string;
  /** Omitted when the deletion offers Undo instead. */
  readonly confirmation?: { readonly title: string; readonly message: string };
  readonly onDelete: () => Promise<unknown>;
}

export function DeleteRow({ label, confirmation, onDelete }: DeleteAction): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function runDeletion(): void {
    setIsConfirming(false);
    void onDelete();
  }

  return (
    <Card>
      <Touchable
        onPress={confirmation ? () => setIsConfirming(true) : runDeletion}
        style={styles.row}
      >
        <AppText variant="row" color="danger">
          {label}
        </AppText>
      </Touchable>
      {isConfirming && confirmation && (
        <ConfirmDialog
          {...confirmation}
          confirmLabel={t('common.delete')}
          onConfirm={runDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
});
