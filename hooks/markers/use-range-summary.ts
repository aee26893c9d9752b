import type { DateRange } from '@/types/dates';

/** "7 days · 5 weekdays", in working days when a marker's limit counts those. */
export function useRangeSummary(_range: DateRange): string {
  return '';
}
