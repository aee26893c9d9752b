import type { BirthdayOccurrence } from './birthdays';
import type { IsoDate, Weekday } from './dates';
import type { Holiday } from './holidays';
import type { MarkerType } from './markers';

export interface CellMark {
  readonly marker: MarkerType;
  readonly isHalfDay: boolean;
}

export interface DayCell {
  readonly date: IsoDate;
  /** The month's index, from 0. */
  readonly column: number;
  /** The day's index in its month, from 0. */
  readonly row: number;
  readonly weekday: Weekday;
  readonly isShaded: boolean;
  /** Set on the first day of a week while week numbers are on. */
  readonly weekNumber: number | null;
  readonly eventCount: number;
  /** From 0, which is neutral, to `HEAT_LEVEL_COUNT`. */
  readonly heatLevel: number;
  /** The drawn marks, in `sortOrder`. */
  readonly marks: readonly CellMark[];
  /** The marks past the third, which the cell shows as "+n". */
  readonly overflowMarks: readonly CellMark[];
  readonly hasFill: boolean;
  readonly hasNote: boolean;
  readonly holidays: readonly Holiday[];
  readonly birthdays: readonly BirthdayOccurrence[];
}

/** Twelve months, each with the cells of its existing days. */
export type YearCells = readonly (readonly DayCell[])[];

export interface GridGeometry {
  readonly width: number;
  readonly height: number;
  readonly columnWidth: number;
  readonly rowHeight: number;
  /** The `lineHeight` that lays text out at `rowHeight` on this platform. */
  readonly lineHeight: number;
  readonly fontSize: number;
  /** The center of the day number, from the cell's left edge. */
  readonly numberX: number;
  /** The center of the weekday initial; null when the column is too narrow for one. */
  readonly initialX: number | null;
  /** Above 0 when the grid is taller than its pane. */
  readonly maxScrollOffset: number;
}

/** One SVG path: filled, or stroked when it has a `strokeWidth`. */
export interface GridLayer {
  readonly key: string;
  readonly path: string;
  readonly color: string;
  readonly opacity: number;
  readonly strokeWidth?: number;
}
