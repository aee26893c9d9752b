import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './use-services';

/** On the focused screen, Android's back button calls the latest enabled `onPress` and no other. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { systemUi } = useServices();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? systemUi.interceptBackButton(onPress) : undefined),
      [systemUi, onPress, isEnabled],
    ),
  );
}
