import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { useBirthdayOccurrences } from '@/hooks/birthdays/use-birthday-occurrences';
import { useEventColors } from '@/hooks/calendars/use-event-colors';
import { useHolidays } from '@/hooks/holidays/use-holidays';
import { useLayoutMode } from '@/hooks/use-layout-mode';
import { useDateFormatter } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { openQuickLook } from '@/stores/view-store';
import type { DeviceEvent } from '@/types/calendars';
import type { DateRange } from '@/types/dates';
import type { ColorToken } from '@/types/theme';
import { describeBirthday } from '@/utils/birthdays/describe-birthday';
import { sortEvents } from '@/utils/calendars/event-order';
import { describeEventTimes } from '@/utils/calendars/event-times';
import { getEventTitle } from '@/utils/calendars/titles';
import { createRange } from '@/utils/dates/date-range';
import { addDays } from '@/utils/dates/iso-date';
import { computeAllDayLayout } from '@/utils/week/all-day-layout';
import { GUTTER_WIDTH } from '@/utils/week/week-geometry';

import { OverflowButton } from './OverflowButton';

const ROW_HEIGHT = 24;
const MIN_ICON_COLUMN_WIDTH = 43;
const MAX_ROW_COUNT = 3;
const SHORT_MAX_ROW_COUNT = 2;

interface StripItem {
  readonly key: string;
  readonly dates: DateRange;
  readonly title: string;
  readonly label: string;
  readonly fill: string;
  readonly textColor?: ColorToken;
  readonly icon?: IconName;
  readonly onPress: () => void;
}

interface AllDayStripProps {
  readonly week: DateRange;
  readonly events: readonly DeviceEvent[];
  readonly columnWidth: number;
}

/** In order of priority: holidays, events, birthdays. */
function useStripItems(week: DateRange, events: readonly DeviceEvent[]): StripItem[] {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const getColors = useEventColors();
  const holidays = useHolidays(week) ?? [];
  const birthdays = useBirthdayOccurrences(week) ?? [];

  return [
    ...holidays.map(({ date, name }, index): StripItem => ({
      key: `holiday/${index}`,
      dates: createRange(date),
      title: name,
      label: `${name}, ${dateFormatter.formatDate(date, 'weekdayDayMonth')}`,
      fill: colors.dangerContainer,
      textColor: 'danger',
      onPress: () => openQuickLook(date),
    })),
    ...sortEvents(events).map((event): StripItem => ({
      key: event.key,
      dates: event.dates,
      title: getEventTitle(event, t),
      label: [getEventTitle(event, t), ...describeEventTimes(event, dateFormatter, t)].join(', '),
      fill: getColors(event.calendarId).fill,
      onPress: () => navigation.navigate('EventDetails', { event }),
    })),
    ...birthdays.map((occurrence): StripItem => ({
      key: occurrence.birthday.id,
      dates: createRange(occurrence.date),
      title: occurrence.birthday.name,
      label: `${describeBirthday(occurrence, t)}, ${dateFormatter.formatDate(occurrence.date, 'weekdayDayMonth')}`,
      fill: colors.control,
      icon: 'cake-variant',
      onPress: () => openQuickLook(occurrence.date),
    })),
  ];
}

export function AllDayStrip({ week, events, columnWidth }: AllDayStripProps): ReactElement | null {
  const { t } = useTranslation();
  const { isShort } = useLayoutMode();
  const items = useStripItems(week, events);
  const maxRowCount = isShort ? SHORT_MAX_ROW_COUNT : MAX_ROW_COUNT;
  const { bars, rowCount, overflowCounts } = computeAllDayLayout(items, week, maxRowCount);
  if (rowCount === 0) return null;

  const hasOverflow = overflowCounts.some((count) => count > 0);
  const getFrame = (rowIndex: number, columnIndex: number, columnSpan: number): ViewStyle => ({
    top: rowIndex * ROW_HEIGHT,
    left: GUTTER_WIDTH + columnIndex * columnWidth,
    width: columnSpan * columnWidth - 2,
  });

  return (
    <View
      testID="all-day-strip"
      style={{ height: (rowCount + Number(hasOverflow)) * ROW_HEIGHT + 1 }}
    >
      <AppText
        aria-hidden
        color="secondaryText"
        allowFontScaling={false}
        numberOfLines={2}
        style={styles.label}
      >
        {t('week.allDay')}
      </AppText>
      {bars.map(({ item, rowIndex, columnIndex, columnSpan }) => (
        <Touchable
          key={item.key}
          aria-label={item.label}
          onPress={item.onPress}
          style={[
            styles.bar,
            getFrame(rowIndex, columnIndex, columnSpan),
            { backgroundColor: item.fill },
          ]}
        >
          {item.icon && columnWidth >= MIN_ICON_COLUMN_WIDTH && (
            <Icon name={item.icon} size={11} color="birthday" />
          )}
          <AppText
            variant="caption"
            weight="semibold"
            color={item.textColor}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {item.title}
          </AppText>
        </Touchable>
      ))}
      {overflowCounts.map(
        (count, columnIndex) =>
          count > 0 && (
            <OverflowButton
              key={columnIndex}
              date={addDays(week.start, columnIndex)}
              count={count}
              style={[styles.overflow, getFrame(rowCount, columnIndex, 1)]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    width: GUTTER_WIDTH - SPACING.xs,
    minHeight: ROW_HEIGHT - 3,
    paddingTop: 4,
    fontSize: 10,
    lineHeight: 12,
    textAlign: 'right',
  },
  bar: {
    position: 'absolute',
    height: ROW_HEIGHT - 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.xs,
    borderRadius: RADII.marker,
  },
  overflow: { height: ROW_HEIGHT - 3 },
  title: { flexShrink: 1, letterSpacing: -0.2 },
});
