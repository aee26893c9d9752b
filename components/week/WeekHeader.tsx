import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useEvents } from '@/hooks/calendars/use-events';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useDateFormatter } from '@/hooks/use-locale';
import { useIsScreenReaderEnabled } from '@/hooks/use-screen-reader';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { showWeekStartingOn } from '@/hooks/week/use-displayed-week';
import { showWeek } from '@/stores/view-store';
import type { DateRange } from '@/types/dates';
import { getWeekday, getYear } from '@/utils/dates/iso-date';
import { getWeekNumber } from '@/utils/dates/week';
import { shiftWeek } from '@/utils/week/week-pages';

const MIN_WIDE_PANE_WIDTH = 480;
/** The characters that fit a narrow pane at the header's font size. */
const MAX_NARROW_TITLE_LENGTH = 18;

interface WeekHeaderProps {
  readonly week: DateRange;
  readonly paneWidth: number;
  /** Why no event can be created; null when one can. */
  readonly creationError: string | null;
  /** Also called with a `creationError`, to show it. */
  readonly onCreateEvent: () => void;
}

export function WeekHeader({
  week,
  paneWidth,
  creationError,
  onCreateEvent,
}: WeekHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRange } = useDateFormatter();
  const { isShort } = useLayoutMode();
  const { isFetching } = useEvents(week, false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const today = useToday();

  const canCreateEvent = creationError === null;
  const isWide = paneWidth >= MIN_WIDE_PANE_WIDTH;
  const isTooLong = (text: string): boolean => !isWide && text.length > MAX_NARROW_TITLE_LENGTH;
  const impliedYear = getYear(today);
  const fullTitle = formatRange(week, { impliedYear });
  const title = isTooLong(fullTitle)
    ? formatRange(week, { impliedYear, monthWidth: 'short' })
    : fullTitle;

  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          aria-label={fullTitle}
          aria-live="polite"
          variant={isShort || isTooLong(title) ? 'row' : 'header'}
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('common.weekNumber', { number: getWeekNumber(week.start, getWeekday(week.start)) })}
        </AppText>
      </View>
      <View style={styles.spinner}>
        {isFetching && (
          <ActivityIndicator aria-label={t('week.loadingEvents')} color={colors.secondaryText} />
        )}
      </View>
      {(isWide || isScreenReaderEnabled) && (
        <>
          <StepButton week={week} weekCount={-1} />
          <StepButton week={week} weekCount={1} />
        </>
      )}
      <IconButton
        icon="calendar-today-outline"
        label={t('week.thisWeek')}
        onPress={() => showWeek(today)}
      />
      <Touchable
        aria-label={t('week.newEvent')}
        // `aria-disabled` would disable the Android view, which then takes no tap.
        accessibilityHint={creationError ?? undefined}
        onPress={onCreateEvent}
        style={[styles.createButton, !canCreateEvent && styles.disabled]}
      >
        <Icon name="plus" color={canCreateEvent ? 'accent' : 'secondaryText'} />
      </Touchable>
    </View>
  );
}

interface StepButtonProps {
  readonly week: DateRange;
  readonly weekCount: -1 | 1;
}

function StepButton({ week, weekCount }: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  const targetDate = shiftWeek(week.start, weekCount);
  return (
    <IconButton
      icon={weekCount < 0 ? 'chevron-left' : 'chevron-right'}
      label={t(weekCount < 0 ? 'week.previous' : 'week.next')}
      disabled={targetDate === null}
      onPress={() => targetDate && showWeekStartingOn(targetDate)}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  shortHeader: { height: MIN_TOUCH_SIZE, paddingLeft: SPACING.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm + 2,
  },
  spinner: { width: SPACING.xl },
  createButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
});
