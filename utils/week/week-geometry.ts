import { DAYS_PER_WEEK } from './week-pages';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../calendars/wall-clock';

export const HOUR_HEIGHT = 52;
export const GRID_HEIGHT = HOURS_PER_DAY * HOUR_HEIGHT;
/** The width of the hour labels, left of the day columns. */
export const GUTTER_WIDTH = 42;

/** Gives three lanes on a phone of 390 pt. */
const MIN_LANE_WIDTH = 16;
const MIN_LANE_COUNT = 2;
const MORNING_HOUR = 8;
/** Keeps the label of the topmost hour in view. */
const SCROLL_MARGIN = 14;

export interface WeekGeometry {
  readonly columnWidth: number;
  readonly maxLaneCount: number;
}

interface GridPosition {
  readonly columnIndex: number;
  readonly columnFraction: number;
  readonly minute: number;
}

export function computeWeekGeometry(paneWidth: number): WeekGeometry {
  const columnWidth = (paneWidth - GUTTER_WIDTH) / DAYS_PER_WEEK;
  const maxLaneCount = Math.max(MIN_LANE_COUNT, Math.floor(columnWidth / MIN_LANE_WIDTH));
  return { columnWidth, maxLaneCount };
}

export function getMinuteOffset(minute: number): number {
  return (minute / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}

/** `x` and `y` are relative to the grid with its gutter. Null outside the day columns. */
export function findGridPosition(x: number, y: number, columnWidth: number): GridPosition | null {
  const column = (x - GUTTER_WIDTH) / columnWidth;
  if (column < 0 || column >= DAYS_PER_WEEK || y < 0 || y >= GRID_HEIGHT) return null;
  const minute = (y / HOUR_HEIGHT) * MINUTES_PER_HOUR;
  return { columnIndex: Math.floor(column), columnFraction: column % 1, minute };
}

/** Starts at the morning, or an hour before `currentHour` when that would be out of view. */
export function getInitialScrollOffset(currentHour: number | null, paneHeight: number): number {
  // Day headers and the all-day strip take about three hours of `paneHeight`.
  const lastVisibleHour = MORNING_HOUR + paneHeight / HOUR_HEIGHT - 3;
  const isOutOfView =
    currentHour !== null && (currentHour < MORNING_HOUR || currentHour + 1 > lastVisibleHour);
  const topHour = isOutOfView ? currentHour - 1 : MORNING_HOUR;
  return Math.max(0, topHour * HOUR_HEIGHT - SCROLL_MARGIN);
}
