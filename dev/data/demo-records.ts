import { MARKER_COLORS } from '@/constants/theme';
import type { Birthday } from '@/types/birthdays';
import type { IsoDate } from '@/types/dates';
import type { MarkerType } from '@/types/markers';
import { listDates } from '@/utils/dates/date-range';
import { getWeekday } from '@/utils/dates/iso-date';

import { createSampleId, type SampleRecords } from './records';

const [yellow, , , pink, violet, blue, mint, , , slate] = MARKER_COLORS;

interface DemoMarker extends Pick<MarkerType, 'name' | 'color' | 'style' | 'limit'> {
  /** `MM-DD/MM-DD` ranges, separated by spaces. */
  readonly ranges: string;
  readonly weekdays?: readonly number[];
}

const MARKERS: readonly DemoMarker[] = [
  {
    name: 'Vacation',
    color: yellow.fill,
    style: 'fill',
    limit: { kind: 'yearly', dayCount: 30, counting: 'workingDays' },
    ranges: '03-30/04-02 05-18/05-21 08-02/08-13 12-27/12-31',
  },
  {
    name: 'Travel',
    color: mint.fill,
    style: 'fill',
    limit: null,
    ranges: '02-08/02-12 06-14/06-18 08-11/08-13 10-04/10-13',
  },
  {
    name: 'On call',
    color: violet.fill,
    style: 'outline',
    limit: null,
    ranges: '01-18/01-24 07-05/07-11 11-08/11-14',
  },
  {
    name: 'Gym',
    color: pink.fill,
    style: 'dot',
    limit: null,
    ranges: '01-04/03-25',
    weekdays: [2, 4],
  },
  { name: 'Exams', color: blue.fill, style: 'underline', limit: null, ranges: '09-13/09-17' },
  { name: 'Sick', color: slate.fill, style: 'strike', limit: null, ranges: '04-19/04-21' },
];

const NOTES = {
  '01-15': 'Book the ferry before prices go up.',
  '03-10': 'Car inspection is due. Ask about the summer tyres.',
  '05-12': 'Bring the insurance card. Pick up the cake on the way home.',
  '06-25': 'Café by the lake: table for six at 19:00.',
  '09-28': 'Last day to cancel the gym contract.',
  '12-08': 'Post the parcels.',
};

const BIRTHDAYS: readonly Omit<Birthday, 'id' | 'notificationId'>[] = [
  { name: 'Jonas', month: 1, day: 27, birthYear: 2019, reminder: '1d' },
  { name: 'Lea', month: 2, day: 29, birthYear: 1996, reminder: '0d' },
  { name: 'Mara', month: 5, day: 12, birthYear: 1992, reminder: '7d' },
  { name: 'Uncle Theo', month: 7, day: 23, birthYear: null, reminder: 'none' },
  { name: 'Priya', month: 9, day: 4, birthYear: 1986, reminder: 'none' },
  { name: 'Grandma', month: 11, day: 19, birthYear: 1939, reminder: '1d' },
];

function listMarkedDates({ ranges, weekdays }: DemoMarker, year: number): IsoDate[] {
  return ranges
    .split(' ')
    .map((range) => range.split('/'))
    .flatMap(([start, end]) => listDates({ start: `${year}-${start}`, end: `${year}-${end}` }))
    .filter((date) => weekdays?.includes(getWeekday(date)) ?? true);
}

export function createDemoRecords(year: number): SampleRecords {
  const timestamp = `${year}-01-01T09:00:00.000Z`;
  return {
    markerTypes: MARKERS.map(({ name, color, style, limit }, index) => ({
      id: createSampleId(1, index),
      name,
      color,
      style,
      limit,
      sortOrder: index,
      createdAt: timestamp,
    })),
    dayMarks: MARKERS.flatMap((marker, markerIndex) =>
      listMarkedDates(marker, year).map((date, index) => ({
        id: createSampleId(2, markerIndex * 1000 + index),
        markerTypeId: createSampleId(1, markerIndex),
        date,
        isHalfDay: false,
      })),
    ),
    dayNotes: Object.entries(NOTES).map(([monthDay, text]) => ({
      date: `${year}-${monthDay}`,
      text,
      updatedAt: timestamp,
    })),
    holidayCountries: [
      {
        id: createSampleId(3, 0),
        countryCode: 'DEU',
        region: 'BY',
        regionName: 'Bavaria',
        enabled: true,
      },
    ],
    customHolidays: [
      { id: createSampleId(4, 0), name: 'Company day', date: `${year}-07-16`, repeatsYearly: true },
    ],
    birthdays: BIRTHDAYS.map((birthday, index) => ({
      ...birthday,
      id: createSampleId(5, index),
      notificationId: null,
    })),
  };
}
