import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useHolidayCountries } from '@/hooks/holidays/use-holiday-countries';
import { useCountryOptions } from '@/hooks/holidays/use-location-options';
import { useLocale } from '@/hooks/use-locale';
import { toCountryCode } from '@/utils/holidays/countries';

import { CountryFlag } from './CountryFlag';
import { LocationList } from './LocationList';

interface CountryStepProps {
  readonly onChoose: (countryCode: string) => void;
}

export function CountryStep({ onChoose }: CountryStepProps): ReactElement {
  const { t } = useTranslation();
  const { deviceLocale } = useLocale();
  const optionsQuery = useCountryOptions();
  const addedCodes = new Set(useHolidayCountries()?.map(({ countryCode }) => countryCode));
  const deviceCountryCode = toCountryCode(deviceLocale.regionCode ?? '');
  const deviceCountry = optionsQuery.data?.find(({ code }) => code === deviceCountryCode);

  return (
    <Screen>
      <ScreenHeader kind="modal" title={t('holidays.addCountry')} />
      <LocationList
        optionsQuery={optionsQuery}
        title={t('holidays.picker.allCountries')}
        searchLabel={t('holidays.picker.searchCountries')}
        addedCodes={addedCodes}
        renderLeading={({ code }) => <CountryFlag countryCode={code} />}
        onChoose={({ code }) => onChoose(code)}
        defaultChoice={
          deviceCountry && (
            <Section title={t('holidays.picker.deviceRegion')}>
              <ListRow
                title={deviceCountry.name}
                value={addedCodes.has(deviceCountry.code) ? t('holidays.picker.added') : undefined}
                leading={<CountryFlag countryCode={deviceCountry.code} />}
                onPress={() => onChoose(deviceCountry.code)}
              />
            </Section>
          )
        }
      />
    </Screen>
  );
}
