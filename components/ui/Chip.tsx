import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/types/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly color?: ColorToken;
  /** Makes the chip a checkbox. */
  readonly isChecked?: boolean;
  readonly accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  leading,
  trailing,
  color,
  isChecked,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isChecked
            ? { backgroundColor: colors.accentContainer, borderColor: colors.accent }
            : { backgroundColor: colors.control, borderColor: colors.control },
        ]}
      >
        {leading}
        <AppText
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 5,
  },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm - 1,
    paddingHorizontal: SPACING.md - 1,
    borderRadius: RADII.round,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
