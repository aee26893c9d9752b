import type { IsoDate } from './dates';

/** An id always names one country and region: changing the region creates a new record. */
export interface HolidayCountry {
  readonly id: string;
  /** ISO 3166-1 alpha-3. */
  readonly countryCode: string;
  /** Subdivision code without the country prefix, such as `BY`. */
  readonly region: string | null;
  readonly regionName: string | null;
  readonly enabled: boolean;
}

export interface HolidayRegion {
  readonly code: string;
  readonly name: string;
}

export interface PublicHoliday {
  readonly date: IsoDate;
  readonly name: string;
  /** Stable across years, refetches and languages. */
  readonly holidayKey: string;
}

export interface HolidayCacheEntry {
  readonly holidayCountryId: string;
  readonly year: number;
  readonly language: string;
  readonly holidays: readonly PublicHoliday[];
  readonly fetchedAt: string;
}

export interface HiddenHoliday {
  readonly countryCode: string;
  readonly holidayKey: string;
}

export interface CustomHoliday {
  readonly id: string;
  readonly name: string;
  readonly date: IsoDate;
  readonly repeatsYearly: boolean;
}

/** A public or custom holiday on one day. */
export interface Holiday {
  readonly date: IsoDate;
  readonly name: string;
}

/** One date and name, with every country that has it. */
export interface PublicHolidayItem extends Holiday {
  readonly kind: 'public';
  readonly countries: readonly HolidayCountry[];
  /** The records that hide this item. */
  readonly keys: readonly HiddenHoliday[];
  readonly isHidden: boolean;
}

interface CustomHolidayItem extends Holiday {
  readonly kind: 'custom';
  readonly id: string;
  readonly repeatsYearly: boolean;
}

export type HolidayItem = PublicHolidayItem | CustomHolidayItem;
