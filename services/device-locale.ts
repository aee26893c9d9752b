import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/types/dates';
import type { DeviceLocale } from '@/types/settings';

const MONDAY = 1;

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locales[0].regionCode,
    // `firstWeekday` counts from 1 for Sunday.
    weekStart: firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Weekday),
    uses24HourClock: uses24hourClock,
  };
}
