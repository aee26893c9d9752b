import { useMemo } from 'react';

import type { IsoDate } from '@/types/dates';
import { containsDate, getYearRange } from '@/utils/dates/date-range';
import { getYear } from '@/utils/dates/iso-date';
import type { DayContents } from '@/utils/year/describe-day';

import { useBirthdayOccurrences } from '../birthdays/use-birthday-occurrences';
import { useEvents } from '../calendars/use-events';
import { useHolidays } from '../holidays/use-holidays';
import { useMarks } from '../markers/use-marks';
import { useNoteDates } from '../notes/use-notes';

/** Reads by whole year, which shares the grid's queries, so selecting a day starts none. */
export function useDayContents(date: IsoDate): DayContents & { readonly isEmpty: boolean } {
  const year = getYear(date);
  const range = useMemo(() => getYearRange(year), [year]);
  const isOnDate = (record: { readonly date: IsoDate }): boolean => record.date === date;

  const { events, isFetching } = useEvents(range);
  const eventCount = events.filter((event) => containsDate(event.dates, date)).length;
  const holidays = useHolidays(range)?.filter(isOnDate) ?? [];
  const birthdays = useBirthdayOccurrences(range)?.filter(isOnDate) ?? [];
  const hasNote = useNoteDates(range)?.includes(date) ?? false;
  const marks = useMarks(range);

  const isLoaded = marks !== undefined && !isFetching;
  const itemCount = eventCount + holidays.length + birthdays.length;
  const isEmpty = isLoaded && itemCount === 0 && !hasNote && !marks.some(isOnDate);
  return { eventCount, holidays, birthdays, hasNote, isEmpty };
}
