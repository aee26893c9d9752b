import type { IsoDate } from '@/types/dates';

/** Quick look's markers. */
export function DayMarkerChips(_props: { readonly date: IsoDate }): null {
  return null;
}
