/** A calendar day as `YYYY-MM-DD`, never an instant. String order is chronological order. */
export type IsoDate = string;

/** Both ends are inclusive, and `start <= end`. */
export interface DateRange {
  readonly start: IsoDate;
  readonly end: IsoDate;
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DateParts {
  readonly year: number;
  /** 1 to 12. */
  readonly month: number;
  readonly day: number;
}
