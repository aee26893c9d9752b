import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { dismissSnackbar } from '@/stores/snackbar-store';

import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { DeleteRow, type DeleteAction } from './DeleteRow';
import { Screen, screenStyles } from './Screen';
import { ScrollContent } from './ScrollContent';
import { TextButton } from './TextButton';

interface FormScreenProps<Input extends FieldValues, Output> {
  readonly title: string;
  readonly form: UseFormReturn<Input, unknown, Output>;
  /** A mutation's `mutateAsync`. The screen closes when it resolves and stays when it rejects. */
  readonly onSubmit: (values: Output) => Promise<unknown>;
  readonly submitLabel?: string;
  readonly deleteAction?: DeleteAction;
  /** False when `children` fill the screen and avoid the keyboard themselves. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
}

/** A modal form with Cancel and Save, which asks before it discards changes. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  submitLabel,
  deleteAction,
  isScrollable = true,
  children,
}: FormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const leaveGuard = useLeaveGuard(isDirty);
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before `isSaving` renders.
  const hasStartedWrite = useRef(false);

  async function writeAndClose(write: () => Promise<unknown>): Promise<void> {
    if (hasStartedWrite.current) return;
    hasStartedWrite.current = true;
    setIsSaving(true);
    dismissSnackbar();
    try {
      await write();
      leaveGuard.leaveWithoutAsking();
    } catch {
      // The query client shows the failure in the snackbar, which the keyboard would cover.
      Keyboard.dismiss();
      hasStartedWrite.current = false;
      setIsSaving(false);
    }
  }

  function submitForm(): void {
    void form.handleSubmit((values) => writeAndClose(() => onSubmit(values)))();
  }

  return (
    <Screen>
      <View style={[screenStyles.column, styles.header]}>
        <TextButton label={t('common.cancel')} weight="regular" onPress={navigation.goBack} />
        <AppText
          role="heading"
          variant="row"
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <TextButton
          label={submitLabel ?? t('common.save')}
          weight="bold"
          disabled={isSaving}
          onPress={submitForm}
        />
      </View>
      {isScrollable ? (
        <ScrollContent>
          {children}
          {deleteAction && (
            <DeleteRow {...deleteAction} onDelete={() => writeAndClose(deleteAction.onDelete)} />
          )}
        </ScrollContent>
      ) : (
        children
      )}
      {leaveGuard.isConfirmationOpen && (
        <ConfirmDialog
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, textAlign: 'center' },
});
