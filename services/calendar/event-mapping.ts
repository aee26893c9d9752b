import type { DeviceEvent, EventDraft } from '@/types/calendars';
import type { DateRange } from '@/types/dates';
import { intersectRanges } from '@/utils/dates/date-range';
import {
  addDays,
  getLocalDate,
  getUtcDate,
  toLocalTime,
  toUtcMidnight,
} from '@/utils/dates/iso-date';

export type CalendarPlatform = 'android' | 'ios';

/** expo-calendar's event, with the nulls that its types omit. Each property is a native getter. */
export interface NativeEvent {
  readonly id: string;
  readonly title?: string | null;
  readonly location?: string | null;
  readonly notes?: string | null;
  readonly allDay?: boolean | null;
  readonly status?: string | null;
  readonly startDate: string | Date;
  readonly endDate: string | Date;
}

interface NativeEventDetails {
  readonly title: string;
  readonly allDay: boolean;
  readonly startDate: Date;
  readonly endDate: Date;
  readonly timeZone?: string;
  readonly endTimeZone?: string;
}

interface EventQuery {
  readonly calendarId: string;
  readonly range: DateRange;
  readonly platform: CalendarPlatform;
}

/** Android's spelling and iOS's. */
const CANCELLED_STATUSES = ['canceled', 'cancelled'];
const MILLISECONDS_PER_SECOND = 1000;

/** A script's zero has a code point ending in hexadecimal 0, or in 6 in the Indic blocks. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const isIndic = codePoint >= 0x0966 && codePoint <= 0x0def;
  return String((codePoint % 16) - (isIndic ? 6 : 0));
}

/** Android formats instants with the digits of the device's locale. */
function parseInstant(value: string | Date): number {
  const time =
    typeof value === 'string'
      ? Date.parse(value.replace(/[^ -~]/g, toAsciiDigit))
      : value.getTime();
  if (Number.isNaN(time)) throw new RangeError(`Event date ${String(value)} is not ISO 8601`);
  return time;
}

function toDeviceEvent(event: NativeEvent, { calendarId, platform }: EventQuery): DeviceEvent {
  const allDay = event.allDay === true;
  const startTime = parseInstant(event.startDate);
  const endTime = Math.max(startTime, parseInstant(event.endDate));
  const getDate = allDay && platform === 'android' ? getUtcDate : getLocalDate;
  return {
    key: `${calendarId}/${event.id}/${startTime}`,
    calendarId,
    title: event.title?.trim() ?? '',
    location: event.location?.trim() || null,
    notes: event.notes?.trim() || null,
    allDay,
    startTime,
    endTime,
    timeZoneOffset: new Date(startTime).getTimezoneOffset(),
    dates: {
      start: getDate(new Date(startTime)),
      end: getDate(new Date(Math.max(startTime, endTime - 1))),
    },
  };
}

/** Padded by a day, because Android stores all-day events in UTC. `toDeviceEvents` clips again. */
export function getQueryBounds({ start, end }: DateRange): [start: Date, end: Date] {
  return [toLocalTime(addDays(start, -1)), toLocalTime(addDays(end, 2))];
}

export function toDeviceEvents(events: readonly NativeEvent[], query: EventQuery): DeviceEvent[] {
  const eventsByKey = new Map(
    events
      .filter(({ status }) => !CANCELLED_STATUSES.includes(status ?? ''))
      .map((event) => toDeviceEvent(event, query))
      .filter(({ dates }) => intersectRanges(dates, query.range) !== null)
      .map((event) => [event.key, event]),
  );
  return [...eventsByKey.values()];
}

export function toNativeEventDetails(
  { title, schedule }: EventDraft,
  platform: CalendarPlatform,
): NativeEventDetails {
  if (!schedule.allDay) {
    const { startTime, endTime } = schedule;
    return { title, allDay: false, startDate: new Date(startTime), endDate: new Date(endTime) };
  }

  const { start, end } = schedule.dates;
  const dayAfterEnd = addDays(end, 1);
  if (platform === 'android') {
    return {
      title,
      allDay: true,
      startDate: toUtcMidnight(start),
      endDate: toUtcMidnight(dayAfterEnd),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  return {
    title,
    allDay: true,
    startDate: toLocalTime(start),
    endDate: new Date(toLocalTime(dayAfterEnd).getTime() - MILLISECONDS_PER_SECOND),
  };
}
