// The package's index would also bundle its other tables.
import { iso31662 } from 'iso-3166/2.js';
import { z } from 'zod';

import { getYear } from '@/utils/dates/iso-date';
import { toAlpha2, toCountryCode } from '@/utils/holidays/countries';
import { removeDuplicateHolidays } from '@/utils/holidays/holiday-items';

import type { HolidaySource } from './holiday-source';
import { runWithTimeout } from './request-timeout';

/** Nager.Date's answers for a country or a year that it does not cover. */
const NO_DATA_STATUSES = [204, 400, 404];

const countriesSchema = z.array(z.object({ countryCode: z.string() })).min(1);

const recordSchema = z.object({
  date: z.iso.date(),
  name: z.string().min(1),
  nationalHoliday: z.boolean(),
  subdivisionCodes: z.array(z.string()).nullish(),
  holidayTypes: z.array(z.string()),
});

type NagerRecord = z.infer<typeof recordSchema>;

/** `iso-3166` puts these on one level with the provinces or councils that they contain. */
const TOP_LEVEL_CODES: Readonly<Record<string, readonly string[]>> = {
  BE: ['BE-BRU', 'BE-VLG', 'BE-WAL'],
  GB: ['GB-ENG', 'GB-NIR', 'GB-SCT', 'GB-WLS'],
};

function listTopLevelCodes(alpha2: string): readonly string[] {
  return (
    TOP_LEVEL_CODES[alpha2] ??
    iso31662.filter(({ parent }) => parent === alpha2).map(({ code }) => code)
  );
}

/** `code` and its parents, such as `ES-B` and `ES-CT`. */
function listEnclosingCodes(code: string): string[] {
  const parent = iso31662.find((subdivision) => subdivision.code === code)?.parent;
  return parent?.includes('-') ? [code, ...listEnclosingCodes(parent)] : [code];
}

function filterByRegion(
  records: readonly NagerRecord[],
  alpha2: string,
  region: string | null,
): NagerRecord[] {
  const topLevelCodes = listTopLevelCodes(alpha2);
  const regionCodes = region === null ? [] : listEnclosingCodes(`${alpha2}-${region}`);
  return records.filter(({ nationalHoliday, subdivisionCodes }) => {
    const isListed = (code: string): boolean => subdivisionCodes?.includes(code) ?? false;
    const listsEverySubdivision = topLevelCodes.length > 0 && topLevelCodes.every(isListed);
    return nationalHoliday || listsEverySubdivision || regionCodes.some(isListed);
  });
}

export function createNagerHolidaySource(
  baseUrl: string,
  timeoutMilliseconds?: number,
): HolidaySource {
  function fetchList(path: string): Promise<unknown> {
    const url = `${baseUrl}/api/v4/${path}`;
    return runWithTimeout(async (signal) => {
      const response = await fetch(url, { signal });
      if (NO_DATA_STATUSES.includes(response.status)) return [];
      if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`);
      return response.json();
    }, timeoutMilliseconds);
  }

  async function fetchPublicRecords(alpha2: string, year: number): Promise<NagerRecord[]> {
    return z
      .array(recordSchema)
      .parse(await fetchList(`Holidays/${alpha2}/${year}`))
      .filter(
        ({ date, holidayTypes }) => holidayTypes.includes('Public') && getYear(date) === year,
      );
  }

  return {
    async listCountryCodes() {
      return countriesSchema
        .parse(await fetchList('Countries/Available'))
        .flatMap(({ countryCode }) => toCountryCode(countryCode) ?? []);
    },

    // Nager.Date has no region list. A country has regions when its holidays name some.
    async listRegions({ countryCode, year }) {
      const alpha2 = toAlpha2(countryCode);
      const records = await fetchPublicRecords(alpha2, year);
      const listedCodes = records.flatMap((record) => record.subdivisionCodes ?? []);
      if (listedCodes.length === 0) return [];
      const codes = new Set([...listTopLevelCodes(alpha2), ...listedCodes]);
      return iso31662
        .filter(({ code }) => codes.has(code))
        .map(({ code, name }) => ({ code: code.slice(`${alpha2}-`.length), name }));
    },

    async listHolidays({ countryCode, region, year }) {
      const alpha2 = toAlpha2(countryCode);
      const records = filterByRegion(await fetchPublicRecords(alpha2, year), alpha2, region);
      return removeDuplicateHolidays(
        records.map(({ date, name }) => ({ date, name, holidayKey: name })),
      );
    },
  };
}
