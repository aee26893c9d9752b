import { getEventColors, type EventColors } from '@/utils/calendars/event-colors';

import { useTheme } from '../use-theme';
import { useCalendars } from './use-calendars';

/** Returns the lookup of a calendar's colors in the current theme. */
export function useEventColors(): (calendarId: string) => EventColors {
  const theme = useTheme();
  const { calendars } = useCalendars();
  const colorsById = new Map(calendars.map(({ id, color }) => [id, getEventColors(color, theme)]));
  return (calendarId) => colorsById.get(calendarId) ?? getEventColors(theme.colors.accent, theme);
}
