import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HolidayList } from '@/components/holidays/HolidayList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useHasCustomHolidays } from '@/hooks/holidays/use-custom-holidays';
import { useHolidayCountries } from '@/hooks/holidays/use-holiday-countries';

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countries = useHolidayCountries();
  const hasCustomHolidays = useHasCustomHolidays();
  const hasRecords = Boolean(countries?.length) || hasCustomHolidays;
  const addCustomHoliday = (): void => navigation.navigate('CustomHolidayForm', {});

  return (
    <Screen>
      <ScreenHeader
        kind="pushed"
        title={t('holidays.title')}
        actions={
          hasRecords && (
            <IconButton icon="plus" label={t('holidays.addCustom')} onPress={addCustomHoliday} />
          )
        }
      />
      {countries && hasRecords && <HolidayList countries={countries} />}
      {countries && hasRecords === false && (
        <ScrollContent>
          <EmptyState
            illustration="earth"
            title={t('holidays.emptyTitle')}
            message={t('holidays.emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('holidays.addCountry')}
              onPress={() => navigation.navigate('CountryPicker', {})}
            />
            <Button variant="tonal" label={t('holidays.addCustom')} onPress={addCustomHoliday} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
