import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkerLegend } from '@/components/markers/MarkerLegend';
import { MarkerPalette } from '@/components/markers/MarkerPalette';
import { IconButton } from '@/components/ui/IconButton';
import { useRangeSummary } from '@/hooks/markers/use-range-summary';
import { useBackButton } from '@/hooks/use-back-button';
import { useDateFormatter } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-today';
import { useVisibleYear } from '@/hooks/use-visible-dates';
import { useDaySummary, useUpcomingSummary } from '@/hooks/year/use-day-summary';
import { clearSelection, useSelectionStore } from '@/stores/selection-store';
import { openQuickLook, useViewStore } from '@/stores/view-store';
import type { DateRange, IsoDate } from '@/types/dates';
import { getYear } from '@/utils/dates/iso-date';

import { BarLayout } from './BarLayout';

/** What fits beside three buttons in a 360 pt window. */
const MAX_TITLE_LENGTH = 21;

function DaySummary({ date }: { readonly date: IsoDate }): string {
  return useDaySummary(date);
}

function RangeSummary({ range }: { readonly range: DateRange }): string {
  return useRangeSummary(range);
}

function QuickLookButton({ date }: { readonly date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="tonal"
      icon="eye-outline"
      label={t('year.quickLook')}
      onPress={() => openQuickLook(date)}
    />
  );
}

interface TodayBarProps {
  readonly isGridScrollable: boolean;
  readonly onTitlePress: () => void;
}

function TodayBar({ isGridScrollable, onTitlePress }: TodayBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const year = useVisibleYear();
  const upcomingSummary = useUpcomingSummary();
  return (
    <BarLayout
      title={t('year.todayTitle', { date: formatDate(today, 'weekdayDayMonth') })}
      subtitle={upcomingSummary ?? t(isGridScrollable ? 'year.scrollingHint' : 'year.dragHint')}
      titleHint={t('year.chooseDates')}
      onTitlePress={onTitlePress}
      actions={<QuickLookButton date={today} />}
      chips={<MarkerLegend year={year} />}
    />
  );
}

interface RangeBarProps {
  readonly range: DateRange;
  readonly onTitlePress: () => void;
}

function RangeBar({ range, onTitlePress }: RangeBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHeading, formatRange } = useDateFormatter();
  const year = useVisibleYear();
  const date = range.start;
  const isSingleDay = date === range.end;
  const isSingleMonth = date.slice(0, 7) === range.end.slice(0, 7);
  const dayStyle =
    formatHeading(date, 'weekdayDayMonth').length > MAX_TITLE_LENGTH
      ? 'weekdayDayMonthShort'
      : 'weekdayDayMonth';
  const isQuickLookOpen = useViewStore((state) => state.quickLookDate !== null);
  useBackButton(clearSelection, !isQuickLookOpen);

  return (
    <BarLayout
      title={
        isSingleDay
          ? formatHeading(date, getYear(date) === year ? dayStyle : 'fullShort')
          : formatRange(range, { impliedYear: year, monthWidth: isSingleMonth ? 'long' : 'short' })
      }
      subtitle={isSingleDay ? <DaySummary date={date} /> : <RangeSummary range={range} />}
      titleHint={t('year.chooseDates')}
      onTitlePress={onTitlePress}
      chips={<MarkerPalette range={range} />}
      actions={
        <>
          {isSingleDay ? (
            <>
              <QuickLookButton date={date} />
              <IconButton
                variant="tonal"
                icon="keyboard-outline"
                label={t('year.writeNote')}
                onPress={() => navigation.navigate('DayNote', { date })}
              />
            </>
          ) : (
            <IconButton
              variant="tonal"
              icon="repeat"
              label={t('year.repeat')}
              onPress={() => navigation.navigate('RepeatForm', { range })}
            />
          )}
          <IconButton
            variant="tonal"
            icon="close"
            label={t('year.deselect')}
            onPress={clearSelection}
          />
        </>
      }
    />
  );
}

export function SelectionBar(props: TodayBarProps): ReactElement {
  const selection = useSelectionStore((state) => state.selection);
  return selection ? (
    <RangeBar range={selection} onTitlePress={props.onTitlePress} />
  ) : (
    <TodayBar {...props} />
  );
}
