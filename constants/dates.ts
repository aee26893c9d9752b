import type { DateRange, Weekday } from '@/types/dates';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE = `${MIN_YEAR}-01-01`;
export const MAX_DATE = `${MAX_YEAR}-12-31`;
export const SUPPORTED_DATES: DateRange = { start: MIN_DATE, end: MAX_DATE };

export const MILLISECONDS_PER_DAY = 86_400_000;

export const MONTHS: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];
