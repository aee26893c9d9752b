import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useEvents } from '@/hooks/calendars/use-events';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useShowInYear } from '@/hooks/use-show-in-year';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import { createRange, getYearRange } from '@/utils/dates/date-range';

import { YearPickerDialog } from './YearPickerDialog';

export function YearHeader(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isShort } = useLayoutMode();
  const today = useToday();
  const year = useVisibleYear();
  const showInYear = useShowInYear();
  const { isFetching } = useEvents(getYearRange(year));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={[styles.header, { height: isShort ? MIN_TOUCH_SIZE : 50 }]}>
      <Touchable
        aria-label={t('year.chooseYearFrom', { year })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <AppText variant={isShort ? 'header' : 'title'} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {year}
        </AppText>
        <Icon name="chevron-down" size={20} color="secondaryText" />
      </Touchable>
      <View style={styles.status}>
        {isFetching && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />
        )}
      </View>
      <IconButton
        icon="magnify"
        label={t('year.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="export-variant"
        label={t('year.print')}
        onPress={() => navigation.navigate('Print')}
      />
      <IconButton
        icon="calendar-today-outline"
        label={t('common.today')}
        onPress={() => showInYear(createRange(today))}
      />
      {isPickerOpen && <YearPickerDialog year={year} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: SPACING.xs },
  title: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  status: { flex: 1, alignItems: 'flex-start' },
});
