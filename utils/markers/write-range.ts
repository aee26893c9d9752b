import { MAX_DATE } from '@/constants/dates';
import { MAX_WRITE_YEAR_COUNT } from '@/constants/markers';
import type { DateRange, IsoDate } from '@/types/dates';

import { getAnniversary, parseIsoDate } from '../dates/iso-date';

/** The last day that a write starting on `start` may change. */
export function getLastWritableDate(start: IsoDate): IsoDate {
  const { year, month, day } = parseIsoDate(start);
  const anniversary = getAnniversary(year + MAX_WRITE_YEAR_COUNT, month, day);
  return anniversary < MAX_DATE ? anniversary : MAX_DATE;
}

export function isWritableRange({ start, end }: DateRange): boolean {
  return end <= getLastWritableDate(start);
}
