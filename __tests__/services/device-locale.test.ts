import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceLocale } from '@/services/device-locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])("maps the device's firstWeekday %s to weekStart %i", (firstWeekday, expectedWeekStart) => {
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: null }]);
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: null }]);

  expect(getDeviceLocale().weekStart).toBe(expectedWeekStart);
});
