/** The selection bar's 44 pt row of chips while nothing is selected. */
export function MarkerLegend(_props: { readonly year: number }): null {
  return null;
}
