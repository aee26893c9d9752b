import type { HolidaySource } from '@/services/holidays/holiday-source';

import type { StandInOptions } from '../scenarios';

export function createFakeHolidaySource(_options: StandInOptions): HolidaySource {
  return {};
}
