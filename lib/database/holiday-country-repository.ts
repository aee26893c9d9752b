import { eq } from 'drizzle-orm';

import type { HolidayCacheEntry, HolidayCountry } from '@/types/holidays';

import { runBatch, splitIntoChunks } from './batch';
import type { Database } from './database';
import { holidayCache, holidayCountries } from './schema';

export async function listHolidayCountries(database: Database): Promise<HolidayCountry[]> {
  return database
    .select()
    .from(holidayCountries)
    .orderBy(holidayCountries.countryCode, holidayCountries.regionName);
}

interface AddOptions {
  /** The record that the new one replaces. Its cache is deleted with it. */
  readonly replacedId?: string;
  readonly cacheEntries?: readonly HolidayCacheEntry[];
}

/** When a record with the same country and region exists, enables that one instead. */
export async function addHolidayCountry(
  database: Database,
  country: HolidayCountry,
  { replacedId, cacheEntries = [] }: AddOptions = {},
): Promise<void> {
  const existing = (await listHolidayCountries(database)).find(
    ({ countryCode, region }) => countryCode === country.countryCode && region === country.region,
  );
  const deletions =
    replacedId === undefined || replacedId === existing?.id
      ? []
      : [database.delete(holidayCountries).where(eq(holidayCountries.id, replacedId))];
  const writes = existing
    ? [
        database
          .update(holidayCountries)
          .set({ enabled: true })
          .where(eq(holidayCountries.id, existing.id)),
      ]
    : [
        database.insert(holidayCountries).values(country),
        ...splitIntoChunks(cacheEntries).map((rows) => database.insert(holidayCache).values(rows)),
      ];
  await runBatch(database, [...deletions, ...writes]);
}

export async function setHolidayCountryEnabled(
  database: Database,
  id: string,
  enabled: boolean,
): Promise<void> {
  await database.update(holidayCountries).set({ enabled }).where(eq(holidayCountries.id, id));
}

/** Returns the cache entries that were deleted with the country, so that Undo works offline. */
export async function deleteHolidayCountry(
  database: Database,
  id: string,
): Promise<HolidayCacheEntry[]> {
  const [cacheEntries] = await database.batch([
    database.delete(holidayCache).where(eq(holidayCache.holidayCountryId, id)).returning(),
    database.delete(holidayCountries).where(eq(holidayCountries.id, id)),
  ]);
  return cacheEntries;
}
