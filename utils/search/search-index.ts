import type { BirthdayOccurrence } from '@/types/birthdays';
import type { DeviceEvent } from '@/types/calendars';
import type { IsoDate } from '@/types/dates';
import type { CustomHoliday, Holiday } from '@/types/holidays';
import type { MarkerType } from '@/types/markers';
import type { DayNote } from '@/types/notes';
import type { SearchEntry, SearchKind } from '@/types/search';

import { foldText } from './fold-text';
import { getYearRange } from '../dates/date-range';
import { getYear } from '../dates/iso-date';

function createEntry(
  kind: Exclude<SearchKind, 'markers'>,
  key: string,
  date: IsoDate,
  text: string,
): SearchEntry {
  return { kind, key, date, text, foldedText: foldText(text) };
}

export function indexMarkers(
  markers: readonly MarkerType[],
  dateByMarkerId: Readonly<Record<string, IsoDate>>,
): SearchEntry[] {
  return markers.map((marker) => ({
    kind: 'markers',
    key: marker.id,
    date: dateByMarkerId[marker.id] ?? null,
    text: marker.name,
    foldedText: foldText(marker.name),
    marker,
  }));
}

export function indexBirthdays(occurrences: readonly BirthdayOccurrence[]): SearchEntry[] {
  return occurrences.map(({ birthday, date }) =>
    createEntry('birthdays', birthday.id, date, birthday.name),
  );
}

/** The holidays of `year`, then the custom ones that fall in other years only. */
export function indexHolidays(
  yearHolidays: readonly Holiday[],
  customHolidays: readonly CustomHoliday[],
  year: number,
): SearchEntry[] {
  const otherHolidays = customHolidays.filter(({ date, repeatsYearly }) =>
    repeatsYearly ? getYear(date) > year : getYear(date) !== year,
  );
  return [...yearHolidays, ...otherHolidays].map(({ date, name }, index) =>
    createEntry('holidays', `${index}`, date, name),
  );
}

/** Newest first. */
export function indexNotes(sortedNotes: readonly DayNote[]): SearchEntry[] {
  return sortedNotes.map(({ date, text }) => createEntry('notes', date, date, text)).reverse();
}

/** An event that began before `year` leads to its first day in `year`. */
export function indexEvents(events: readonly DeviceEvent[], year: number): SearchEntry[] {
  const firstDate = getYearRange(year).start;
  return [...events]
    .sort((first, second) => first.startTime - second.startTime)
    .map(({ key, dates, title }) =>
      createEntry('events', key, dates.start < firstDate ? firstDate : dates.start, title),
    );
}
