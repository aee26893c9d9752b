import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 25;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** Draws the state only: the row around it is the switch, which gives a full-width target. */
export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.switchTrack }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.switchThumb, boxShadow: `0 1px 2px ${colors.shadow}` },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: RADII.round },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round },
});
