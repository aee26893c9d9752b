import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_YEAR, MIN_YEAR } from '@/constants/dates';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import { showYear } from '@/stores/view-store';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Steps the year that every tab shows. */
export function YearStepper(): ReactElement {
  const { t } = useTranslation();
  const year = useVisibleYear();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('common.previousYear')}
        disabled={year <= MIN_YEAR}
        onPress={() => showYear(year - 1)}
      />
      <AppText variant="row" weight="bold">
        {year}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('common.nextYear')}
        disabled={year >= MAX_YEAR}
        onPress={() => showYear(year + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
