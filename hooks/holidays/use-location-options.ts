import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getYear } from '@/utils/dates/iso-date';
import { getCountryName, listCountryNames } from '@/utils/holidays/countries';
import { buildLocationOptions, type LocationOption } from '@/utils/holidays/location-search';

import { useLocale } from '../use-locale';
import { useServices } from '../use-services';
import { useToday } from '../use-today';

const LOCATIONS_KEY = 'holiday-locations';
const NETWORK_OPTIONS = { throwOnError: false, refetchOnReconnect: true } as const;

export type LocationOptionsQuery = UseQueryResult<readonly LocationOption[]>;

export function useCountryOptions(): LocationOptionsQuery {
  const { holidaySource } = useServices();
  const { language } = useLocale();
  return useQuery({
    ...NETWORK_OPTIONS,
    queryKey: [LOCATIONS_KEY, 'countries', language],
    queryFn: async () => {
      const countries = (await holidaySource.listCountryCodes()).map((code) => ({
        code,
        name: getCountryName(code, language),
        aliases: [...listCountryNames(code, language), ...listCountryNames(code, 'en')],
      }));
      return buildLocationOptions(countries, language);
    },
  });
}

export function useRegionOptions(countryCode: string): LocationOptionsQuery {
  const { holidaySource } = useServices();
  const { language } = useLocale();
  const year = getYear(useToday());
  return useQuery({
    ...NETWORK_OPTIONS,
    queryKey: [LOCATIONS_KEY, 'regions', countryCode, year, language],
    queryFn: async () => {
      const regions = await holidaySource.listRegions({ countryCode, year, language });
      return buildLocationOptions(
        regions.map((region) => ({ ...region, aliases: [region.code] })),
        language,
      );
    },
  });
}
