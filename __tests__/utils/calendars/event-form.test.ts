import {
  eventFormSchema,
  getAllDayEnd,
  getEndAfterMove,
  getInitialTimes,
  toEventDraft,
} from '@/utils/calendars/event-form';
import { toWallTime } from '@/utils/calendars/wall-clock';
import { toLocalTime } from '@/utils/dates/iso-date';

const DATE = '2027-03-10';

function toTime(hour: number, date = DATE) {
  return toWallTime(date, hour * 60);
}

const VALUES = {
  title: 'Piano',
  allDay: false,
  start: toTime(9),
  end: toTime(10),
  calendarId: 'work',
};

it.each([
  ['the given hour', DATE, 0, 0],
  ['the next full hour today', DATE, undefined, 15],
  ['09:00 on another day', '2027-03-11', undefined, 9],
])('starts at %s', (_, date, hour, expectedHour) => {
  expect(getInitialTimes(date, hour, toLocalTime(DATE, 14, 20))).toEqual({
    start: toTime(expectedHour, date),
    end: toTime(expectedHour + 1, date),
  });
});

it('stays on today late in the evening', () => {
  expect(getInitialTimes(DATE, undefined, toLocalTime(DATE, 23, 30)).start).toBe(toTime(23));
});

it('moves the end with the start', () => {
  expect(getEndAfterMove(VALUES, toTime(23.5))).toBe(toTime(0.5, '2027-03-11'));
});

it('keeps an end that the new start makes valid', () => {
  expect(getEndAfterMove({ start: toTime(9), end: toTime(8) }, toTime(7))).toBe(toTime(8));
});

it('keeps the end within 2100', () => {
  expect(getEndAfterMove(VALUES, toTime(23.5, '2100-12-31'))).toBe(toWallTime('2100-12-31', 1439));
});

it('keeps an event that ends at midnight on one day when it becomes all-day', () => {
  const end = getAllDayEnd({ start: toTime(23), end: toTime(24) });

  expect(toEventDraft({ ...VALUES, allDay: true, end }).schedule).toEqual({
    allDay: true,
    dates: { start: DATE, end: DATE },
  });
});

it.each([
  ['a blank title', { title: '  ' }, 'title'],
  ['an end before the start', { end: toTime(8) }, 'end'],
  ['an all-day end before the start day', { allDay: true, end: toTime(-1) }, 'end'],
])('rejects %s', (_, overrides, field) => {
  const { error } = eventFormSchema.safeParse({ ...VALUES, ...overrides });

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});

it('ignores the times of an all-day event', () => {
  expect(eventFormSchema.safeParse({ ...VALUES, allDay: true, end: toTime(8) }).success).toBe(true);
});

it.each(['2027-03-28', '2027-03-14', '2027-09-26'])(
  'saves no end before a start in the skipped hour of %s',
  (date) => {
    const { schedule } = toEventDraft({
      ...VALUES,
      start: toTime(2.5, date),
      end: toTime(3, date),
    });

    expect(!schedule.allDay && schedule.endTime - schedule.startTime).toBeGreaterThanOrEqual(0);
  },
);
