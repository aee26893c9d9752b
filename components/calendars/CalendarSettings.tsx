/** The Settings screen's `Section`s for calendars to show and the default calendar. */
export function CalendarSettings(): null {
  return null;
}
