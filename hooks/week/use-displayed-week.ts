import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { showWeek } from '@/stores/view-store';
import type { IsoDate } from '@/types/dates';
import { addDays } from '@/utils/dates/iso-date';
import { pickDateInWeek, toWeek } from '@/utils/week/week-pages';

import { useVisibleWeek } from '../use-visible-dates';

/**
 * The first day of the visible week. It holds still while the screen is unfocused, so that selecting
 * a day on the Year tab renders and queries nothing on the Week tab.
 */
export function useDisplayedWeekDate(): IsoDate {
  const { start } = useVisibleWeek();
  const isFocused = useIsFocused();
  const [displayedDate, setDisplayedDate] = useState(start);
  if (isFocused && displayedDate !== start) setDisplayedDate(start);
  return displayedDate;
}

/** Stores the middle day, whose week overlaps this one most after a change of week start. */
export function showWeekStartingOn(firstDate: IsoDate): void {
  showWeek(pickDateInWeek(toWeek(firstDate), [addDays(firstDate, 3)]));
}
