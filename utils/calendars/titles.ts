import type { TFunction } from 'i18next';

import type { DeviceCalendar, DeviceEvent } from '@/types/calendars';

export function getEventTitle(event: DeviceEvent, t: TFunction): string {
  return event.title || t('calendars.untitledEvent');
}

export function getCalendarTitle(calendar: DeviceCalendar, t: TFunction): string {
  return calendar.title || t('calendars.untitledCalendar');
}
