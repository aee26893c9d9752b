import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { dismissSnackbar } from '@/stores/snackbar-store';
import type { RootStackParams } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';
import { toNavigationTheme } from './navigation-theme';
import { BirthdayFormScreen } from '../screens/BirthdayFormScreen';
import { ContactImportScreen } from '../screens/ContactImportScreen';
import { CountryPickerScreen } from '../screens/CountryPickerScreen';
import { CustomHolidayFormScreen } from '../screens/CustomHolidayFormScreen';
import { DayNoteScreen } from '../screens/DayNoteScreen';
import { EventDetailsScreen } from '../screens/EventDetailsScreen';
import { EventFormScreen } from '../screens/EventFormScreen';
import { MarkerFormScreen } from '../screens/MarkerFormScreen';
import { PermissionGateScreen } from '../screens/PermissionGateScreen';
import { PrintScreen } from '../screens/PrintScreen';
import { RepeatFormScreen } from '../screens/RepeatFormScreen';
import { SearchScreen } from '../screens/SearchScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { systemUi } = useServices();
  const settings = useSettings();
  const theme = useTheme();

  useEffect(
    () => systemUi.applyTheme(settings.theme, theme.colors.background),
    [systemUi, settings.theme, theme],
  );

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={systemUi.hideSplashScreen}
    >
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // An earlier screen's Undo would look like the modal's own.
        screenListeners={({ route }) => (route.name === 'Tabs' ? {} : { focus: dismissSnackbar })}
      >
        {settings.hasPassedPermissionGate ? (
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
        ) : (
          <Stack.Screen name="PermissionGate" component={PermissionGateScreen} />
        )}
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="DayNote" component={DayNoteScreen} />
          <Stack.Screen name="MarkerForm" component={MarkerFormScreen} />
          <Stack.Screen name="RepeatForm" component={RepeatFormScreen} />
          <Stack.Screen name="EventForm" component={EventFormScreen} />
          <Stack.Screen name="EventDetails" component={EventDetailsScreen} />
          <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
          <Stack.Screen name="CustomHolidayForm" component={CustomHolidayFormScreen} />
          <Stack.Screen name="BirthdayForm" component={BirthdayFormScreen} />
          <Stack.Screen name="ContactImport" component={ContactImportScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Print" component={PrintScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
