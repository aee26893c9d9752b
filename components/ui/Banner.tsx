import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface BannerProps {
  readonly icon: IconName;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function Banner({ icon, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentContainer }]}>
      <Icon name={icon} size={20} />
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
  },
  message: {
    flex: 1,
    paddingLeft: SPACING.sm + 2,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
