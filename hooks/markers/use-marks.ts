import { useQuery } from '@tanstack/react-query';

import { listMarks } from '@/lib/database/mark-repository';
import type { DateRange } from '@/types/dates';
import type { DayMark } from '@/types/markers';

import { useDatabase } from '../use-database';

export const MARKS_KEY = 'marks';

/** In date order; undefined while loading. */
export function useMarks(range: DateRange): readonly DayMark[] | undefined {
  const database = useDatabase();
  return useQuery({ queryKey: [MARKS_KEY, range], queryFn: () => listMarks(database, range) }).data;
}
