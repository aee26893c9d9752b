import type { MarkerType } from '@/types/markers';

/** An `IconButton` for the marker detail screen's header: shares the year's ranges as .ics. */
export function ShareRangesButton(_props: {
  readonly marker: MarkerType;
  readonly year: number;
}): null {
  return null;
}
