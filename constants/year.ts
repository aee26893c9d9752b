export const COLUMN_COUNT = 12;
export const ROW_COUNT = 31;
export const MAX_VISIBLE_MARKS = 3;
export const HEAT_LEVEL_COUNT = 12;
