import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './use-services';

/** While mounted on the focused screen, Android's back button calls `onPress` and nothing else. */
export function useBackButton(onPress: () => void): void {
  const { systemUi } = useServices();
  useFocusEffect(useCallback(() => systemUi.interceptBackButton(onPress), [systemUi, onPress]));
}
