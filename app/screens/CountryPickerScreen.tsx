import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { CountryStep } from '@/components/holidays/CountryStep';
import { RegionStep } from '@/components/holidays/RegionStep';
import { useHolidayCountries, useSaveHolidayCountry } from '@/hooks/holidays/use-holiday-countries';
import type { RootStackParams } from '@/types/navigation';

// A stack of its own gives the region step the system's back gesture and back button.
const Steps = createNativeStackNavigator<{ Country: undefined; Region: { countryCode: string } }>();

export function CountryPickerScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'CountryPicker'>): ReactElement {
  const { holidayCountryId } = route.params;
  const countries = useHolidayCountries();
  const saveCountry = useSaveHolidayCountry(holidayCountryId, navigation.goBack);
  // Saving replaces the record before the screen has closed.
  const [editedCountry] = useState(() => countries?.find(({ id }) => id === holidayCountryId));

  if (editedCountry) {
    return <RegionStep isEditing countryCode={editedCountry.countryCode} onChoose={saveCountry} />;
  }
  return (
    <Steps.Navigator screenOptions={{ headerShown: false }}>
      <Steps.Screen name="Country">
        {(step) => (
          <CountryStep
            onChoose={(countryCode) => step.navigation.navigate('Region', { countryCode })}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="Region">
        {(step) => (
          <RegionStep countryCode={step.route.params.countryCode} onChoose={saveCountry} />
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
