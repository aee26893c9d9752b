import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Point } from '@/hooks/year/use-grid-gesture';
import { useSelectionStore } from '@/stores/selection-store';
import { countDays } from '@/utils/dates/date-range';

const FRAME_WIDTH = 240;
const HEIGHT_ABOVE_FINGER = 76;
const MIN_TOP = -56;

interface RangeBubbleProps {
  readonly year: number;
  readonly finger: SharedValue<Point>;
  readonly paneWidth: number;
}

/** Names the dragged range above the finger, which hides the days under it. */
export function RangeBubble({ year, finger, paneWidth }: RangeBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRange } = useDateFormatter();
  const range = useSelectionStore((state) => (state.dragDate ? state.selection : null));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(finger.get().x - FRAME_WIDTH / 2, 0, paneWidth - FRAME_WIDTH) },
      { translateY: Math.max(MIN_TOP, finger.get().y - HEIGHT_ABOVE_FINGER) },
    ],
  }));

  return (
    <Animated.View style={[styles.frame, positionStyle]}>
      {range && (
        <View
          style={[
            styles.bubble,
            { backgroundColor: colors.inverseSurface, boxShadow: `0 4px 12px ${colors.shadow}` },
          ]}
        >
          <AppText
            variant="secondary"
            weight="semibold"
            color="onInverseSurface"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {formatRange(range, { monthWidth: 'short', impliedYear: year })} ·{' '}
            {t('common.dayCount', { count: countDays(range) })}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: FRAME_WIDTH, alignItems: 'center', pointerEvents: 'none' },
  bubble: { paddingHorizontal: SPACING.md, paddingVertical: 7, borderRadius: RADII.control },
});
