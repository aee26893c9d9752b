import { useMemo } from 'react';

import type { DeviceEvent } from '@/types/calendars';
import type { YearCells } from '@/types/year';
import { getYearRange } from '@/utils/dates/date-range';
import { buildYearCells } from '@/utils/year/year-cells';

import { useBirthdayOccurrences } from '../birthdays/use-birthday-occurrences';
import { useHolidays } from '../holidays/use-holidays';
import { useMarkerTypes } from '../markers/use-marker-types';
import { useMarks } from '../markers/use-marks';
import { useNoteDates } from '../notes/use-notes';
import { useSettings, useWeekStart } from '../use-settings';

/** Undefined until the stored records of `year` are read. It never waits for `events`. */
export function useYearCells(year: number, events?: readonly DeviceEvent[]): YearCells | undefined {
  const range = useMemo(() => getYearRange(year), [year]);
  const markerTypes = useMarkerTypes();
  const marks = useMarks(range);
  const noteDates = useNoteDates(range);
  const holidays = useHolidays(range);
  const birthdays = useBirthdayOccurrences(range);
  const { weekendDays, weekendShade, weekNumbers } = useSettings();
  const weekStart = useWeekStart();
  const shadedWeekdays = weekendShade ? weekendDays : undefined;
  const weekNumberDay = weekNumbers ? weekStart : undefined;

  return useMemo(() => {
    if (!markerTypes || !marks || !noteDates || !holidays || !birthdays) return undefined;
    return buildYearCells(year, {
      markerTypes,
      marks,
      noteDates,
      holidays,
      birthdays,
      events,
      shadedWeekdays,
      weekNumberDay,
    });
  }, [
    year,
    markerTypes,
    marks,
    noteDates,
    holidays,
    birthdays,
    events,
    shadedWeekdays,
    weekNumberDay,
  ]);
}
