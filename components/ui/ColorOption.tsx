import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColorOptionProps {
  readonly color: string;
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  /** The diameter of the swatch. */
  readonly size?: number;
}

const RING_SPACE = 10;

export function ColorOption({
  color,
  label,
  isSelected,
  onPress,
  size = 40,
}: ColorOptionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.centered, styles.target]}
    >
      <View
        style={[
          styles.centered,
          { width: size + RING_SPACE, height: size + RING_SPACE },
          isSelected && { borderWidth: 2, borderColor: colors.accent },
        ]}
      >
        <View style={[styles.centered, { width: size, height: size, backgroundColor: color }]}>
          {isSelected && <Icon name="check" size={size * 0.55} color="onMarker" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
