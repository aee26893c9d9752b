import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useTheme } from '@/hooks/use-theme';

interface BarLayoutProps {
  readonly title: string;
  readonly subtitle: ReactNode;
  readonly titleHint: string;
  readonly onTitlePress: () => void;
  readonly actions: ReactNode;
  readonly chips: ReactNode;
}

/** Its height is fixed, so the grid never moves under the finger when the selection changes. */
export function BarLayout({
  title,
  subtitle,
  titleHint,
  onTitlePress,
  actions,
  chips,
}: BarLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayoutMode();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

  return (
    <View
      testID="selection-bar"
      style={[styles.bar, { height: isShort ? 50 : 96, borderColor: colors.separator }]}
    >
      <View style={styles.row}>
        <Touchable
          accessibilityHint={titleHint}
          testID="selection-title"
          onPress={onTitlePress}
          style={[styles.texts, isShort ? styles.fixedTexts : styles.fill]}
        >
          <View style={styles.titleRow}>
            <AppText {...textProps} weight="semibold" style={styles.title}>
              {title}
            </AppText>
            <Icon name="chevron-down" size={16} color="secondaryText" />
          </View>
          <AppText
            {...textProps}
            testID="selection-summary"
            variant="secondary"
            color="secondaryText"
          >
            {subtitle}
          </AppText>
        </Touchable>
        {isShort && <View style={styles.fill}>{chips}</View>}
        {actions}
      </View>
      {!isShort && chips}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth },
  row: { height: MIN_TOUCH_SIZE, flexDirection: 'row', paddingRight: SPACING.sm },
  fill: { flex: 1 },
  texts: { justifyContent: 'center', paddingLeft: SPACING.lg },
  fixedTexts: { width: 250 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1, lineHeight: 19, letterSpacing: -0.2 },
});
