import type { IsoDate } from './dates';

export interface HolidayCountry {
  readonly id: string;
  /** ISO 3166-1 alpha-3. */
  readonly countryCode: string;
  /** Subdivision code without the country prefix, such as `BY`. */
  readonly region: string | null;
  readonly regionName: string | null;
  readonly enabled: boolean;
}

export interface PublicHoliday {
  readonly date: IsoDate;
  readonly name: string;
  /** Stable across years, refetches and languages. */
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
