import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { SUPPORTED_DATES } from '@/constants/dates';
import { listCustomHolidays } from '@/lib/database/custom-holiday-repository';
import { listNotes } from '@/lib/database/note-repository';
import { findNearestMarkDates } from '@/lib/database/search-repository';
import type { SearchIndex } from '@/types/search';
import { containsDate, getYearRange } from '@/utils/dates/date-range';
import {
  indexBirthdays,
  indexEvents,
  indexHolidays,
  indexMarkers,
  indexNotes,
} from '@/utils/search/search-index';

import { useBirthdayOccurrences } from '../birthdays/use-birthday-occurrences';
import { useEvents } from '../calendars/use-events';
import { HOLIDAYS_KEY, useHolidays } from '../holidays/use-holidays';
import { useMarkerTypes } from '../markers/use-marker-types';
import { MARKS_KEY } from '../markers/use-marks';
import { NOTES_KEY } from '../notes/use-notes';
import { useDatabase } from '../use-database';
import { useToday } from '../use-today';

/** Each text is folded once, not per keystroke. Undefined while the stored records load. */
export function useSearchIndex(year: number): SearchIndex | undefined {
  const database = useDatabase();
  const today = useToday();
  const range = useMemo(() => getYearRange(year), [year]);
  const fromDate = containsDate(range, today) ? today : range.start;

  const markers = useMarkerTypes();
  const birthdays = useBirthdayOccurrences(range);
  const holidays = useHolidays(range);
  const { events } = useEvents(range);
  const { data: markDates } = useQuery({
    queryKey: [MARKS_KEY, 'nearestDates', fromDate],
    queryFn: () => findNearestMarkDates(database, fromDate),
  });
  const { data: customHolidays } = useQuery({
    queryKey: [HOLIDAYS_KEY, 'allCustom'],
    queryFn: () => listCustomHolidays(database, SUPPORTED_DATES),
  });
  const { data: notes } = useQuery({
    queryKey: [NOTES_KEY, 'searchIndex'],
    queryFn: async () => indexNotes(await listNotes(database, SUPPORTED_DATES)),
  });

  return useMemo(() => {
    if (!markers || !markDates || !birthdays || !holidays || !customHolidays || !notes)
      return undefined;
    return {
      markers: indexMarkers(markers, markDates),
      birthdays: indexBirthdays(birthdays),
      holidays: indexHolidays(holidays, customHolidays, year),
      notes,
      events: indexEvents(events, year),
    };
  }, [markers, markDates, birthdays, holidays, customHolidays, notes, events, year]);
}
