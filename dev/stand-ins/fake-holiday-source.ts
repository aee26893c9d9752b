import type { HolidayRequest, HolidaySource } from '@/services/holidays/holiday-source';
import type { IsoDate } from '@/types/dates';
import type { HolidayRegion, PublicHoliday } from '@/types/holidays';
import { addDays } from '@/utils/dates/iso-date';

import type { StandInOptions } from '../scenarios';

interface HolidayRule {
  readonly name: string;
  /** `MM-DD`, or the number of days after Easter Sunday. */
  readonly day: string | number;
  readonly region?: string;
}

interface FakeCountry {
  readonly regions: readonly HolidayRegion[];
  readonly rules: readonly HolidayRule[];
}

/** The fake has no data for other years. */
const EASTER_SUNDAYS: Readonly<Record<number, IsoDate>> = {
  2025: '2025-04-20',
  2026: '2026-04-05',
  2027: '2027-03-28',
  2028: '2028-04-16',
};

const COUNTRIES: Readonly<Record<string, FakeCountry>> = {
  DEU: {
    regions: [
      { code: 'BY', name: 'Bavaria' },
      { code: 'BE', name: 'Berlin' },
    ],
    rules: [
      { name: "New Year's Day", day: '01-01' },
      { name: 'Epiphany', day: '01-06', region: 'BY' },
      { name: "Women's Day", day: '03-08', region: 'BE' },
      { name: 'Good Friday', day: -2 },
      { name: 'Easter Monday', day: 1 },
      { name: 'Labour Day', day: '05-01' },
      { name: 'Ascension Day', day: 39 },
      { name: 'Whit Monday', day: 50 },
      { name: 'Corpus Christi', day: 60, region: 'BY' },
      { name: 'German Unity Day', day: '10-03' },
      { name: "All Saints' Day", day: '11-01', region: 'BY' },
      { name: 'Christmas Day', day: '12-25' },
      { name: 'Second Day of Christmas', day: '12-26' },
    ],
  },
  BEL: {
    regions: [],
    rules: [
      { name: "New Year's Day", day: '01-01' },
      { name: 'Easter Monday', day: 1 },
      { name: 'Labour Day', day: '05-01' },
      { name: 'Ascension Day', day: 39 },
      { name: 'Whit Monday', day: 50 },
      { name: 'National Day', day: '07-21' },
      { name: 'Assumption Day', day: '08-15' },
      { name: "All Saints' Day", day: '11-01' },
      { name: 'Armistice Day', day: '11-11' },
      { name: 'Christmas Day', day: '12-25' },
    ],
  },
};

function buildHolidays({ countryCode, region, year }: HolidayRequest): PublicHoliday[] {
  const easterSunday = EASTER_SUNDAYS[year];
  if (!easterSunday) return [];
  return (COUNTRIES[countryCode]?.rules ?? [])
    .filter((rule) => rule.region === undefined || rule.region === region)
    .map(({ name, day }) => ({
      date: typeof day === 'string' ? `${year}-${day}` : addDays(easterSunday, day),
      name,
      holidayKey: name,
    }));
}

export function createFakeHolidaySource({ scenario }: StandInOptions): HolidaySource {
  async function respondWith<Result>(result: Result): Promise<Result> {
    if (scenario === 'service-errors') throw new TypeError('Network request failed');
    return result;
  }

  return {
    listCountryCodes: () => respondWith(Object.keys(COUNTRIES)),
    listRegions: ({ countryCode }) => respondWith(COUNTRIES[countryCode]?.regions ?? []),
    listHolidays: (request) => respondWith(buildHolidays(request)),
  };
}
