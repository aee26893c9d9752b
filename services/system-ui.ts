import { openSettings } from 'expo-linking';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

import type { ThemePreference } from '@/types/settings';

export interface SystemUi {
  readonly hideSplashScreen: () => void;
  /** Applies the theme to what the system draws: keyboard, pickers and the window behind the app. */
  readonly applyTheme: (preference: ThemePreference, backgroundColor: string) => void;
  readonly openSettings: () => void;
  /** Sends Android's back button to `listener` until the returned function is called. */
  readonly interceptBackButton: (listener: () => void) => () => void;
}

export function createDeviceSystemUi(): SystemUi {
  return {
    hideSplashScreen: hide,
    applyTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      void setBackgroundColorAsync(backgroundColor);
    },
    openSettings: () => void openSettings(),
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
