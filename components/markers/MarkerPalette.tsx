import type { DateRange } from '@/types/dates';

/** The selection bar's 44 pt row of chips while days are selected. */
export function MarkerPalette(_props: { readonly range: DateRange }): null {
  return null;
}
