import type { BirthdayOccurrence } from '@/types/birthdays';
import type { DateRange } from '@/types/dates';

const NO_OCCURRENCES: readonly BirthdayOccurrence[] = [];

/** In date order; undefined while loading. */
export function useBirthdayOccurrences(
  _range: DateRange,
): readonly BirthdayOccurrence[] | undefined {
  return NO_OCCURRENCES;
}
