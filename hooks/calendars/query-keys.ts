export const CALENDARS_KEY = 'calendars';

/** Followed by a calendar id and a `DateRange`. */
export const EVENTS_KEY = 'events';
