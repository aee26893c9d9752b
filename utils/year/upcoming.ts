import type { IsoDate } from '@/types/dates';
import type { DayMark, MarkerType } from '@/types/markers';

import { groupBy } from '../collections/group-by';
import { groupConsecutiveDates } from '../dates/date-range';

interface NamedDate {
  readonly date: IsoDate;
  readonly name: string;
}

/** The first day of each marked run. Dots are left out: they mark routines, not plans. */
export function listRunStarts(
  markerTypes: readonly MarkerType[],
  sortedMarks: readonly DayMark[],
): NamedDate[] {
  const marksByMarker = groupBy(sortedMarks, (mark) => mark.markerTypeId);
  return markerTypes
    .filter(({ style }) => style !== 'dot')
    .flatMap(({ id, name }) => {
      const dates = (marksByMarker.get(id) ?? []).map(({ date }) => date);
      return groupConsecutiveDates(dates).map(({ start }) => ({ date: start, name }));
    });
}

/** The earliest of `candidates` after `today`; the first one listed wins a tie. */
export function findNextDate(candidates: readonly NamedDate[], today: IsoDate): NamedDate | null {
  let next: NamedDate | null = null;
  for (const candidate of candidates) {
    if (candidate.date > today && (!next || candidate.date < next.date)) next = candidate;
  }
  return next;
}
