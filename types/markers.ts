import type { MARKER_STYLES } from '@/constants/markers';

import type { DateRange, IsoDate, Weekday } from './dates';

export type MarkerStyle = (typeof MARKER_STYLES)[number];

export interface YearlyLimit {
  readonly kind: 'yearly';
  readonly dayCount: number;
  readonly counting: 'allDays' | 'workingDays';
}

export interface RollingLimit {
  readonly kind: 'rolling';
  readonly dayCount: number;
  readonly windowDayCount: number;
}

export type MarkerLimit = YearlyLimit | RollingLimit;

export interface MarkerType {
  readonly id: string;
  readonly name: string;
  /** The `fill` tone of an entry in `MARKER_COLORS`. */
  readonly color: string;
  readonly style: MarkerStyle;
  readonly sortOrder: number;
  readonly limit: MarkerLimit | null;
  readonly createdAt: string;
}

export interface DayMark {
  readonly id: string;
  readonly markerTypeId: string;
  readonly date: IsoDate;
  readonly isHalfDay: boolean;
}

/** Days added to a marker's yearly limit in one year. */
export interface CarryOver {
  readonly markerTypeId: string;
  readonly year: number;
  readonly dayCount: number;
}

/** What the marker form edits. */
export interface MarkerDraft extends Pick<MarkerType, 'name' | 'color' | 'style' | 'limit'> {
  /** For the form's year. Null leaves the stored carry-over as it is. */
  readonly carryOverDayCount: number | null;
}

/** One write to the marks. `removed` is applied first, so a mark in both lists is replaced. */
export interface MarkChange {
  readonly removed: readonly DayMark[];
  readonly added: readonly DayMark[];
}

/** Decides which days are working days. */
export interface WorkCalendar {
  readonly weekendDays: readonly Weekday[];
  readonly holidayDates: ReadonlySet<IsoDate>;
}

export interface MarkCounts {
  readonly dayCount: number;
  readonly weekdayCount: number;
}

export interface MarkerStatistics extends MarkCounts {
  /** Index 0 is January. */
  readonly monthDayCounts: readonly number[];
}

export interface YearlyUsage {
  /** The limit plus the year's carry-over. */
  readonly allowed: number;
  /** Up to and including today. */
  readonly taken: number;
  readonly planned: number;
  /** Negative when the limit is exceeded. */
  readonly remaining: number;
}

export interface RollingPeak {
  readonly peakDayCount: number;
  /** The first day with `peakDayCount`; null when that is 0. */
  readonly peakDate: IsoDate | null;
  readonly firstDateOver: IsoDate | null;
}

export interface RollingUsage extends RollingPeak {
  readonly usedToday: number;
}

/** One marker's figures for one year. */
export interface MarkerSummary {
  readonly marks: readonly DayMark[];
  readonly statistics: MarkerStatistics;
  /** Null without a yearly limit. */
  readonly yearlyUsage: YearlyUsage | null;
}

export interface LongBreak {
  /** The working days to mark. */
  readonly spentRange: DateRange;
  /** The consecutive days off that marking them yields. */
  readonly breakRange: DateRange;
}
