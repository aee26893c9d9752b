import { useMemo } from 'react';

import type { BirthdayOccurrence } from '@/types/birthdays';
import type { DateRange } from '@/types/dates';
import { listBirthdayOccurrences } from '@/utils/birthdays/birthday-occurrences';

import { useBirthdays } from './use-birthdays';

/** In date order; undefined while loading. The array is stable while the two dates are equal. */
export function useBirthdayOccurrences({
  start,
  end,
}: DateRange): readonly BirthdayOccurrence[] | undefined {
  const birthdays = useBirthdays();
  return useMemo(
    () => birthdays && listBirthdayOccurrences(birthdays, { start, end }),
    [birthdays, start, end],
  );
}
