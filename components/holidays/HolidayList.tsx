import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardItem } from '@/components/ui/CardItem';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { screenStyles } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { YearStepper } from '@/components/ui/YearStepper';
import { SPACING } from '@/constants/theme';
import { useHolidayStatus } from '@/hooks/holidays/use-holiday-status';
import { useRefetchHolidays } from '@/hooks/holidays/use-holiday-sync';
import { useHolidayItems } from '@/hooks/holidays/use-holidays';
import { useTheme } from '@/hooks/use-theme';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import type { HolidayCountry } from '@/types/holidays';

import { CountryRow } from './CountryRow';
import { HolidayNotice } from './HolidayNotice';
import { HolidayRow } from './HolidayRow';

interface HolidayListProps {
  readonly countries: readonly HolidayCountry[];
}

/** The countries, and under them the holidays of the visible year. */
export function HolidayList({ countries }: HolidayListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const year = useVisibleYear();
  const items = useHolidayItems(year);
  const status = useHolidayStatus(year);
  const refetchHolidays = useRefetchHolidays();
  // iOS shifts the list when the pull indicator starts without a pull, so the two are separate.
  const [refreshTrigger, setRefreshTrigger] = useState<'pull' | 'button' | null>(null);
  const hasSeveralCountries = countries.filter(({ enabled }) => enabled).length > 1;

  function refreshHolidays(trigger: 'pull' | 'button'): void {
    setRefreshTrigger(trigger);
    void refetchHolidays().finally(() => setRefreshTrigger(null));
  }

  const header = (
    <>
      <Section title={t('holidays.countries')}>
        {countries.map((country) => (
          <CountryRow key={country.id} country={country} />
        ))}
        <ListRow
          title={t('holidays.addCountry')}
          titleColor="accent"
          leading={<IconTile name="plus" />}
          onPress={() => navigation.navigate('CountryPicker', {})}
        />
      </Section>
      <View style={styles.notice}>
        <HolidayNotice year={year} />
      </View>
      <View style={styles.stepper}>
        <YearStepper />
      </View>
      {status.kind === 'missing' && (
        <Button
          variant="tonal"
          icon="refresh"
          label={t('common.retry')}
          isBusy={refreshTrigger === 'button'}
          onPress={() => refreshHolidays('button')}
          style={styles.retry}
        />
      )}
    </>
  );

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => (item.kind === 'custom' ? item.id : `${item.date} ${item.name}`)}
      initialNumToRender={16}
      contentContainerStyle={screenStyles.content}
      refreshControl={
        <RefreshControl
          refreshing={refreshTrigger === 'pull'}
          onRefresh={() => refreshHolidays('pull')}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        items?.length === 0 && status.kind !== 'loading' ? (
          <Card>
            <AppText color="secondaryText" style={styles.emptyYear}>
              {t('holidays.emptyYear', { year })}
            </AppText>
          </Card>
        ) : null
      }
      ListFooterComponent={status.kind === 'loading' ? <LoadingState /> : null}
      renderItem={({ item, index }) => (
        <CardItem index={index} itemCount={items?.length ?? 0}>
          <HolidayRow item={item} showsLocations={hasSeveralCountries} />
        </CardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The reserved height keeps the stepper in position when a year has no notice.
  notice: { minHeight: SPACING.xxl, justifyContent: 'flex-end', paddingHorizontal: 14 },
  retry: { marginBottom: SPACING.md },
  stepper: { alignItems: 'center' },
  emptyYear: { padding: SPACING.xl, textAlign: 'center' },
});
