import type { HolidayRegion, PublicHoliday } from '@/types/holidays';

export interface RegionRequest {
  /** ISO 3166-1 alpha-3. */
  readonly countryCode: string;
  readonly year: number;
  readonly language: string;
}

export interface HolidayRequest extends RegionRequest {
  /** Null asks for the nationwide holidays only. */
  readonly region: string | null;
}

/** Each call rejects on a network error, a timeout, a server error or a malformed response. */
export interface HolidaySource {
  /** ISO 3166-1 alpha-3. */
  readonly listCountryCodes: () => Promise<readonly string[]>;
  readonly listRegions: (request: RegionRequest) => Promise<readonly HolidayRegion[]>;
  /** Empty when the source has no data for `request`. */
  readonly listHolidays: (request: HolidayRequest) => Promise<readonly PublicHoliday[]>;
}
