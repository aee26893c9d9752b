import { findDefaultCalendar } from '@/utils/calendars/calendar-choice';

const CALENDARS = ['holidays', 'work', 'personal'].map((id) => ({
  id,
  title: id,
  color: '#2D6FE0',
  source: '',
  writable: id !== 'holidays',
  isPrimary: id === 'personal',
}));

it.each([
  ['the chosen one', 'work', [], 'work'],
  ['the chosen one though it is switched off', 'work', ['work'], 'work'],
  ['the primary one when the chosen one is gone', 'deleted', [], 'personal'],
  ['the primary one when the chosen one is read-only', 'holidays', [], 'personal'],
  ['a visible one when the primary one is switched off', null, ['personal'], 'work'],
  ['any writable one when all are switched off', null, ['work', 'personal'], 'work'],
])('finds %s', (_, defaultCalendarId, disabledCalendarIds, expectedId) => {
  expect(findDefaultCalendar(CALENDARS, { defaultCalendarId, disabledCalendarIds })?.id).toBe(
    expectedId,
  );
});
