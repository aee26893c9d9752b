import * as fastCheck from 'fast-check';

import {
  getQueryBounds,
  toDeviceEvents,
  toNativeEventDetails,
  type CalendarPlatform,
  type NativeEvent,
} from '@/services/calendar/event-mapping';
import type { DateRange } from '@/types/dates';
import { countDays, getYearRange, intersectRanges } from '@/utils/dates/date-range';
import { addDays, toLocalTime } from '@/utils/dates/iso-date';

const PLATFORMS: CalendarPlatform[] = ['android', 'ios'];

function buildNativeEvent(overrides: Partial<NativeEvent> = {}): NativeEvent {
  return {
    id: '7',
    title: 'Meeting',
    startDate: toLocalTime('2027-03-10', 9).toISOString(),
    endDate: toLocalTime('2027-03-10', 10).toISOString(),
    ...overrides,
  };
}

function readEvents(events: NativeEvent[], platform: CalendarPlatform, range = getYearRange(2027)) {
  return toDeviceEvents(events, { calendarId: 'work', range, platform });
}

function writeAllDayEvent(dates: DateRange, platform: CalendarPlatform) {
  const schedule = { allDay: true, dates } as const;
  return toNativeEventDetails({ calendarId: 'work', title: 'Trip', schedule }, platform);
}

describe('reading all-day events', () => {
  const androidEvent = buildNativeEvent({
    allDay: true,
    startDate: '2027-03-10T00:00:00.000Z',
    endDate: '2027-03-11T00:00:00.000Z',
  });

  it('takes UTC days with an exclusive end on Android', () => {
    const [event] = readEvents([androidEvent], 'android');

    expect(event?.dates).toEqual({ start: '2027-03-10', end: '2027-03-10' });
  });

  it('takes local days up to 23:59:59 on iOS', () => {
    const nativeEvent = buildNativeEvent({
      allDay: true,
      startDate: new Date(2027, 2, 10).toISOString(),
      endDate: new Date(2027, 2, 10, 23, 59, 59).toISOString(),
    });

    const [event] = readEvents([nativeEvent], 'ios');

    expect(event?.dates).toEqual({ start: '2027-03-10', end: '2027-03-10' });
  });

  it.each(['2027-03-09', '2027-03-11'])('omits an event that only borders %s', (date) => {
    expect(readEvents([androidEvent], 'android', { start: date, end: date })).toEqual([]);
  });

  it.each(PLATFORMS)('gives an event over New Year 3 days in each year on %s', (platform) => {
    const details = writeAllDayEvent({ start: '2026-12-29', end: '2027-01-03' }, platform);

    const dayCounts = [2026, 2027].map(getYearRange).flatMap((year) =>
      readEvents([{ id: '7', ...details }], platform, year)
        .map(({ dates }) => intersectRanges(dates, year))
        .map((dates) => dates && countDays(dates)),
    );

    expect(dayCounts).toEqual([3, 3]);
  });

  it('queries past both ends of the range, to include its UTC days', () => {
    const [start, end] = getQueryBounds({ start: '2027-03-10', end: '2027-03-10' });

    expect(start.getTime()).toBeLessThan(Date.UTC(2027, 2, 10));
    expect(end.getTime()).toBeGreaterThan(Date.UTC(2027, 2, 11));
  });
});

describe.each(PLATFORMS)('reading timed events on %s', (platform) => {
  it('keeps an event that starts before the range', () => {
    const nativeEvent = buildNativeEvent({
      startDate: toLocalTime('2027-01-30', 18).toISOString(),
      endDate: toLocalTime('2027-02-02', 12).toISOString(),
    });

    const [event] = readEvents([nativeEvent], platform, { start: '2027-02-01', end: '2027-02-07' });

    expect(event?.dates).toEqual({ start: '2027-01-30', end: '2027-02-02' });
  });

  it('does not count the day on whose midnight an event ends', () => {
    const endDate = toLocalTime('2027-03-11').toISOString();

    expect(readEvents([buildNativeEvent({ endDate })], platform)[0]?.dates.end).toBe('2027-03-10');
  });

  it('gives an event that ends before its start no duration', () => {
    const [event] = readEvents([buildNativeEvent({ endDate: new Date(0) })], platform);

    expect(event?.endTime).toBe(toLocalTime('2027-03-10', 9).getTime());
  });

  it.each(['canceled', 'cancelled'])('omits an event with the status %s', (status) => {
    expect(readEvents([buildNativeEvent({ status })], platform)).toEqual([]);
  });

  it('keeps each occurrence of a recurring event', () => {
    const nextOccurrence = buildNativeEvent({ startDate: toLocalTime('2027-03-17', 9) });

    const events = readEvents([buildNativeEvent(), nextOccurrence], platform);

    expect(new Set(events.map(({ key }) => key)).size).toBe(2);
  });

  it('accepts a missing title and blank details', () => {
    const nativeEvent = buildNativeEvent({ title: null, location: ' ', notes: '' });

    expect(readEvents([nativeEvent], platform)).toMatchObject([
      { title: '', location: null, notes: null },
    ]);
  });
});

describe('Android date strings', () => {
  it.each([
    ['Arabic', '٢٠٢٧-٠٣-١٠T٠٩:٠٠:٠٠.٠٠٠Z'],
    ['Persian', '۲۰۲۷-۰۳-۱۰T۰۹:۰۰:۰۰.۰۰۰Z'],
    ['Bengali', '২০২৭-০৩-১০T০৯:০০:০০.০০০Z'],
    ['Devanagari', '२०२७-०३-१०T०९:००:००.०००Z'],
    ['Burmese', '၂၀၂၇-၀၃-၁၀T၀၉:၀၀:၀၀.၀၀၀Z'],
  ])('reads %s digits', (_, startDate) => {
    const [event] = readEvents([buildNativeEvent({ startDate })], 'android');

    expect(event?.startTime).toBe(Date.UTC(2027, 2, 10, 9));
  });

  it('names a string that is not a date', () => {
    expect(() => readEvents([buildNativeEvent({ startDate: 'soon' })], 'android')).toThrow(
      'Event date soon is not ISO 8601',
    );
  });
});

describe('writing events', () => {
  const dates = { start: '2027-09-24', end: '2027-09-24' };

  it('gives Android an all-day event between UTC midnights', () => {
    expect(writeAllDayEvent(dates, 'android')).toEqual({
      title: 'Trip',
      allDay: true,
      startDate: new Date('2027-09-24T00:00Z'),
      endDate: new Date('2027-09-25T00:00Z'),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    });
  });

  it('gives iOS an all-day event from local 00:00 to 23:59:59, without a zone', () => {
    expect(writeAllDayEvent(dates, 'ios')).toEqual({
      title: 'Trip',
      allDay: true,
      startDate: new Date(2027, 8, 24),
      endDate: new Date(2027, 8, 24, 23, 59, 59),
    });
  });

  it.each(PLATFORMS)('reads back the days of any all-day event on %s', (platform) => {
    const dayOffset = fastCheck.nat(364);
    fastCheck.assert(
      fastCheck.property(dayOffset, dayOffset, (startOffset, dayCount) => {
        const start = addDays('2027-01-01', startOffset);
        const expectedDates = { start, end: addDays(start, dayCount) };

        const [event] = readEvents(
          [{ id: '7', ...writeAllDayEvent(expectedDates, platform) }],
          platform,
        );

        expect(event?.dates).toEqual(expectedDates);
      }),
    );
  });
});
