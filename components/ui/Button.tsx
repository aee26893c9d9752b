import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/types/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentContainer', foreground: 'accent' },
  neutral: { background: 'control', foreground: 'text' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconName;
  readonly isBusy?: boolean;
  readonly disabled?: boolean;
  /** For a screen reader, where several buttons share `label`. */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      onPress={onPress}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="row" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
