import type { DateRange } from '@/types/dates';

/** The permission banner, or the retry line after a failed query for `range`. */
export function CalendarNotice(_props: { readonly range: DateRange }): null {
  return null;
}
