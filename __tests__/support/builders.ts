import { randomUUID } from 'node:crypto';

import { MARKER_COLORS } from '@/constants/theme';
import type { Birthday } from '@/types/birthdays';
import type { DeviceEvent } from '@/types/calendars';
import type { DayMark, MarkerType } from '@/types/markers';
import { listDates } from '@/utils/dates/date-range';
import { toLocalTime } from '@/utils/dates/iso-date';

export function buildMarkerType(overrides: Partial<MarkerType> = {}): MarkerType {
  return {
    id: randomUUID(),
    name: 'Vacation',
    color: MARKER_COLORS[0].fill,
    style: 'fill',
    sortOrder: 0,
    limit: null,
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildMarks(marker: MarkerType, start: string, end = start): DayMark[] {
  return listDates({ start, end }).map((date) => ({
    id: randomUUID(),
    markerTypeId: marker.id,
    date,
    isHalfDay: false,
  }));
}

export function buildNote(date: string, text: string) {
  return { date, text, updatedAt: '2027-01-01T09:00:00.000Z' };
}

export function buildBirthday(overrides: Partial<Birthday> = {}): Birthday {
  return {
    id: randomUUID(),
    name: 'Mara',
    month: 5,
    day: 12,
    birthYear: 1992,
    reminder: 'none',
    notificationId: null,
    ...overrides,
  };
}

/** An event from 09:00 to 10:00 on `date`. */
export function buildEvent(date: string, overrides: Partial<DeviceEvent> = {}): DeviceEvent {
  return {
    key: randomUUID(),
    calendarId: 'work',
    title: 'Meeting',
    location: null,
    notes: null,
    allDay: false,
    startTime: toLocalTime(date, 9).getTime(),
    endTime: toLocalTime(date, 10).getTime(),
    dates: { start: date, end: date },
    ...overrides,
  };
}
