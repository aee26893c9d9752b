import { createDateFormatter } from '@/utils/dates/date-formatter';

it.each([
  ['en-GB', '2027-09-20', '2027-09-26', '20 – 26 September'],
  ['en-US', '2027-09-20', '2027-09-26', 'September 20 – 26'],
  ['de-DE', '2027-09-20', '2027-09-26', '20. – 26. September'],
  ['en-GB', '2027-03-26', '2027-04-04', '26 March – 4 April'],
  ['en-GB', '2028-05-01', '2028-05-07', '1 – 7 May 2028'],
  ['en-GB', '2027-12-27', '2028-01-07', '27 December 2027 – 7 January 2028'],
  ['en-GB', '2027-05-12', '2027-05-12', '12 May'],
])('formats a range in %s from %s to %s as "%s"', (locale, start, end, expectedText) => {
  const { formatRange } = createDateFormatter(locale, null);

  expect(formatRange({ start, end }, { impliedYear: 2027 })).toBe(expectedText);
});

it.each([
  ['en-US', null, /^1:05\sPM$/],
  ['en-US', true, /^13:05$/],
  ['en-GB', null, /^13:05$/],
  ['en-GB', false, /^1:05\spm$/],
])('formats a time in %s with the 24-hour setting %s', (locale, uses24HourClock, expectedText) => {
  const { formatTime } = createDateFormatter(locale, uses24HourClock);

  expect(formatTime(new Date(2027, 4, 12, 13, 5).getTime())).toMatch(expectedText);
});

it('uses the Gregorian calendar where the locale prefers another', () => {
  const { formatDate } = createDateFormatter('th-TH', null);

  expect(formatDate('2027-05-12', 'dayMonthYear')).toContain('2027');
});

it('capitalizes a French weekday that starts a line', () => {
  const { formatHeading } = createDateFormatter('fr-FR', null);

  expect(formatHeading('2027-05-12', 'weekdayDayMonth')).toBe('Mercredi 12 mai');
});
