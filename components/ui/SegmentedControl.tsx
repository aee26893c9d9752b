import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { SingleChoiceProps } from './option';

/** `title` labels the group for a screen reader and is not drawn. */
export function SegmentedControl<Value>({
  title,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.selectedControl,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  };
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors.control }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADII.control,
  },
  target: { flexGrow: 1, height: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: 7 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.control - 2,
  },
});
