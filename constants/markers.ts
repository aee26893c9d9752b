export const MARKER_STYLES = ['fill', 'underline', 'dot', 'outline', 'strike'] as const;

export const LIMIT_COUNTINGS = ['workingDays', 'allDays'] as const;

export const MAX_MARKER_NAME_LENGTH = 30;

/** Bounds a yearly limit and a carry-over. The messages in `planning.errors` name this value. */
export const MAX_YEARLY_DAY_COUNT = 366;

/** Bounds a rolling window. The messages in `planning.errors` name this value. */
export const MAX_WINDOW_DAY_COUNT = 1830;

/** One write marks or clears days up to this many years after its first day. */
export const MAX_WRITE_YEAR_COUNT = 5;
