import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import type { IsoDate } from '@/types/dates';
import type { Holiday } from '@/types/holidays';
import type { LongBreak, MarkerType } from '@/types/markers';
import { containsDate, countDays, listDates } from '@/utils/dates/date-range';
import { getYear } from '@/utils/dates/iso-date';

import { DayTiles } from './DayTiles';

interface LongBreakCardProps {
  readonly marker: MarkerType;
  readonly longBreak: LongBreak;
  /** Those within the break. */
  readonly holidays: readonly Holiday[];
  readonly markedDates: ReadonlySet<IsoDate>;
  readonly onMark: () => void;
}

export function LongBreakCard({
  marker,
  longBreak: { breakRange, spentRange },
  holidays,
  markedDates,
  onMark,
}: LongBreakCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const impliedYear = getYear(spentRange.start);
  const holidayNames = [...new Set(holidays.map(({ name }) => name))].join(', ');
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="header" style={styles.title}>
          {t('planning.longBreaks.ratio', {
            count: countDays(breakRange),
            spent: countDays(spentRange),
          })}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {`${formatRange(breakRange, { monthWidth: 'short', impliedYear })} · ${holidayNames}`}
        </AppText>
      </View>
      <DayTiles
        color={marker.color}
        days={listDates(breakRange).map((date) => ({
          date,
          isToBeMarked: containsDate(spentRange, date),
          isMarked: markedDates.has(date),
          isHoliday: holidays.some((holiday) => holiday.date === date),
        }))}
      />
      <Button
        variant="tonal"
        label={t('planning.longBreaks.mark', { name: marker.name })}
        accessibilityLabel={t('planning.longBreaks.markRange', {
          name: marker.name,
          range: formatRange(spentRange, { impliedYear }),
        })}
        onPress={onMark}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  title: { fontSize: 18, lineHeight: 23 },
  button: { minHeight: 44 },
});
