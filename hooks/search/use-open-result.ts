import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { openQuickLook } from '@/stores/view-store';
import type { SearchEntry } from '@/types/search';
import { createRange } from '@/utils/dates/date-range';

import { useShowInYear } from '../use-show-in-year';

/** A result opens Quick look on its day. A marker without marks opens its detail screen. */
export function useOpenResult(): (entry: SearchEntry) => void {
  const navigation = useNavigation();
  const showInYear = useShowInYear();

  return ({ date, key }) => {
    Keyboard.dismiss();
    if (date !== null) {
      showInYear(createRange(date));
      openQuickLook(date);
      return;
    }
    navigation.navigate(
      'Tabs',
      {
        screen: 'Markers',
        params: { screen: 'MarkerDetail', params: { markerTypeId: key }, initial: false },
      },
      { pop: true },
    );
  };
}
