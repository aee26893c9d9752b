import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useHolidayCountries } from '@/hooks/holidays/use-holiday-countries';
import { useHolidayStatus } from '@/hooks/holidays/use-holiday-status';
import type { MarkerType } from '@/types/markers';

interface NoLongBreaksStateProps {
  readonly marker: MarkerType;
  readonly year: number;
  readonly remainingDayCount: number;
}

/** Says why there is no suggestion, and leads to what would change that. */
export function NoLongBreaksState({
  marker,
  year,
  remainingDayCount,
}: NoLongBreaksStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countries = useHolidayCountries();
  const status = useHolidayStatus(year);
  if (!countries || status.kind === 'loading') return <LoadingState />;

  const openHolidays = (): void =>
    navigation.navigate('Tabs', { screen: 'More', params: { screen: 'Holidays', initial: false } });

  function getContent(): { title: string; message: string; action?: ReactElement } {
    if (!countries?.some(({ enabled }) => enabled)) {
      const openPicker = (): void => navigation.navigate('CountryPicker', {});
      return {
        title: t('planning.longBreaks.noCountryTitle'),
        message: t('planning.longBreaks.noCountryMessage'),
        action: (
          <Button
            label={t('planning.longBreaks.chooseCountry')}
            onPress={countries?.length ? openHolidays : openPicker}
          />
        ),
      };
    }
    if (remainingDayCount < 1) {
      return {
        title: t('planning.longBreaks.noDaysTitle'),
        message: t('planning.longBreaks.noDaysMessage', { name: marker.name, year }),
      };
    }
    if (status.kind === 'missing' || status.kind === 'unavailable') {
      return {
        title: t('planning.longBreaks.noHolidaysTitle', { year }),
        message: t('planning.longBreaks.noHolidaysMessage'),
        action: <Button label={t('planning.longBreaks.openHolidays')} onPress={openHolidays} />,
      };
    }
    return {
      title: t('planning.longBreaks.noneTitle'),
      message: t('planning.longBreaks.noneMessage', { year }),
    };
  }

  const { title, message, action } = getContent();
  return (
    <ScrollContent>
      <EmptyState illustration="beach" title={title} message={message}>
        {action}
      </EmptyState>
    </ScrollContent>
  );
}
