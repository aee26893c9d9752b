import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_DATE, MIN_DATE } from '@/constants/dates';
import { COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import { useWeekStart } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { selectAndOpenDay } from '@/stores/selection-store';
import type { IsoDate } from '@/types/dates';
import { addDays, countDaysBetween, getYear } from '@/utils/dates/iso-date';
import { getWeekNumber } from '@/utils/dates/week';

export function QuickLookHeader({ date }: { readonly date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { formatHeading } = useDateFormatter();
  const weekNumber = getWeekNumber(date, useWeekStart());
  const dayOffset = countDaysBetween(useToday(), date);
  const distance =
    dayOffset === 0
      ? t('common.today')
      : t(dayOffset > 0 ? 'quickLook.daysAhead' : 'quickLook.daysAgo', {
          count: Math.abs(dayOffset),
        });

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="header" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatHeading(date, 'weekdayDayMonth')}
        </AppText>
        <AppText
          variant="secondary"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getYear(date)} · {t('common.weekNumber', { number: weekNumber })} · {distance}
        </AppText>
      </View>
      <IconButton
        variant="tonal"
        icon="chevron-left"
        label={t('quickLook.previousDay')}
        disabled={date <= MIN_DATE}
        onPress={() => selectAndOpenDay(addDays(date, -1))}
      />
      <IconButton
        variant="tonal"
        icon="chevron-right"
        label={t('quickLook.nextDay')}
        disabled={date >= MAX_DATE}
        onPress={() => selectAndOpenDay(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  texts: { flex: 1 },
});
