export type HolidaySource = object;
