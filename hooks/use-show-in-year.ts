import { useNavigation } from '@react-navigation/native';

import { selectRange } from '@/stores/selection-store';
import { showYear } from '@/stores/view-store';
import type { DateRange } from '@/types/dates';
import { getYear } from '@/utils/dates/iso-date';

/** Returns a function that closes any modal and selects `range` on the Year tab. */
export function useShowInYear(): (range: DateRange) => void {
  const navigation = useNavigation();
  return (range) => {
    showYear(getYear(range.start));
    selectRange(range);
    navigation.navigate('Tabs', { screen: 'Year' }, { pop: true });
  };
}
