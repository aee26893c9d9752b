import { toDeviceCalendars } from '@/services/calendar/calendar-mapping';

it('fills in a calendar without title, color or source', () => {
  expect(toDeviceCalendars([{ id: '1', title: null, color: null, source: null }], null)).toEqual([
    { id: '1', title: '', color: '#5B6B79', source: '', writable: false, isPrimary: false },
  ]);
});

it('drops the alpha channel of a color', () => {
  expect(toDeviceCalendars([{ id: '1', color: '#2D6FE0FF' }], null)[0]?.color).toBe('#2D6FE0');
});

it.each([{ isVisible: false }, { isSynced: false }])(
  'omits an Android calendar with %o',
  (flags) => {
    expect(toDeviceCalendars([{ id: '1', allowsModifications: true, ...flags }], null)).toEqual([]);
  },
);

it('marks the default calendar of iOS and the primary ones of Android', () => {
  const calendars = toDeviceCalendars(
    [{ id: '1' }, { id: '2' }, { id: '3', isPrimary: true }],
    '2',
  );

  expect(calendars.map(({ isPrimary }) => isPrimary)).toEqual([false, true, true]);
});
