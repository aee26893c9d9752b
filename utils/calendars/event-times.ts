import type { TFunction } from 'i18next';

import type { DeviceEvent } from '@/types/calendars';
import type { IsoDate } from '@/types/dates';

import type { DateFormatter } from '../dates/date-formatter';
import { getLocalDate } from '../dates/iso-date';

/** The lines of a day list's time column. An end of `event` outside `date` is shown as its day. */
export function formatTimesOnDate(
  { allDay, dates, startTime, endTime }: DeviceEvent,
  date: IsoDate,
  { formatDate, formatTime }: DateFormatter,
  t: TFunction,
): [start: string, end?: string] {
  if (allDay || (dates.start < date && date < dates.end)) return [t('calendars.allDay')];
  const start =
    dates.start < date ? formatDate(dates.start, 'dayMonthShort') : formatTime(startTime);
  if (startTime === endTime) return [start];
  return [start, date < dates.end ? formatDate(dates.end, 'dayMonthShort') : formatTime(endTime)];
}

/** The whole event's days and times, as a main and a secondary line. */
export function describeEventTimes(
  { allDay, dates, startTime, endTime }: DeviceEvent,
  { formatDate, formatHeading, formatRange, formatTime }: DateFormatter,
  t: TFunction,
): [main: string, secondary: string] {
  const isSingleDay = dates.start === dates.end;
  if (allDay) {
    const days = isSingleDay ? formatHeading(dates.start, 'full') : formatRange(dates);
    return [days, t('calendars.allDay')];
  }

  const [start, end] = [formatTime(startTime), formatTime(endTime)];
  if (isSingleDay) {
    return [
      formatHeading(dates.start, 'full'),
      startTime === endTime ? start : `${start} – ${end}`,
    ];
  }
  const endDate = getLocalDate(new Date(endTime));
  return [
    t('calendars.from', { date: formatDate(dates.start, 'fullShort'), time: start }),
    t('calendars.until', { date: formatDate(endDate, 'fullShort'), time: end }),
  ];
}
