import { COLUMN_COUNT, ROW_COUNT } from '@/constants/year';
import type { DateRange, IsoDate } from '@/types/dates';
import type { GridGeometry } from '@/types/year';

import { getYearRange, intersectRanges } from '../dates/date-range';
import { formatIsoDate, getAnniversary, getMonthLength, parseIsoDate } from '../dates/iso-date';

// A cell index is `column * ROW_COUNT + row`. It includes the cells of days that do not exist.

/** A point outside the grid maps to the nearest cell. */
export function findCellIndex(x: number, y: number, geometry: GridGeometry): number {
  'worklet';
  const column = Math.max(0, Math.min(COLUMN_COUNT - 1, Math.floor(x / geometry.columnWidth)));
  const row = Math.max(0, Math.min(ROW_COUNT - 1, Math.floor(y / geometry.rowHeight)));
  return column * ROW_COUNT + row;
}

export function getCellIndex(date: IsoDate): number {
  const { month, day } = parseIsoDate(date);
  return (month - 1) * ROW_COUNT + day - 1;
}

/** Null for a day that does not exist, such as 30 February. */
export function getCellDate(year: number, cellIndex: number): IsoDate | null {
  const month = Math.floor(cellIndex / ROW_COUNT) + 1;
  const day = (cellIndex % ROW_COUNT) + 1;
  return day <= getMonthLength(year, month) ? formatIsoDate(year, month, day) : null;
}

/** A drag past the end of a month stays on its last day. */
export function getNearestCellDate(year: number, cellIndex: number): IsoDate {
  return getAnniversary(year, Math.floor(cellIndex / ROW_COUNT) + 1, (cellIndex % ROW_COUNT) + 1);
}

interface Frame {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/** One frame for each month of `year` that `range` touches. */
export function computeRangeFrames(
  range: DateRange,
  year: number,
  { columnWidth, rowHeight }: GridGeometry,
  outset = 0,
): Frame[] {
  const visibleRange = intersectRanges(range, getYearRange(year));
  if (!visibleRange) return [];
  const start = parseIsoDate(visibleRange.start);
  const end = parseIsoDate(visibleRange.end);

  const frames: Frame[] = [];
  for (let month = start.month; month <= end.month; month++) {
    const firstDay = month === start.month ? start.day : 1;
    const lastDay = month === end.month ? end.day : getMonthLength(year, month);
    frames.push({
      left: (month - 1) * columnWidth - outset,
      top: (firstDay - 1) * rowHeight - outset,
      width: columnWidth + 2 * outset,
      height: (lastDay - firstDay + 1) * rowHeight + 2 * outset,
    });
  }
  return frames;
}
