import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Separator } from '@/components/ui/Separator';
import { useEvents } from '@/hooks/calendars/use-events';
import { useSharedScroll, type ScrollOffsetStore } from '@/hooks/week/use-shared-scroll';
import type { IsoDate } from '@/types/dates';
import { isAllDayStripEvent } from '@/utils/week/all-day-layout';
import { computeWeekGeometry } from '@/utils/week/week-geometry';
import { toWeek } from '@/utils/week/week-pages';

import { AllDayStrip } from './AllDayStrip';
import { DayHeaders } from './DayHeaders';
import { HourGrid } from './HourGrid';

interface WeekPageProps {
  readonly firstDate: IsoDate;
  readonly width: number;
  readonly isCurrent: boolean;
  readonly scrollOffsetStore: ScrollOffsetStore;
  readonly onCreateEvent: (date: IsoDate, hour: number) => void;
}

export function WeekPage({
  firstDate,
  width,
  isCurrent,
  scrollOffsetStore,
  onCreateEvent,
}: WeekPageProps): ReactElement {
  const week = toWeek(firstDate);
  const geometry = computeWeekGeometry(width);
  const { events } = useEvents(week);
  const scrollProps = useSharedScroll(scrollOffsetStore, isCurrent);

  return (
    <View testID={`week-page-${firstDate}`} style={styles.page}>
      <DayHeaders week={week} />
      <AllDayStrip
        week={week}
        events={events.filter(isAllDayStripEvent)}
        columnWidth={geometry.columnWidth}
      />
      <Separator />
      <ScrollView {...scrollProps} testID="week-hours" showsVerticalScrollIndicator={false}>
        <HourGrid
          week={week}
          events={events.filter((event) => !isAllDayStripEvent(event))}
          geometry={geometry}
          onCreateEvent={onCreateEvent}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
