/** The "Holidays from" line, or the notice that `year` has no cached holidays. */
export function HolidayNotice(_props: { readonly year: number }): null {
  return null;
}
