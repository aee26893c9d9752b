import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, type FONTS } from '@/constants/theme';
import type { ColorToken } from '@/types/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly weight?: keyof typeof FONTS;
  readonly color?: ColorToken;
  readonly disabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  weight = 'semibold',
  color = 'accent',
  disabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.button}>
      <AppText weight={weight} color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
