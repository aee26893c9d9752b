import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useEventColors } from '@/hooks/calendars/use-event-colors';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { openQuickLook } from '@/stores/view-store';
import type { DeviceEvent } from '@/types/calendars';
import type { DateRange, IsoDate } from '@/types/dates';
import { MINUTES_PER_HOUR } from '@/utils/calendars/wall-clock';
import { containsDate, listDates, isSupportedDate } from '@/utils/dates/date-range';
import { countDaysBetween } from '@/utils/dates/iso-date';
import { isWeekend } from '@/utils/dates/week';
import { computeDayLayout, findBlockAt } from '@/utils/week/day-layout';
import {
  findGridPosition,
  GRID_HEIGHT,
  GUTTER_WIDTH,
  type WeekGeometry,
} from '@/utils/week/week-geometry';

import { CurrentTimeLine } from './CurrentTimeLine';
import { EventBlock } from './EventBlock';
import { HourLines } from './HourLines';

interface HourGridProps {
  readonly week: DateRange;
  readonly events: readonly DeviceEvent[];
  readonly geometry: WeekGeometry;
  readonly onCreateEvent: (date: IsoDate, hour: number) => void;
}

export function HourGrid({ week, events, geometry, onCreateEvent }: HourGridProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { weekendDays, weekendShade } = useSettings();
  const navigation = useNavigation();
  const today = useToday();
  const getColors = useEventColors();
  const { columnWidth, maxLaneCount } = geometry;
  const columns = listDates(week).map((date, index) => ({
    date,
    left: GUTTER_WIDTH + index * columnWidth,
    blocks: computeDayLayout(events, date, maxLaneCount),
  }));

  function openDetails(event: DeviceEvent): void {
    navigation.navigate('EventDetails', { event });
  }

  // The gesture cancels the press of a block under it, so a long press there opens the block.
  function handleLongPress(x: number, y: number): void {
    const position = findGridPosition(x, y, columnWidth);
    const column = position && columns[position.columnIndex];
    if (!column || !isSupportedDate(column.date)) return;
    haptics.playImpact();
    const block = findBlockAt(column.blocks, position.minute, position.columnFraction);
    if (!block) onCreateEvent(column.date, Math.floor(position.minute / MINUTES_PER_HOUR));
    else if (block.events.length > 1) openQuickLook(column.date);
    else openDetails(block.events[0]);
  }

  const longPress = Gesture.LongPress()
    .withTestId(`hour-long-press-${week.start}`)
    .runOnJS(true)
    .onStart(({ x, y }) => handleLongPress(x, y));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false} style={styles.grid}>
        {columns
          .filter(({ date }) => weekendShade && isWeekend(date, weekendDays))
          .map(({ date, left }) => (
            <View
              key={date}
              style={[
                styles.weekend,
                { left, width: columnWidth, backgroundColor: colors.weekend },
              ]}
            />
          ))}
        <HourLines />
        {columns.flatMap(({ date, left, blocks }) =>
          blocks.map((block) => (
            <EventBlock
              key={`${date}/${block.events[0].key}`}
              block={block}
              date={date}
              columnLeft={left}
              columnWidth={columnWidth}
              colors={getColors(block.events[0].calendarId)}
              onPress={openDetails}
            />
          )),
        )}
        {containsDate(week, today) && (
          <CurrentTimeLine
            columnIndex={countDaysBetween(week.start, today)}
            columnWidth={columnWidth}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { height: GRID_HEIGHT },
  weekend: { position: 'absolute', top: 0, bottom: 0, opacity: 0.6 },
});
