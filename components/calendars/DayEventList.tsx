import type { IsoDate } from '@/types/dates';

/** Quick look's event rows. */
export function DayEventList(_props: { readonly date: IsoDate }): null {
  return null;
}
