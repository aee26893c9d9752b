import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import type { DateRange, IsoDate } from '@/types/dates';
import { listDates } from '@/utils/dates/date-range';
import { addDays } from '@/utils/dates/iso-date';

import { DayTiles } from './DayTiles';

const PREVIEW_DAY_COUNT = 30;

interface RepeatPreviewProps {
  readonly range: DateRange;
  /** In date order; empty while the form is invalid. */
  readonly dates: readonly IsoDate[];
  readonly color: string;
}

export function RepeatPreview({ range, dates, color }: RepeatPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const lastDate = dates.at(-1);
  const firstDates = dates.slice(0, PREVIEW_DAY_COUNT);
  const previewRange = { start: range.start, end: addDays(range.start, PREVIEW_DAY_COUNT - 1) };
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite">
        <AppText variant="header">
          {lastDate
            ? t('planning.repeat.summary', { count: dates.length })
            : t('planning.repeat.incomplete')}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {lastDate
            ? formatRange({ start: range.start, end: lastDate })
            : t('planning.repeat.incompleteHint')}
        </AppText>
      </View>
      <DayTiles
        color={color}
        days={listDates(previewRange).map((date) => ({
          date,
          isToBeMarked: firstDates.includes(date),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
});
