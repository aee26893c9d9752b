import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { MarkersStackParams } from '@/types/navigation';

import { LongBreaksScreen } from '../screens/LongBreaksScreen';
import { MarkerDetailScreen } from '../screens/MarkerDetailScreen';
import { MarkerListScreen } from '../screens/MarkerListScreen';
import { MarkerOrderScreen } from '../screens/MarkerOrderScreen';

const Stack = createNativeStackNavigator<MarkersStackParams>();

export function MarkersNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MarkerList" component={MarkerListScreen} />
      <Stack.Screen name="MarkerDetail" component={MarkerDetailScreen} />
      <Stack.Screen name="MarkerOrder" component={MarkerOrderScreen} />
      <Stack.Screen name="LongBreaks" component={LongBreaksScreen} />
    </Stack.Navigator>
  );
}
