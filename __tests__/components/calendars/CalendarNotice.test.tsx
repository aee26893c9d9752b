import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp, returnToForeground } from '../../support/render-app';
import { createCalendarSpy, findEvent, queryEvent, renderWeek } from '../../support/week';

const BANNER_TEXT = 'Calendar access is off; markers and holidays still work';
const FAILURE_TEXT = 'Some events could not be loaded.';
const FAILURE = new Error('The provider is unavailable');

it('asks again while the system allows it', async () => {
  await renderApp({ scenario: 'first-launch' });

  await pressButton('Allow');

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).toBeNull());
});

it('opens the system settings after a final denial', async () => {
  const { services } = await renderApp({ scenario: 'permission-denied' });
  await pressButton('Allow');

  await pressButton('Settings');

  expect(services.systemUi.openSettings).toHaveBeenCalled();
});

it('clears the events when permission is lost in the background', async () => {
  const { calendarSource } = await renderWeek();
  await findEvent('Dentist');
  calendarSource.getPermission.mockResolvedValue({ granted: false, canAskAgain: false });

  await returnToForeground();

  expect(await screen.findByText(BANNER_TEXT)).toBeVisible();
  expect(queryEvent('Dentist')).toBeNull();
});

it('queries the events again on foreground', async () => {
  const { calendarSource } = await renderWeek();
  await findEvent('Dentist');
  const schedule = { allDay: true, dates: { start: '2027-05-10', end: '2027-05-10' } } as const;
  await calendarSource.createEvent({ calendarId: 'work', title: 'Synced', schedule });

  await returnToForeground();

  expect(await findEvent('Synced')).toBeOnTheScreen();
});

it('keeps the last events under a spinner while a query is slow', async () => {
  const { calendarSource } = await renderWeek();
  await findEvent('Dentist');
  calendarSource.listEvents.mockReturnValue(new Promise(() => undefined));

  await returnToForeground();

  expect(await screen.findByLabelText('Loading events')).toBeOnTheScreen();
  expect(queryEvent('Dentist')).toBeOnTheScreen();
});

it('keeps the last events under the retry line when a query fails', async () => {
  const { calendarSource } = await renderWeek();
  await findEvent('Dentist');
  calendarSource.listEvents.mockRejectedValue(FAILURE);

  await returnToForeground();

  expect(await screen.findByText(FAILURE_TEXT)).toBeVisible();
  expect(queryEvent('Dentist')).toBeOnTheScreen();
});

describe('with one failing calendar', () => {
  const { listEvents } = createCalendarSpy();

  async function renderFailingWeek() {
    const calendarSource = createCalendarSpy();
    calendarSource.listEvents.mockImplementation((calendarId, range) =>
      calendarId === 'work' ? Promise.reject(FAILURE) : listEvents(calendarId, range),
    );
    await renderWeek({ services: { calendarSource } });
    await screen.findByText(FAILURE_TEXT);
    return calendarSource;
  }

  it('shows the events of the others', async () => {
    await renderFailingWeek();

    expect(await findEvent('Dentist')).toBeOnTheScreen();
  });

  it('loads its events on retry', async () => {
    const calendarSource = await renderFailingWeek();
    calendarSource.listEvents.mockImplementation(listEvents);

    await pressButton(/Try again/);

    expect(await findEvent('Plan Q3')).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  });
});
