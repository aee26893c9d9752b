export type CalendarSource = object;
