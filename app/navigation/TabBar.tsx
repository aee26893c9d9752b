import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import type { TabParams } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Year: 'view-week-outline',
  Week: 'calendar-week-outline',
  Markers: 'marker',
  More: 'dots-horizontal-circle-outline',
};

interface TabBarProps extends BottomTabBarProps {
  readonly isRail: boolean;
}

export function TabBar({ state, navigation, insets, isRail }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();

  return (
    <View
      role="tablist"
      style={[
        isRail ? styles.rail : styles.bar,
        { paddingLeft: insets.left, paddingBottom: insets.bottom },
        { backgroundColor: colors.background, borderColor: colors.separator },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isFocused = index === state.index;
        const color = isFocused ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            onPress={() => {
              haptics.playSelection();
              // A nested stack returns to its first screen on this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isFocused) navigation.navigate(name);
            }}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <Icon name={TAB_ICONS[name]} size={25} color={color} />
            <AppText
              variant="caption"
              color={color}
              weight={isFocused ? 'semibold' : 'medium'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { justifyContent: 'center', borderRightWidth: StyleSheet.hairlineWidth },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1, height: 54 },
  railTab: { minWidth: 62, height: 72, paddingHorizontal: 2 },
});
