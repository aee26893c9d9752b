import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { countCharacters } from '@/utils/locale/count-characters';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoCapitalize' | 'inputMode'
> {
  readonly control: Control<Input, unknown, Output>;
  readonly name: FieldPath<Input>;
  readonly label: string;
  /** Draws `label` at the left of a short value. Otherwise the `Section` title shows it. */
  readonly hasInlineLabel?: boolean;
  /** Shown as a counter and available to the error message as `{{max}}`; typing is not cut off. */
  readonly lengthLimit?: number;
}

/** A row of a `Section`. The schema's error messages are translation keys. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hasInlineLabel = false,
  lengthLimit,
  ...inputProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const length = countCharacters(value);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {hasInlineLabel && (
          <AppText aria-hidden variant="row" style={styles.label}>
            {label}
          </AppText>
        )}
        <View style={hasInlineLabel ? styles.inlineField : styles.wideField}>
          {hasInlineLabel && (
            <View style={[styles.inlineFrame, { backgroundColor: colors.control }]} />
          )}
          <AppTextInput
            {...inputProps}
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            enterKeyHint="done"
            selectTextOnFocus={hasInlineLabel}
            style={hasInlineLabel && styles.inlineInput}
          />
        </View>
        {lengthLimit !== undefined && (
          <AppText variant="secondary" color={length > lengthLimit ? 'danger' : 'secondaryText'}>
            {length}/{lengthLimit}
          </AppText>
        )}
      </View>
      {error && (
        <AppText role="alert" variant="secondary" color="danger" style={styles.error}>
          {t(error.message as ParseKeys, { max: lengthLimit })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 14 },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1, paddingVertical: SPACING.sm },
  wideField: { flex: 1, flexDirection: 'row' },
  inlineField: { width: 100, flexDirection: 'row' },
  inlineFrame: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    width: '100%',
    borderRadius: RADII.control,
  },
  inlineInput: { zIndex: 1, textAlign: 'center' },
  error: { paddingBottom: SPACING.md },
});
