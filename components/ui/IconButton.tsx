import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/types/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'plain' | 'tonal';
  readonly color?: ColorToken;
  readonly disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const isTonal = variant === 'tonal';
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <View style={[styles.circle, isTonal && { backgroundColor: colors.accentContainer }]}>
        <Icon name={icon} size={isTonal ? 21 : 24} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
