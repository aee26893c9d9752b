import { act, screen, waitFor, within } from '@testing-library/react-native';

import { openQuickLook } from '@/stores/view-store';

import { buildNote } from '../../support/builders';
import { longPressDay } from '../../support/grid-gestures';
import { pressButton, renderApp } from '../../support/render-app';
import { createCalendarSpy, waitForFrames } from '../../support/week';

const findSheet = async () => within(await screen.findByTestId('quick-look'));

it("opens on a long press with the day's note", async () => {
  await renderApp({ records: { dayNotes: [buildNote('2027-05-12', 'Pick up the cake')] } });

  await longPressDay('05-12');

  expect(await (await findSheet()).findByText('Pick up the cake')).toBeOnTheScreen();
});

it.each([
  ['12-31', 'Next day', /1 January/],
  ['01-01', 'Previous day', /31 December/],
])('steps from %s across New Year with "%s"', async (monthDay, buttonName, expectedHeading) => {
  await renderApp();
  await longPressDay(monthDay);

  await pressButton(buttonName);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it("keeps Android's back button after stepping to another day", async () => {
  const { services } = await renderApp();
  await pressButton('Quick look');

  await pressButton('Next day');

  expect(services.systemUi.interceptBackButton).toHaveBeenCalledTimes(1);
});

it("opens the day's week", async () => {
  await renderApp();
  await longPressDay('05-12');

  await pressButton('Open week');
  await waitForFrames();

  expect(await screen.findByRole('heading', { name: '10 – 16 May' })).toBeOnTheScreen();
});

it('does not call a day empty when its events failed to load', async () => {
  const calendarSource = createCalendarSpy();
  calendarSource.listEvents.mockRejectedValue(new Error('Provider failure'));
  await renderApp({ services: { calendarSource } });

  await longPressDay('06-08');

  const sheet = await findSheet();
  expect(await sheet.findByText('Some events could not be loaded.')).toBeOnTheScreen();
  await waitFor(() => expect(sheet.queryByText('Nothing on this day')).toBeNull());
});

it('does not open outside the supported years, where a note could not be backed up', async () => {
  await renderApp();

  await act(async () => openQuickLook('2101-01-01'));

  expect(screen.queryByTestId('quick-look')).toBeNull();
});
