import type { WorkCalendar } from '@/types/markers';

export const PLAIN_CALENDAR: WorkCalendar = { weekendDays: [6, 0], holidayDates: new Set() };

/** From Christmas 2026 to Epiphany 2028. */
export const BAVARIAN_CALENDAR: WorkCalendar = {
  weekendDays: [6, 0],
  holidayDates: new Set([
    '2026-12-25',
    '2026-12-26',
    '2027-01-01',
    '2027-01-06',
    '2027-03-26',
    '2027-03-29',
    '2027-05-01',
    '2027-05-06',
    '2027-05-17',
    '2027-05-27',
    '2027-10-03',
    '2027-11-01',
    '2027-12-25',
    '2027-12-26',
    '2028-01-01',
    '2028-01-06',
  ]),
};
