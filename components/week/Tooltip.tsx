import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

const DISPLAY_MILLISECONDS = 6000;

interface TooltipProps {
  readonly text: string;
  readonly onDismiss: () => void;
}

/** Points at the last button of the week's header. */
export function Tooltip({ text, onDismiss }: TooltipProps): ReactElement {
  const { colors } = useTheme();
  const { screenReader } = useServices();
  const dismiss = useEffectEvent(onDismiss);
  const fill = { backgroundColor: colors.inverseSurface };

  useEffect(() => {
    screenReader.announce(text);
    const timer = setTimeout(() => dismiss(), DISPLAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [screenReader, text]);

  return (
    <Touchable onPress={onDismiss} style={[styles.bubble, fill]}>
      <View style={[styles.arrow, fill]} />
      <AppText variant="secondary" color="onInverseSurface">
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: 50,
    right: SPACING.sm,
    maxWidth: 260,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  arrow: {
    position: 'absolute',
    top: -4,
    right: 13,
    width: 10,
    height: 10,
    transform: [{ rotate: '45deg' }],
  },
});
