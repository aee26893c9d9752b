import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LoadingState } from '@/components/ui/LoadingState';
import { screenStyles } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useMarkActions } from '@/hooks/markers/use-mark-actions';
import { useLongBreaks } from '@/hooks/planning/use-long-breaks';
import type { MarkerType, YearlyLimit } from '@/types/markers';
import { containsDate } from '@/utils/dates/date-range';
import { getLongBreakRange } from '@/utils/planning/long-breaks';

import { LongBreakCard } from './LongBreakCard';
import { NoLongBreaksState } from './NoLongBreaksState';

const CARDS_PER_SCREEN = 5;

interface LongBreakListProps {
  readonly marker: MarkerType;
  readonly limit: YearlyLimit;
  readonly year: number;
}

export function LongBreakList({ marker, limit, year }: LongBreakListProps): ReactElement {
  const { t } = useTranslation();
  const result = useLongBreaks(marker.id, limit, year);
  const { markRange } = useMarkActions(getLongBreakRange(year));
  if (!result) return <LoadingState />;

  const { longBreaks, remainingDayCount, holidays, markedDates } = result;
  if (longBreaks.length === 0) {
    return <NoLongBreaksState marker={marker} year={year} remainingDayCount={remainingDayCount} />;
  }
  return (
    <FlatList
      data={longBreaks}
      keyExtractor={({ spentRange }) => spentRange.start}
      initialNumToRender={CARDS_PER_SCREEN}
      renderItem={({ item }) => (
        <LongBreakCard
          marker={marker}
          longBreak={item}
          holidays={holidays.filter(({ date }) => containsDate(item.breakRange, date))}
          markedDates={markedDates}
          onMark={() => markRange(marker, item.spentRange)}
        />
      )}
      ListHeaderComponent={
        <AppText color="secondaryText" style={styles.introduction}>
          {t('planning.longBreaks.intro', { count: remainingDayCount, name: marker.name, year })}
        </AppText>
      }
      contentContainerStyle={[screenStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  introduction: { paddingHorizontal: SPACING.xs },
});
