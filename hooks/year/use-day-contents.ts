import { useMemo } from 'react';

import type { IsoDate } from '@/types/dates';
import { containsDate, createRange, getYearRange } from '@/utils/dates/date-range';
import { getYear } from '@/utils/dates/iso-date';
import type { DayContents } from '@/utils/year/describe-day';

import { useBirthdayOccurrences } from '../birthdays/use-birthday-occurrences';
import { useCalendars } from '../calendars/use-calendars';
import { useEvents } from '../calendars/use-events';
import { useHolidays } from '../holidays/use-holidays';
import { useSelectedMarks } from '../markers/use-marks';
import { useNoteDates } from '../notes/use-notes';

/** Reads by whole year, which shares the grid's queries, so selecting a day starts none. */
export function useDayContents(date: IsoDate): DayContents {
  const year = getYear(date);
  const range = useMemo(() => getYearRange(year), [year]);
  const isOnDate = (record: { readonly date: IsoDate }): boolean => record.date === date;
  const { events } = useEvents(range, false);
  return {
    eventCount: events.filter((event) => containsDate(event.dates, date)).length,
    holidays: useHolidays(range)?.filter(isOnDate) ?? [],
    birthdays: useBirthdayOccurrences(range)?.filter(isOnDate) ?? [],
    hasNote: useNoteDates(range)?.includes(date) ?? false,
  };
}

/** False while the day's events load or have failed to. */
export function useIsDayEmpty(date: IsoDate): boolean {
  const { holidays, birthdays, hasNote } = useDayContents(date);
  const marks = useSelectedMarks(createRange(date));
  const calendars = useCalendars();
  const { events, isFetching, hasFailed } = useEvents(createRange(date));
  if (!marks || isFetching || hasFailed || calendars.hasFailed) return false;
  return !hasNote && marks.length + events.length + holidays.length + birthdays.length === 0;
}
