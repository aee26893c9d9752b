import type { CalendarSource } from '@/services/calendar/calendar-source';

import type { StandInOptions } from '../scenarios';

export function createFakeCalendarSource(_options: StandInOptions): CalendarSource {
  return {};
}
