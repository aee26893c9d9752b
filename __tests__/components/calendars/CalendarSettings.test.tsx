import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_CALENDARS } from '@/dev/data/sample-events';
import { readSettings } from '@/lib/database/settings-repository';

import { openTab, pressButton, returnToForeground } from '../../support/render-app';
import { findEvent, queryEvent, renderWeek, waitForFrames } from '../../support/week';

async function openSettings(options?: Parameters<typeof renderWeek>[0]) {
  const app = await renderWeek(options);
  await openTab('More');
  await waitForFrames();
  await pressButton(/^Settings/);
  return app;
}

it('groups the calendars by source', async () => {
  await openSettings();

  const headings = await screen.findAllByRole('heading', { name: /^Calendars/ });

  expect(headings.map(({ props }) => props.children)).toEqual([
    'Calendars · iCloud',
    'Calendars · alex@example.com',
  ]);
});

it('hides the events of a calendar that is switched off', async () => {
  await openSettings();

  fireEvent.press(await screen.findByRole('switch', { name: 'Work' }));
  await openTab('Week');
  await waitForFrames();

  await findEvent('Dentist');
  await waitFor(() => expect(queryEvent('Plan Q3')).toBeNull());
});

it('stores the default calendar', async () => {
  const { database } = await openSettings();
  await pressButton(/^New events go to/);

  fireEvent.press(await screen.findByRole('radio', { name: /^Family/ }));

  await waitFor(async () =>
    expect((await readSettings(database)).defaultCalendarId).toBe('family'),
  );
});

it('shows a newly synced calendar switched on', async () => {
  const { calendarSource } = await openSettings({ settings: { disabledCalendarIds: ['work'] } });
  const club = {
    id: 'club',
    title: 'Club',
    color: '#7452E0',
    source: 'iCloud',
    writable: true,
    isPrimary: false,
  };
  calendarSource.listCalendars.mockResolvedValue([...SAMPLE_CALENDARS, club]);

  await returnToForeground();

  expect(await screen.findByRole('switch', { name: 'Club' })).toBeChecked();
});

it('drops a calendar that has disappeared, without an error', async () => {
  const { calendarSource } = await renderWeek();
  await findEvent('Plan Q3');
  calendarSource.listCalendars.mockResolvedValue(
    SAMPLE_CALENDARS.filter(({ id }) => id !== 'work'),
  );

  await returnToForeground();

  await waitFor(() => expect(queryEvent('Plan Q3')).toBeNull());
  expect(screen.queryByText('Some events could not be loaded.')).toBeNull();
});

it('offers access instead of calendars without permission', async () => {
  await openSettings({ scenario: 'first-launch' });

  await pressButton('Allow');

  expect(await screen.findByRole('switch', { name: 'Work' })).toBeChecked();
});
