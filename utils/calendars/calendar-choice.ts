import type { DeviceCalendar } from '@/types/calendars';
import type { Settings } from '@/types/settings';

import { groupBy } from '../collections/group-by';

interface CalendarGroup {
  readonly source: string;
  readonly calendars: readonly DeviceCalendar[];
}

/** The user's choice while it is writable; otherwise a writable one, preferably switched on. */
export function findDefaultCalendar(
  calendars: readonly DeviceCalendar[],
  settings: Pick<Settings, 'defaultCalendarId' | 'disabledCalendarIds'>,
): DeviceCalendar | undefined {
  const writableCalendars = calendars.filter(({ writable }) => writable);
  const enabledCalendars = writableCalendars.filter(
    ({ id }) => !settings.disabledCalendarIds.includes(id),
  );
  return (
    writableCalendars.find(({ id }) => id === settings.defaultCalendarId) ??
    enabledCalendars.find(({ isPrimary }) => isPrimary) ??
    enabledCalendars[0] ??
    writableCalendars[0]
  );
}

export function groupCalendarsBySource(calendars: readonly DeviceCalendar[]): CalendarGroup[] {
  const groups = groupBy(calendars, ({ source }) => source);
  return [...groups].map(([source, sourceCalendars]) => ({ source, calendars: sourceCalendars }));
}
