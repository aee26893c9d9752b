import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange, IsoDate } from '@/types/dates';
import { describeBirthday } from '@/utils/birthdays/describe-birthday';
import { expandToWholeYears } from '@/utils/dates/date-range';
import { addDays, countDaysBetween } from '@/utils/dates/iso-date';
import { getWeekNumber } from '@/utils/dates/week';
import { describeDayContents } from '@/utils/year/describe-day';
import { findNextDate, listRunStarts } from '@/utils/year/upcoming';

import { useBirthdayOccurrences } from '../birthdays/use-birthday-occurrences';
import { useHolidays } from '../holidays/use-holidays';
import { useMarkerTypes } from '../markers/use-marker-types';
import { useMarks } from '../markers/use-marks';
import { useNote } from '../notes/use-notes';
import { useWeekStart } from '../use-settings';
import { useToday } from '../use-today';
import { useDayContents } from './use-day-contents';

const LOOKAHEAD_DAY_COUNT = 60;

/** "3 events · Mara turns 35", or the week number when the day has nothing to name. */
export function useDaySummary(date: IsoDate): string {
  const { t } = useTranslation();
  const weekNumber = getWeekNumber(date, useWeekStart());
  const contents = useDayContents(date);
  const note = useNote(date);
  const phrases = describeDayContents({ ...contents, hasNote: false }, t);
  if (note) phrases.push(note.text.trim().replace(/\s+/g, ' '));
  return phrases.join(' · ') || t('common.weekNumber', { number: weekNumber });
}

/** "Next: On call in 8 days". Null while the user has marked nothing, or nothing lies ahead. */
export function useUpcomingSummary(): string | null {
  const { t } = useTranslation();
  const today = useToday();
  const range: DateRange = useMemo(
    () => expandToWholeYears({ start: today, end: addDays(today, LOOKAHEAD_DAY_COUNT) }),
    [today],
  );
  const markerTypes = useMarkerTypes();
  const marks = useMarks(range);
  const holidays = useHolidays(range);
  const birthdays = useBirthdayOccurrences(range);

  return useMemo(() => {
    if (!markerTypes || !marks?.length || !holidays || !birthdays) return null;
    const birthday = birthdays.find(({ date }) => date > today);
    const next = findNextDate(
      [
        ...listRunStarts(markerTypes, marks),
        ...holidays,
        ...(birthday ? [{ date: birthday.date, name: describeBirthday(birthday, t) }] : []),
      ],
      today,
    );
    return (
      next && t('year.upcoming', { name: next.name, count: countDaysBetween(today, next.date) })
    );
  }, [markerTypes, marks, holidays, birthdays, today, t]);
}
