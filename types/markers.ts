import type { MARKER_STYLES } from '@/constants/markers';

import type { IsoDate } from './dates';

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
