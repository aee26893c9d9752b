import {
  findHolidayCacheEntry,
  saveHolidayCacheEntry,
} from '@/lib/database/holiday-cache-repository';
import {
  addHolidayCountry,
  deleteHolidayCountry,
  listHolidayCountries,
} from '@/lib/database/holiday-country-repository';

import { buildCacheEntry, buildHolidayCountry } from '../../support/holidays';
import { createTestDatabase } from '../../support/test-database';

const BAVARIA = buildHolidayCountry();
const BERLIN = buildHolidayCountry({ region: 'BE', regionName: 'Berlin' });
const ENTRY = buildCacheEntry(BAVARIA);

async function createDatabaseWithBavaria() {
  const context = await createTestDatabase();
  await addHolidayCountry(context.database, BAVARIA, { cacheEntries: [ENTRY] });
  return context;
}

it('enables the existing record when a country and region are added again', async () => {
  const { database } = await createTestDatabase();
  await addHolidayCountry(database, { ...BAVARIA, enabled: false });
  await addHolidayCountry(database, buildHolidayCountry());
  expect(await listHolidayCountries(database)).toEqual([BAVARIA]);
});

it('keeps two regions of one country', async () => {
  const { database } = await createDatabaseWithBavaria();
  await addHolidayCountry(database, BERLIN);
  expect(await listHolidayCountries(database)).toEqual([BAVARIA, BERLIN]);
});

it('drops the cache of a replaced region', async () => {
  const { database } = await createDatabaseWithBavaria();
  await addHolidayCountry(database, BERLIN, { replacedId: BAVARIA.id });
  expect(await findHolidayCacheEntry(database, BAVARIA.id, 2027)).toBeNull();
});

it('keeps the cache when a region is replaced by itself', async () => {
  const { database } = await createDatabaseWithBavaria();
  await addHolidayCountry(database, buildHolidayCountry(), { replacedId: BAVARIA.id });
  expect(await findHolidayCacheEntry(database, BAVARIA.id, 2027)).toEqual(ENTRY);
});

it('keeps the old region when saving the new one fails', async () => {
  const { database, failOn } = await createDatabaseWithBavaria();
  failOn(/^insert/);
  await expect(addHolidayCountry(database, BERLIN, { replacedId: BAVARIA.id })).rejects.toThrow();
  expect(await listHolidayCountries(database)).toEqual([BAVARIA]);
});

it('returns the cache entries of a deleted country', async () => {
  const { database } = await createDatabaseWithBavaria();
  expect(await deleteHolidayCountry(database, BAVARIA.id)).toEqual([ENTRY]);
});

it('rejects a cache entry for a deleted country', async () => {
  const { database } = await createDatabaseWithBavaria();
  await deleteHolidayCountry(database, BAVARIA.id);
  await expect(saveHolidayCacheEntry(database, ENTRY)).rejects.toThrow();
});
