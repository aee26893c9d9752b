import { ExpoCalendar } from 'expo-calendar';

import { createDeviceCalendarSource } from '@/services/calendar/device-calendar-source';
import { getYearRange } from '@/utils/dates/date-range';

// The native module does not exist under Jest.
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendar: { get: jest.fn() },
  getCalendars: async () => [{ id: 'work' }],
  getDefaultCalendarSync: () => {
    throw new Error('There is no default calendar');
  },
}));

const YEAR = getYearRange(2027);
const listEvents = jest.fn();

beforeEach(() => {
  listEvents.mockReset().mockResolvedValue([]);
  jest.mocked(ExpoCalendar.get).mockResolvedValue({ listEvents } as unknown as ExpoCalendar);
});

it('lists the calendars when the system has no default one', async () => {
  expect(await createDeviceCalendarSource().listCalendars()).toMatchObject([{ isPrimary: false }]);
});

it('queries one calendar after another', async () => {
  const source = createDeviceCalendarSource();
  const steps: string[] = [];
  listEvents.mockImplementation(async () => {
    steps.push('start');
    await new Promise(setImmediate);
    steps.push('end');
    return [];
  });

  await Promise.all([source.listEvents('work', YEAR), source.listEvents('family', YEAR)]);

  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

it('queries the next calendar after one has failed', async () => {
  const source = createDeviceCalendarSource();
  listEvents.mockRejectedValueOnce(new Error('The recurrence rule is malformed'));

  const results = await Promise.allSettled([
    source.listEvents('work', YEAR),
    source.listEvents('family', YEAR),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it('skips a query that is aborted before it starts', async () => {
  const controller = new AbortController();
  const result = createDeviceCalendarSource().listEvents('work', YEAR, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(listEvents).not.toHaveBeenCalled();
});
