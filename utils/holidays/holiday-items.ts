import type { DateRange, IsoDate } from '@/types/dates';
import type {
  CustomHoliday,
  HiddenHoliday,
  Holiday,
  HolidayCacheEntry,
  HolidayCountry,
  HolidayItem,
  PublicHolidayItem,
} from '@/types/holidays';

import { containsDate, listYears } from '../dates/date-range';
import { compareByDate, getAnniversary, getYear, parseIsoDate } from '../dates/iso-date';

interface HolidayRecords {
  readonly countries: readonly HolidayCountry[];
  readonly cacheEntries: readonly HolidayCacheEntry[];
  readonly hiddenHolidays: readonly HiddenHoliday[];
  readonly customHolidays: readonly CustomHoliday[];
}

function getDateAndName({ date, name }: Holiday): string {
  return `${date} ${name}`;
}

function serializeKey({ countryCode, holidayKey }: HiddenHoliday): string {
  return `${countryCode} ${holidayKey}`;
}

/** Keeps one holiday for each date and name. */
export function removeDuplicateHolidays<Item extends Holiday>(holidays: readonly Item[]): Item[] {
  return [...new Map(holidays.map((holiday) => [getDateAndName(holiday), holiday])).values()];
}

function buildPublicItems(records: HolidayRecords): PublicHolidayItem[] {
  const hiddenKeys = new Set(records.hiddenHolidays.map(serializeKey));
  const items = new Map<string, PublicHolidayItem>();

  for (const country of records.countries.filter(({ enabled }) => enabled)) {
    const holidays = records.cacheEntries
      .filter(({ holidayCountryId }) => holidayCountryId === country.id)
      .flatMap((entry) => entry.holidays);
    for (const { date, name, holidayKey } of holidays) {
      const dateAndName = getDateAndName({ date, name });
      const previous = items.get(dateAndName);
      const keys = [...(previous?.keys ?? []), { countryCode: country.countryCode, holidayKey }];
      items.set(dateAndName, {
        kind: 'public',
        date,
        name,
        countries: [...new Set([...(previous?.countries ?? []), country])],
        keys,
        isHidden: keys.every((key) => hiddenKeys.has(serializeKey(key))),
      });
    }
  }
  return [...items.values()];
}

export function occursInYear({ date, repeatsYearly }: CustomHoliday, year: number): boolean {
  return repeatsYearly ? year >= getYear(date) : year === getYear(date);
}

function listOccurrenceDates(holiday: CustomHoliday, range: DateRange): IsoDate[] {
  const { month, day } = parseIsoDate(holiday.date);
  return listYears(range)
    .filter((year) => occursInYear(holiday, year))
    .map((year) => getAnniversary(year, month, day));
}

/** The holidays of `range` in date order, hidden ones included. */
export function buildHolidayItems(records: HolidayRecords, range: DateRange): HolidayItem[] {
  const customItems = records.customHolidays.flatMap((holiday) =>
    listOccurrenceDates(holiday, range).map((date): HolidayItem => ({
      ...holiday,
      kind: 'custom',
      date,
    })),
  );
  return [...buildPublicItems(records), ...customItems]
    .filter(({ date }) => containsDate(range, date))
    .sort(compareByDate);
}

export function selectVisibleHolidays(items: readonly HolidayItem[], range: DateRange): Holiday[] {
  return removeDuplicateHolidays(
    items
      .filter(
        (item) => containsDate(range, item.date) && !(item.kind === 'public' && item.isHidden),
      )
      .map(({ date, name }) => ({ date, name })),
  );
}
