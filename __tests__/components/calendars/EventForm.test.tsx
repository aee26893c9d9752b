import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectRange } from '@/stores/selection-store';
import { toLocalTime } from '@/utils/dates/iso-date';

import { pickDateTime } from '../../support/TestDateTimePicker';
import { pressButton } from '../../support/render-app';
import { findEvent, renderWeek } from '../../support/week';

async function openForm(options?: Parameters<typeof renderWeek>[0]) {
  const app = await renderWeek(options);
  await act(async () => selectRange({ start: '2027-05-14', end: '2027-05-14' }));
  await pressButton('New event');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Piano');
  return app;
}

async function pickValue(title: string, value: Date) {
  await pressButton(new RegExp(`^${title}, `));
  await act(async () => pickDateTime(value));
}

it('adds an event on the selected day to the week', async () => {
  await openForm();

  await pressButton('Save');

  expect(await findEvent('Piano')).toHaveAccessibleName(/14 May 2027, 09:00 – 10:00$/);
});

it('creates one event on a double tap', async () => {
  const { calendarSource } = await openForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await findEvent('Piano');
  expect(calendarSource.createEvent).toHaveBeenCalledTimes(1);
});

it('includes the end date of an all-day event', async () => {
  const { calendarSource } = await openForm({ settings: { defaultCalendarId: 'work' } });
  await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'All day' })));
  await pickValue('End date', toLocalTime('2027-05-16', 12));

  await pressButton('Save');

  await findEvent('Piano');
  expect(calendarSource.createEvent).toHaveBeenCalledWith({
    calendarId: 'work',
    title: 'Piano',
    schedule: { allDay: true, dates: { start: '2027-05-14', end: '2027-05-16' } },
  });
});

it('moves the end with the start', async () => {
  await openForm();

  await pickValue('Start time', toLocalTime('2027-05-14', 16, 30));

  expect(await screen.findByRole('button', { name: 'End time, 17:30' })).toBeVisible();
});

it('refuses an end before the start', async () => {
  const { calendarSource } = await openForm();
  await pickValue('End time', toLocalTime('2027-05-14', 8));

  await pressButton('Save');

  await waitFor(() =>
    expect(screen.getByText('The event cannot end before it starts.')).toBeVisible(),
  );
  expect(calendarSource.createEvent).not.toHaveBeenCalled();
});

it('asks for a title', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Title'), ' ');

  await pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeVisible();
});

it('keeps the form when the save fails', async () => {
  const { calendarSource } = await openForm();
  calendarSource.createEvent.mockRejectedValue(new Error('The provider is unavailable'));

  await pressButton('Save');

  expect(await screen.findByText(/^The event could not be added/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Piano');
});

it('says so when the event goes to a calendar that is switched off', async () => {
  await openForm({ settings: { defaultCalendarId: 'work', disabledCalendarIds: ['work'] } });

  await pressButton('Save');

  expect(await screen.findByText(/^Added to Work, which is switched off/)).toBeOnTheScreen();
});
