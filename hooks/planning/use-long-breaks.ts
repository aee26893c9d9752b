import { useQuery } from '@tanstack/react-query';

import { listMarksOfMarker } from '@/lib/database/mark-repository';
import type { IsoDate } from '@/types/dates';
import type { Holiday } from '@/types/holidays';
import type { LongBreak, YearlyLimit } from '@/types/markers';
import { findLongBreaks, getLongBreakRange } from '@/utils/planning/long-breaks';
import { computeYearlyUsage } from '@/utils/planning/yearly-limit';

import { useCarryOversOfMarker } from './use-carry-overs';
import { useWorkCalendar } from './use-work-calendar';
import { useHolidays } from '../holidays/use-holidays';
import { MARKS_KEY } from '../markers/use-marks';
import { useDatabase } from '../use-database';
import { useToday } from '../use-today';

interface LongBreaks {
  readonly longBreaks: readonly LongBreak[];
  readonly remainingDayCount: number;
  /** Covers every break. */
  readonly holidays: readonly Holiday[];
  readonly markedDates: ReadonlySet<IsoDate>;
}

/** Undefined while loading. */
export function useLongBreaks(
  markerTypeId: string,
  limit: YearlyLimit,
  year: number,
): LongBreaks | undefined {
  const database = useDatabase();
  const today = useToday();
  const range = getLongBreakRange(year);
  const holidays = useHolidays(range);
  const calendar = useWorkCalendar(range);
  const carryOvers = useCarryOversOfMarker(markerTypeId);
  const marks = useQuery({
    queryKey: [MARKS_KEY, 'marker', markerTypeId, range],
    queryFn: () => listMarksOfMarker(database, markerTypeId, range),
  }).data;
  if (!holidays || !calendar || !carryOvers || !marks) return undefined;

  const getRemainingDayCount = (usageYear: number): number =>
    computeYearlyUsage(usageYear, { limit, marks, carryOvers, calendar, today }).remaining;
  const markedDates = new Set(marks.map(({ date }) => date));
  return {
    longBreaks: findLongBreaks(year, { calendar, markedDates, today, getRemainingDayCount }),
    remainingDayCount: getRemainingDayCount(year),
    holidays,
    markedDates,
  };
}
