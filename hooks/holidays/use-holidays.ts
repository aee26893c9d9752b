import type { DateRange } from '@/types/dates';
import type { Holiday } from '@/types/holidays';

const NO_HOLIDAYS: readonly Holiday[] = [];

/** The visible public and custom holidays of `range` in date order; undefined while loading. */
export function useHolidays(_range: DateRange): readonly Holiday[] | undefined {
  return NO_HOLIDAYS;
}
