import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { CalendarNotice } from '@/components/calendars/CalendarNotice';
import { EventRetryLine } from '@/components/calendars/EventRetryLine';
import { useCreationErrorKey } from '@/hooks/calendars/use-create-event';
import { useToday } from '@/hooks/use-today';
import { useDisplayedWeekDate } from '@/hooks/week/use-displayed-week';
import { useSelectionStore } from '@/stores/selection-store';
import type { IsoDate } from '@/types/dates';
import { pickDateInWeek, toWeek } from '@/utils/week/week-pages';

import { Tooltip } from './Tooltip';
import { WeekHeader } from './WeekHeader';
import { WeekPager } from './WeekPager';

interface WeekPaneProps {
  /** False in the split view, where the year pane shows it. */
  readonly hasPermissionBanner?: boolean;
}

/** The week with its header; fills the Week tab or the right pane of the split view. */
export function WeekPane({ hasPermissionBanner = false }: WeekPaneProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const firstDate = useDisplayedWeekDate();
  // The split view's selection paints before the pages of its week render.
  const pagerDate = useDeferredValue(firstDate);
  const creationErrorKey = useCreationErrorKey();
  const [tooltipKey, setTooltipKey] = useState<ParseKeys | null>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const week = toWeek(firstDate);

  function openEventForm(date: IsoDate, hour?: number): void {
    setTooltipKey(creationErrorKey);
    if (creationErrorKey === null) navigation.navigate('EventForm', { date, hour });
  }

  function openFormOnSelectedDay(): void {
    const { selection } = useSelectionStore.getState();
    openEventForm(pickDateInWeek(week, [selection?.start, today]));
  }

  return (
    <View testID="week-pane" style={styles.fill}>
      <WeekHeader
        week={week}
        paneWidth={layout?.width ?? 0}
        creationError={creationErrorKey && t(creationErrorKey)}
        onCreateEvent={openFormOnSelectedDay}
      />
      {hasPermissionBanner ? <CalendarNotice range={week} /> : <EventRetryLine range={week} />}
      <View
        testID="week-pages"
        style={styles.fill}
        // A hidden tab can report a width of 0.
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)
        }
      >
        {layout && (
          <WeekPager
            firstDate={pagerDate}
            width={layout.width}
            height={layout.height}
            onCreateEvent={openEventForm}
          />
        )}
      </View>
      {tooltipKey && <Tooltip text={t(tooltipKey)} onDismiss={() => setTooltipKey(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
