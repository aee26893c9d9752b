import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuickLookSheet } from '@/components/quick-look/QuickLookSheet';
import { useReminderSync } from '@/hooks/birthdays/use-reminder-sync';
import { useHolidaySync } from '@/hooks/holidays/use-holiday-sync';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useSnackbarTimeout } from '@/hooks/use-snackbar-timeout';
import { useViewStore } from '@/stores/view-store';
import type { TabParams } from '@/types/navigation';

import { MarkersNavigator } from './MarkersNavigator';
import { MoreNavigator } from './MoreNavigator';
import { TabBar } from './TabBar';
import { WeekScreen } from '../screens/WeekScreen';
import { YearScreen } from '../screens/YearScreen';

const Tabs = createBottomTabNavigator<TabParams>();

/** A component of its own, so that its queries re-render no screen. */
function BackgroundSync(): null {
  useHolidaySync();
  useReminderSync();
  useSnackbarTimeout();
  return null;
}

export function TabNavigator(): ReactElement {
  const { isShort } = useLayoutMode();
  const isQuickLookOpen = useViewStore((state) => state.quickLookDate !== null);
  return (
    <>
      {/* A flattened view would re-attach every native tab screen when `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={isQuickLookOpen} style={styles.tabs}>
        <Tabs.Navigator
          tabBar={(props) => <TabBar {...props} isRail={isShort} />}
          screenOptions={{ headerShown: false, tabBarPosition: isShort ? 'left' : 'bottom' }}
        >
          <Tabs.Screen name="Year" component={YearScreen} />
          <Tabs.Screen name="Week" component={WeekScreen} />
          <Tabs.Screen name="Markers" component={MarkersNavigator} />
          <Tabs.Screen name="More" component={MoreNavigator} />
        </Tabs.Navigator>
      </View>
      <QuickLookSheet />
      <BackgroundSync />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
});
