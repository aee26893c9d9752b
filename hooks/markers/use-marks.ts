import { useQuery } from '@tanstack/react-query';

import { countMarksOfMarker, listMarks } from '@/lib/database/mark-repository';
import type { DateRange } from '@/types/dates';
import type { DayMark } from '@/types/markers';
import { containsDate, expandToWholeYears } from '@/utils/dates/date-range';

import { useDatabase } from '../use-database';

/** Every query that reads marks starts its key with this. */
export const MARKS_KEY = 'marks';

/** In date order; undefined while loading. */
export function useMarks(range: DateRange): readonly DayMark[] | undefined {
  const database = useDatabase();
  return useQuery({ queryKey: [MARKS_KEY, range], queryFn: () => listMarks(database, range) }).data;
}

/** Filters the grid's query, so that a changing selection reads nothing from the database. */
export function useSelectedMarks(range: DateRange): readonly DayMark[] | undefined {
  return useMarks(expandToWholeYears(range))?.filter(({ date }) => containsDate(range, date));
}

/** Over all years; undefined while loading, and 0 for a marker that is not stored yet. */
export function useMarkCount(markerTypeId: string | undefined): number | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: [MARKS_KEY, 'count', markerTypeId],
    queryFn: () => (markerTypeId ? countMarksOfMarker(database, markerTypeId) : 0),
  }).data;
}
