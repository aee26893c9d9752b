import { MARKER_COLORS } from './theme';

export const MARKER_STYLES = ['fill', 'underline', 'dot', 'outline', 'strike'] as const;

export const LIMIT_COUNTINGS = ['workingDays', 'allDays'] as const;

export const MAX_MARKER_NAME_LENGTH = 30;

/** Bounds a yearly limit and a carry-over. The messages in `planning.errors` name this value. */
export const MAX_YEARLY_DAY_COUNT = 366;

/** Bounds a rolling window. The messages in `planning.errors` name this value. */
export const MAX_WINDOW_DAY_COUNT = 1830;

/** One write marks or clears days up to this many years after its first day. */
export const MAX_WRITE_YEAR_COUNT = 5;

const [YELLOW, , CORAL, , , , MINT] = MARKER_COLORS;

/** Offered by the form while no marker exists. */
export const STARTING_POINTS = [
  { key: 'vacation', color: YELLOW.fill, style: 'fill' },
  { key: 'travel', color: MINT.fill, style: 'fill' },
  { key: 'sick', color: CORAL.fill, style: 'strike' },
] as const;
