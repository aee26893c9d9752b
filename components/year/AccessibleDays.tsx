import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-today';
import { selectAndOpenDay, toggleDaySelection, useSelectionStore } from '@/stores/selection-store';
import type { DayCell, GridGeometry, YearCells } from '@/types/year';
import { containsDate } from '@/utils/dates/date-range';
import { describeDayContents, describeDayMarks } from '@/utils/year/describe-day';

// TalkBack sends this action. VoiceOver sends `onAccessibilityTap`, and would list it by name.
const ACTIVATE_ACTIONS = Platform.OS === 'android' ? [{ name: 'activate' }] : [];

interface AccessibleDayProps {
  readonly cell: DayCell;
  readonly height: number;
}

function AccessibleDay({ cell, height }: AccessibleDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { date } = cell;
  const today = useToday();
  const isSelected = useSelectionStore(
    ({ selection }) => selection !== null && containsDate(selection, date),
  );
  const label = [
    formatDate(date, 'weekdayDayMonth'),
    ...(date === today ? [t('common.today')] : []),
    ...describeDayMarks(cell, t),
    ...describeDayContents(cell, t),
  ].join(', ');

  function runAction(actionName: string): void {
    if (actionName === 'activate') toggleDaySelection(date);
    else selectAndOpenDay(date);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityActions={[
        ...ACTIVATE_ACTIONS,
        { name: 'quickLook', label: t('year.quickLook') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
      onAccessibilityTap={() => runAction('activate')}
      style={{ height }}
    />
  );
}

interface AccessibleDaysProps {
  readonly cells: YearCells;
  readonly geometry: GridGeometry;
}

/** An empty view per day, mounted only while a screen reader is on. */
export const AccessibleDays = memo(function AccessibleDays({
  cells,
  geometry,
}: AccessibleDaysProps): ReactElement {
  const { getMonthName } = useDateFormatter();
  return (
    <View style={styles.months}>
      {cells.map((monthCells, column) => (
        // An uncollapsed group makes the reader go down a month rather than across the rows.
        <View
          key={column}
          role="group"
          aria-label={getMonthName(column + 1, 'long')}
          collapsable={false}
          style={{ width: geometry.columnWidth }}
        >
          {monthCells.map((cell) => (
            <AccessibleDay key={cell.row} cell={cell} height={geometry.rowHeight} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  months: { position: 'absolute', inset: 0, flexDirection: 'row' },
});
