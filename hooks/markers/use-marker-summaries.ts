import { useMemo } from 'react';

import type { MarkerSummary } from '@/types/markers';
import { getYearRange } from '@/utils/dates/date-range';
import { computeStatistics, groupMarksByMarker } from '@/utils/markers/statistics';
import { computeYearlyUsage } from '@/utils/planning/yearly-limit';

import { useMarkerTypes } from './use-marker-types';
import { useMarks } from './use-marks';
import { useCarryOvers } from '../planning/use-carry-overs';
import { useWorkCalendar } from '../planning/use-work-calendar';
import { useSettings } from '../use-settings';
import { useToday } from '../use-today';

/** By marker id; undefined while loading. */
export function useMarkerSummaries(year: number): ReadonlyMap<string, MarkerSummary> | undefined {
  const { excludeHolidays } = useSettings();
  const today = useToday();
  const markers = useMarkerTypes();
  const yearMarks = useMarks(getYearRange(year));
  const allCarryOvers = useCarryOvers();
  const calendar = useWorkCalendar(getYearRange(year));

  return useMemo(() => {
    if (!markers || !yearMarks || !allCarryOvers || !calendar) return undefined;
    const marksByMarker = groupMarksByMarker(yearMarks);
    return new Map(
      markers.map(({ id, limit }) => {
        const marks = marksByMarker.get(id) ?? [];
        const carryOvers = allCarryOvers.filter(({ markerTypeId }) => markerTypeId === id);
        const statistics = computeStatistics(marks, calendar, excludeHolidays);
        const yearlyUsage =
          limit?.kind === 'yearly'
            ? computeYearlyUsage(year, { limit, marks, carryOvers, calendar, today })
            : null;
        return [id, { marks, statistics, yearlyUsage }];
      }),
    );
  }, [markers, yearMarks, allCarryOvers, calendar, excludeHolidays, today, year]);
}
