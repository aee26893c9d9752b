import { MILLISECONDS_PER_DAY } from '@/constants/dates';
import type { DateRange } from '@/types/dates';
import type { HolidayCacheEntry, HolidayCountry } from '@/types/holidays';

import { listYears } from '../dates/date-range';
import { toSupportedYear } from '../dates/iso-date';

const MAX_CACHE_AGE_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

export function isCacheFresh(entry: HolidayCacheEntry, language: string, now: Date): boolean {
  const age = now.getTime() - Date.parse(entry.fetchedAt);
  // A negative age means that the clock has been set back, so the true age is unknown.
  return entry.language === language && age >= 0 && age <= MAX_CACHE_AGE_MILLISECONDS;
}

export function listYearsToSync(visibleYear: number, visibleWeek: DateRange): number[] {
  return [
    ...new Set([visibleYear, visibleYear + 1, ...listYears(visibleWeek)].map(toSupportedYear)),
  ];
}

export type HolidayStatus =
  | { readonly kind: 'current' | 'loading' }
  /** A country has no cache, and fetching is not possible. */
  | { readonly kind: 'missing'; readonly isPartial: boolean; readonly isOnline: boolean }
  | { readonly kind: 'cached'; readonly fetchedAt: string }
  /** The source has no data for this country and year. */
  | { readonly kind: 'unavailable'; readonly isPartial: boolean; readonly countryCode: string };

interface CountrySyncState {
  readonly country: HolidayCountry;
  readonly cacheEntry: HolidayCacheEntry | undefined;
  readonly hasFetchFailed: boolean;
}

/** `states` has one element for each enabled country, all for the same year. */
export function getHolidayStatus(
  states: readonly CountrySyncState[],
  isOnline: boolean,
): HolidayStatus {
  const isPartial = states.some(({ cacheEntry }) => cacheEntry?.holidays.length);
  const unreachable = states.filter(({ hasFetchFailed }) => hasFetchFailed || !isOnline);
  if (unreachable.some(({ cacheEntry }) => !cacheEntry)) {
    return { kind: 'missing', isPartial, isOnline };
  }

  const [fetchedAt] = unreachable.flatMap(({ cacheEntry }) => cacheEntry?.fetchedAt ?? []).sort();
  if (fetchedAt && isPartial) return { kind: 'cached', fetchedAt };
  if (states.some(({ cacheEntry }) => !cacheEntry)) return { kind: 'loading' };

  const uncovered = states.find(({ cacheEntry }) => cacheEntry?.holidays.length === 0);
  return uncovered
    ? { kind: 'unavailable', isPartial, countryCode: uncovered.country.countryCode }
    : { kind: 'current' };
}
