import type { NativeEvent } from '@/services/calendar/event-mapping';
import type { DeviceCalendar } from '@/types/calendars';
import type { IsoDate } from '@/types/dates';
import { addDays, getWeekday, getYear, toEpochDay, toLocalTime } from '@/utils/dates/iso-date';

import type { Scenario } from '../scenarios';

export const SAMPLE_CALENDARS: readonly DeviceCalendar[] = [
  { id: 'personal', title: 'Personal', color: '#0E8F6B', source: 'iCloud' },
  { id: 'family', title: 'Family', color: '#D2620A', source: 'iCloud' },
  { id: 'work', title: 'Work', color: '#2D6FE0', source: 'alex@example.com' },
].map((calendar) => ({ ...calendar, writable: true, isPrimary: calendar.id === 'personal' }));

/** `duration` is in hours; without a `startHour` the event is all-day and it is in days. */
type Template = readonly [
  calendarId: string,
  title: string,
  startHour: number | null,
  duration: number,
];

/** No sample event lasts longer. */
export const MAX_SAMPLE_DAY_COUNT = 7;

const DETAILS: Readonly<Record<string, Pick<NativeEvent, 'location' | 'notes'>>> = {
  Dentist: { location: 'Dr. Keller, Lindenstraße 14', notes: 'Check-up and cleaning.' },
  'Plan Q3': {
    location: 'Room 4.02',
    notes: 'Agree on the three goals for the quarter.\nBring last year’s numbers.',
  },
  Lunch: { location: 'Trattoria da Nina' },
  Swim: { location: 'North pool' },
};

const WORKDAY_EVENTS: readonly Template[] = [
  ['work', 'Stand-up', 9, 0.75],
  ['work', 'Budget call', 10, 1.5],
  ['work', 'Design review', 13, 2],
  ['work', 'Demo', 14, 1.5],
  ['work', '1:1 Sam', 16, 0.5],
  ['family', 'Lunch', 12, 1],
  ['personal', 'Swim', 17, 1],
  ['personal', 'Choir', 19, 1.5],
];

const WEEKEND_EVENTS: readonly Template[] = [
  ['family', 'Market', 10, 2],
  ['personal', 'Hike', 13, 3],
  ['family', 'Dinner', 18.5, 2],
];

/** By `MM-DD`; these replace the generated events. */
const FIXED_EVENTS: Readonly<Record<string, readonly Template[]>> = {
  '01-07': [
    ['family', 'Ski weekend', null, 3],
    ['work', 'Kick-off', 9, 2],
  ],
  '01-10': [
    ['family', 'Brunch', 10.5, 2],
    ['personal', 'Run', 15, 1],
  ],
  '02-07': [['work', 'Night train', 21.5, 10]],
  '05-10': [
    ['work', 'Stand-up', 9, 0.75],
    ['work', 'Design review', 13, 2],
  ],
  '05-11': [
    ['work', 'Budget call', 10, 1.5],
    ['personal', 'Swim', 17, 1],
  ],
  '05-12': [
    ['personal', 'Dentist', 8.5, 1],
    ['work', 'Plan Q3', 11, 2],
    ['family', 'Lunch', 13, 1],
  ],
  '05-13': [
    ['family', 'Parents visiting', null, 4],
    ['work', 'Team offsite', 9, 3],
    ['family', 'Vet', 15, 1],
  ],
  '05-14': [
    ['work', 'Stand-up', 9, 0.75],
    ['work', 'Demo', 14, 1.5],
  ],
  '05-15': [
    ['family', 'Market', 10, 2.5],
    ['personal', 'Fair', 14, 2],
    ['family', 'Tea', 15, 1.5],
  ],
  '05-16': [['personal', 'Hike', 15, 2]],
  '06-15': [['work', 'Conference', null, 3]],
  '12-29': [['family', 'Cabin', null, 6]],
};

const FIRST_LAUNCH_EVENTS: Readonly<Record<string, readonly Template[]>> = {
  '03-10': [
    ['personal', 'Dentist', 8.5, 1],
    ['work', 'Plan Q3', 11, 2],
    ['family', 'Lunch', 13, 1],
  ],
  '03-11': [['personal', 'Swim', 17, 1]],
};

/** Each generated event's probability, by month. */
const DEMO_PROBABILITIES = [0.14, 0.09, 0.05, 0.15, 0.07, 0.09, 0.06, 0.04, 0.13, 0.08, 0.22, 0.07];
const LARGE_PEAK_DAY = '03-10';
const LARGE_PEAK_EVENT_COUNT = 40;

/** In [0, 1), and the same for the same arguments. */
function getPseudorandom(date: IsoDate, index: number): number {
  const value = Math.sin(toEpochDay(date) * 12.9898 + index * 78.233) * 43_758.5453;
  return value - Math.floor(value);
}

function listDemoTemplates(date: IsoDate): readonly Template[] {
  const probability = DEMO_PROBABILITIES[Number(date.slice(5, 7)) - 1] ?? 0;
  const candidates = getWeekday(date) % 6 === 0 ? WEEKEND_EVENTS : WORKDAY_EVENTS;
  return (
    FIXED_EVENTS[date.slice(5)] ??
    candidates.filter((_, index) => getPseudorandom(date, index) < probability)
  );
}

/** About 5,000 events a year. */
function listLargeTemplates(date: IsoDate): Template[] {
  const eventCount = date.endsWith(LARGE_PEAK_DAY)
    ? LARGE_PEAK_EVENT_COUNT
    : 7 + Math.floor(getPseudorandom(date, -1) * 14.3);
  return Array.from({ length: eventCount }, (_, index) => {
    const [calendarId, title, , hours] = WORKDAY_EVENTS[index % WORKDAY_EVENTS.length] as Template;
    const random = getPseudorandom(date, index);
    return random < 0.08
      ? [calendarId, title, null, 1 + (index % 3)]
      : [calendarId, title, 6 + Math.floor(random * 30) / 2, hours];
  });
}

function listTemplates(scenario: Scenario, date: IsoDate, year: number): readonly Template[] {
  if (scenario === 'large-dataset') return listLargeTemplates(date);
  if (scenario !== 'first-launch') return listDemoTemplates(date);
  return getYear(date) === year ? (FIRST_LAUNCH_EVENTS[date.slice(5)] ?? []) : [];
}

/** The events of `calendarId` that start on `date`, shaped as on iOS. */
export function listSampleEvents(
  scenario: Scenario,
  calendarId: string,
  date: IsoDate,
  currentYear: number,
): NativeEvent[] {
  return listTemplates(scenario, date, currentYear)
    .filter((template) => template[0] === calendarId)
    .map(([, title, startHour, duration], index) => ({
      id: `sample-${index}`,
      title,
      ...DETAILS[title],
      allDay: startHour === null,
      startDate: toLocalTime(date, 0, (startHour ?? 0) * 60),
      endDate:
        startHour === null
          ? toLocalTime(addDays(date, duration - 1), 23, 59)
          : toLocalTime(date, 0, (startHour + duration) * 60),
    }));
}
