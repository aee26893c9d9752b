import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useHolidayCountries, type CountryChoice } from '@/hooks/holidays/use-holiday-countries';
import { useRegionOptions } from '@/hooks/holidays/use-location-options';
import { useLocale } from '@/hooks/use-locale';
import { getCountryName } from '@/utils/holidays/countries';

import { CountryFlag } from './CountryFlag';
import { LocationList } from './LocationList';

interface RegionStepProps {
  readonly countryCode: string;
  /** True when this is the only step, for a country that has been added before. */
  readonly isEditing?: boolean;
  readonly onChoose: (choice: CountryChoice) => void;
}

export function RegionStep({
  countryCode,
  isEditing = false,
  onChoose,
}: RegionStepProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const optionsQuery = useRegionOptions(countryCode);
  const addedCodes = new Set(
    useHolidayCountries()
      ?.filter((country) => country.countryCode === countryCode)
      .map(({ region }) => region),
  );
  const hasNoRegions = optionsQuery.data?.length === 0;

  const chooseNationwide = (): void => onChoose({ countryCode, region: null });
  const skipStep = useEffectEvent(chooseNationwide);
  useEffect(() => {
    if (hasNoRegions && !isEditing) skipStep();
  }, [hasNoRegions, isEditing]);

  return (
    <Screen>
      <ScreenHeader
        kind={isEditing ? 'modal' : 'pushed'}
        title={getCountryName(countryCode, language)}
      />
      <LocationList
        optionsQuery={optionsQuery}
        title={t('holidays.picker.regions')}
        searchLabel={t('holidays.picker.searchRegions')}
        addedCodes={addedCodes}
        onChoose={(region) => onChoose({ countryCode, region })}
        defaultChoice={
          <Section
            footer={t(hasNoRegions ? 'holidays.picker.noRegions' : 'holidays.picker.regionHint')}
          >
            <ListRow
              title={t('holidays.picker.nationwideOnly')}
              value={addedCodes.has(null) ? t('holidays.picker.added') : undefined}
              leading={<CountryFlag countryCode={countryCode} />}
              onPress={chooseNationwide}
            />
          </Section>
        }
      />
    </Screen>
  );
}
