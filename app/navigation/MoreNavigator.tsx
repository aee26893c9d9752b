import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { MoreStackParams } from '@/types/navigation';

import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { BirthdaysScreen } from '../screens/BirthdaysScreen';
import { HolidaysScreen } from '../screens/HolidaysScreen';
import { MoreMenuScreen } from '../screens/MoreMenuScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MoreMenu" component={MoreMenuScreen} />
      <Stack.Screen name="Holidays" component={HolidaysScreen} />
      <Stack.Screen name="Birthdays" component={BirthdaysScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
