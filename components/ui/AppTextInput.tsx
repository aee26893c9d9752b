import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface AppTextInputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
}

export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
