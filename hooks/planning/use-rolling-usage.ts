import { useQuery } from '@tanstack/react-query';

import { listMarksOfMarker } from '@/lib/database/mark-repository';
import type { RollingLimit, RollingUsage } from '@/types/markers';
import { getYearRange } from '@/utils/dates/date-range';
import { expandByWindow, findYearPeak, getWindow } from '@/utils/planning/rolling-limit';

import { MARKS_KEY } from '../markers/use-marks';
import { useDatabase } from '../use-database';
import { useToday } from '../use-today';

/** Undefined while loading. */
export function useRollingUsage(
  markerTypeId: string,
  limit: RollingLimit,
  year: number,
): RollingUsage | undefined {
  const database = useDatabase();
  const today = useToday();
  return useQuery({
    queryKey: [MARKS_KEY, 'rolling', markerTypeId, limit, year, today],
    queryFn: async () => {
      const [windowMarks, yearMarks] = await Promise.all([
        listMarksOfMarker(database, markerTypeId, getWindow(today, limit)),
        listMarksOfMarker(database, markerTypeId, expandByWindow(getYearRange(year), limit)),
      ]);
      const markedDates = yearMarks.map(({ date }) => date);
      return { usedToday: windowMarks.length, ...findYearPeak(markedDates, limit, year) };
    },
  }).data;
}
