import type { DateRange, IsoDate } from '@/types/dates';
import type { MarkerType } from '@/types/markers';
import { expandToWholeYears, listDates } from '@/utils/dates/date-range';

import { useMarkerTypes } from '../markers/use-marker-types';
import { useSelectedMarks } from '../markers/use-marks';
import { useNoteDates } from '../notes/use-notes';

export interface DayAnnotations {
  readonly date: IsoDate;
  /** In `sortOrder`. */
  readonly markers: readonly MarkerType[];
  readonly hasNote: boolean;
}

export function useDayAnnotations(week: DateRange): DayAnnotations[] {
  const markerTypes = useMarkerTypes() ?? [];
  const marks = useSelectedMarks(week) ?? [];
  // Whole years share their query with the year grid and with the other weeks.
  const noteDates = useNoteDates(expandToWholeYears(week)) ?? [];
  const markKeys = new Set(marks.map(({ date, markerTypeId }) => `${date}/${markerTypeId}`));
  return listDates(week).map((date) => ({
    date,
    markers: markerTypes.filter(({ id }) => markKeys.has(`${date}/${id}`)),
    hasNote: noteDates.includes(date),
  }));
}
