import type { TFunction } from 'i18next';

import type { DayCell } from '@/types/year';

import { describeBirthday } from '../birthdays/describe-birthday';

export type DayContents = Pick<DayCell, 'holidays' | 'birthdays' | 'eventCount' | 'hasNote'>;

/** What a day holds besides its markers, as short phrases. */
export function describeDayContents(day: DayContents, t: TFunction): string[] {
  return [
    ...day.holidays.map(({ name }) => name),
    ...(day.eventCount > 0 ? [t('year.eventCount', { count: day.eventCount })] : []),
    ...day.birthdays.map((occurrence) => describeBirthday(occurrence, t)),
    ...(day.hasNote ? [t('year.hasNote')] : []),
  ];
}

export function describeDayMarks(cell: DayCell, t: TFunction): string[] {
  return [...cell.marks, ...cell.overflowMarks].map(({ marker, isHalfDay }) =>
    isHalfDay ? t('year.halfDayMark', { name: marker.name }) : marker.name,
  );
}
