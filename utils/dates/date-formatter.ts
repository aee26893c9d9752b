import { MONTHS, WEEKDAYS } from '@/constants/dates';
import type { DateRange, IsoDate, Weekday } from '@/types/dates';

import { addDays, formatIsoDate, getYear, toUtcMidnight } from './iso-date';
import { memoize } from '../collections/memoize';

const DATE_STYLES = {
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonthYearShort: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  fullShort: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type NameWidth = 'long' | 'short' | 'narrow';

interface RangeOptions {
  readonly monthWidth?: 'long' | 'short';
  /** The year is printed unless the whole range lies in this one. */
  readonly impliedYear?: number;
}

export interface DateFormatter {
  readonly locale: string;
  readonly formatDate: (date: IsoDate, style: DateStyle) => string;
  /** `formatDate` for the start of a line: Spanish, French and Italian weekdays are lowercase. */
  readonly formatHeading: (date: IsoDate, style: DateStyle) => string;
  readonly formatRange: (range: DateRange, options?: RangeOptions) => string;
  /** `time` is in epoch milliseconds and is shown in the device's time zone. */
  readonly formatTime: (time: number) => string;
  readonly formatHour: (hour: number) => string;
  readonly getMonthName: (month: number, width: NameWidth) => string;
  /** Three or four letters without a period, to head a grid column. */
  readonly getMonthHeading: (month: number) => string;
  readonly getWeekdayName: (weekday: Weekday, width: NameWidth) => string;
  readonly uses24HourClock: boolean;
}

const SAMPLE_SUNDAY = '2023-01-01';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Creating an `Intl.DateTimeFormat` is slow on Hermes, so each one is made on first use. */
export function createDateFormatter(
  locale: string,
  clockPreference: boolean | null,
): DateFormatter {
  const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
  const formatAll = (dates: IsoDate[], options: Intl.DateTimeFormatOptions): string[] => {
    const format = createFormat(options);
    return dates.map((date) => capitalize(format.format(toUtcMidnight(date))));
  };

  const uses24HourClock =
    clockPreference ?? !createFormat({ hour: 'numeric' }).resolvedOptions().hour12;
  const getDateFormat = memoize((style: DateStyle) => createFormat(DATE_STYLES[style]));
  const getTimeFormat = memoize((hasMinutes: boolean) =>
    createFormat({
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: hasMinutes ? '2-digit' : undefined,
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
  );
  const getMonthNames = memoize((width: NameWidth) =>
    formatAll(
      MONTHS.map((month) => formatIsoDate(2023, month, 1)),
      { month: width },
    ),
  );
  const getWeekdayNames = memoize((width: NameWidth) =>
    formatAll(
      WEEKDAYS.map((weekday) => addDays(SAMPLE_SUNDAY, weekday)),
      { weekday: width },
    ),
  );

  function formatDate(date: IsoDate, style: DateStyle): string {
    return getDateFormat(style).format(toUtcMidnight(date));
  }

  // Hermes has no Intl.DateTimeFormat.prototype.formatRange.
  function formatRange(range: DateRange, options: RangeOptions = {}): string {
    const { start, end } = range;
    const isShort = options.monthWidth === 'short';
    const monthStyle = isShort ? 'dayMonthShort' : 'dayMonth';
    const yearStyle = isShort ? 'dayMonthYearShort' : 'dayMonthYear';
    if (getYear(start) !== getYear(end)) {
      return `${formatDate(start, yearStyle)} – ${formatDate(end, yearStyle)}`;
    }

    const endStyle = getYear(end) === options.impliedYear ? monthStyle : yearStyle;
    const endText = formatDate(end, endStyle);
    if (start === end) return endText;

    const startText = formatDate(start, monthStyle);
    const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
    // The match keeps an ordinal's period, as in the German "20. September".
    const leadingDay = /^\d+\.?/.exec(startText)?.[0];
    if (isSameMonth && leadingDay) return `${leadingDay} – ${endText}`;
    if (isSameMonth && endStyle === monthStyle) return `${startText} – ${formatDate(end, 'day')}`;
    return `${startText} – ${endText}`;
  }

  // The wall clock is formatted as UTC: a cached format would keep the zone that it was made in.
  function formatTime(time: number): string {
    const instant = new Date(time);
    return getTimeFormat(true).format(
      Date.UTC(2023, 0, 1, instant.getHours(), instant.getMinutes()),
    );
  }

  return {
    locale,
    uses24HourClock,
    formatDate,
    formatHeading: (date, style) => capitalize(formatDate(date, style)),
    formatRange,
    formatTime,
    formatHour: (hour) => getTimeFormat(uses24HourClock).format(Date.UTC(2023, 0, 1, hour)),
    getMonthName: (month, width) => getMonthNames(width)[month - 1] ?? '',
    getMonthHeading: (month) => getMonthNames('short')[month - 1]?.replace('.', '') ?? '',
    getWeekdayName: (weekday, width) => getWeekdayNames(width)[weekday] ?? '',
  };
}
