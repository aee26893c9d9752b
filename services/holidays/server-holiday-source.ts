import createClient from 'openapi-fetch';
import { z } from 'zod';

import { toAlpha2, toCountryCode } from '@/utils/holidays/countries';

import type { components, paths } from './api.generated';
import type { HolidaySource } from './holiday-source';
import { runWithTimeout } from './request-timeout';

type Schemas = components['schemas'];

const textSchema = z.string().min(1);

const countryListSchema = z.object({
  countries: z.array(
    z.object({
      code: textSchema,
      name: textSchema,
      regions: z.array(z.object({ code: textSchema, name: textSchema })),
    }),
  ),
}) satisfies z.ZodType<Schemas['CountryList']>;

const holidayListSchema = z.object({
  holidays: z.array(z.object({ date: z.iso.date(), name: textSchema, holiday_key: textSchema })),
}) satisfies z.ZodType<Schemas['HolidayList']>;

/** Tells the server's "unknown country or region" from a proxy's error with the same status. */
const unknownLocationSchema = z.object({
  code: z.literal([404, 422]),
  parameter: z.enum(['alpha2', 'region']),
});

function createStatusError({ url, status }: Response): Error {
  return new Error(`GET ${url} returned status=${status}`);
}

export function createServerHolidaySource(
  baseUrl: string,
  timeoutMilliseconds?: number,
): HolidaySource {
  const client = createClient<paths>({ baseUrl });

  async function fetchCountries(language?: string): Promise<Schemas['Country'][]> {
    const { data, response } = await runWithTimeout(
      (signal) => client.GET('/api/v1/countries', { params: { query: { language } }, signal }),
      timeoutMilliseconds,
    );
    if (!response.ok) throw createStatusError(response);
    return countryListSchema.parse(data).countries;
  }

  return {
    async listCountryCodes() {
      return (await fetchCountries()).flatMap(({ code }) => toCountryCode(code) ?? []);
    },

    async listRegions({ countryCode, language }) {
      const alpha2 = toAlpha2(countryCode);
      return (await fetchCountries(language)).find(({ code }) => code === alpha2)?.regions ?? [];
    },

    async listHolidays({ countryCode, region, year, language }) {
      const params = {
        path: { alpha2: toAlpha2(countryCode) },
        query: { year, region: region ?? undefined, language },
      };
      const { data, error, response } = await runWithTimeout(
        (signal) => client.GET('/api/v1/countries/{alpha2}/holidays', { params, signal }),
        timeoutMilliseconds,
      );
      if (unknownLocationSchema.safeParse(error).success) return [];
      if (!response.ok) throw createStatusError(response);
      return holidayListSchema
        .parse(data)
        .holidays.map(({ date, name, holiday_key }) => ({ date, name, holidayKey: holiday_key }));
    },
  };
}
