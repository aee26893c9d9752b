import { MILLISECONDS_PER_DAY } from '@/constants/dates';
import type { DeviceEvent } from '@/types/calendars';
import type { DateRange } from '@/types/dates';

import { countDays, intersectRanges } from '../dates/date-range';
import { countDaysBetween } from '../dates/iso-date';

interface AllDayBar<Item> {
  readonly item: Item;
  readonly rowIndex: number;
  readonly columnIndex: number;
  readonly columnSpan: number;
}

interface AllDayLayout<Item> {
  readonly bars: readonly AllDayBar<Item>[];
  readonly rowCount: number;
  /** Per day of the week, the items that found no row. */
  readonly overflowCounts: readonly number[];
}

/** A timed event of 24 hours or more would fill whole columns, so it joins the all-day strip. */
export function isAllDayStripEvent({ allDay, dates, startTime, endTime }: DeviceEvent): boolean {
  return allDay || (dates.start !== dates.end && endTime - startTime >= MILLISECONDS_PER_DAY);
}

/** Each item takes the first row that is free on all its days, so earlier `items` take priority. */
export function computeAllDayLayout<Item extends { readonly dates: DateRange }>(
  items: readonly Item[],
  week: DateRange,
  maxRowCount: number,
): AllDayLayout<Item> {
  const occupiedRows = Array.from({ length: maxRowCount }, () => new Set<number>());
  const overflowCounts = Array.from({ length: countDays(week) }, () => 0);
  const bars: AllDayBar<Item>[] = [];

  for (const item of items) {
    const visibleDates = intersectRanges(item.dates, week);
    if (!visibleDates) continue;
    const columnIndex = countDaysBetween(week.start, visibleDates.start);
    const columnSpan = countDays(visibleDates);
    const columns = Array.from({ length: columnSpan }, (_, offset) => columnIndex + offset);
    const rowIndex = occupiedRows.findIndex((row) => !columns.some((column) => row.has(column)));

    if (rowIndex === -1) {
      for (const column of columns) overflowCounts[column] = (overflowCounts[column] ?? 0) + 1;
    } else {
      for (const column of columns) occupiedRows[rowIndex]?.add(column);
      bars.push({ item, rowIndex, columnIndex, columnSpan });
    }
  }
  return { bars, rowCount: occupiedRows.filter((row) => row.size > 0).length, overflowCounts };
}
