import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DARK_COLORS, HEAT_COLORS } from '@/constants/theme';
import { readSettings } from '@/lib/database/settings-repository';

import { openTab, pressButton, renderApp } from '../../support/render-app';

async function openSettings() {
  const app = await renderApp();
  await openTab('More');
  await pressButton(/Settings/);
  return app;
}

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function expectStored(database, expectedSettings) {
  await waitFor(async () => expect(await readSettings(database)).toMatchObject(expectedSettings));
}

it.each([
  ['switch', 'Heatmap', { heatmap: false }],
  ['radio', 'Green', { heatColor: HEAT_COLORS[1].value }],
  ['switch', 'Shade weekends', { weekendShade: false }],
  ['switch', 'Week numbers', { weekNumbers: true }],
  ['radio', 'Comfortable', { density: 'comfortable' }],
  ['radio', 'Dark', { theme: 'dark' }],
])('stores the %s "%s"', async (role, name, expectedSettings) => {
  const { database } = await openSettings();

  await pressControl(role, name);

  await expectStored(database, expectedSettings);
});

it('starts the week on any of the seven days', async () => {
  const { database } = await openSettings();
  await pressButton(/Week starts on/);

  await pressControl('radio', 'Wednesday');

  await expectStored(database, { weekStart: 3 });
});

it('adds a day to the weekend', async () => {
  const { database } = await openSettings();
  await pressButton(/^Weekend/);

  await pressControl('switch', 'Friday');

  await expectStored(database, { weekendDays: [6, 0, 5] });
});

it('applies the theme to what the system draws', async () => {
  const { services } = await openSettings();

  await pressControl('radio', 'Dark');

  await waitFor(() =>
    expect(services.systemUi.applyTheme).toHaveBeenLastCalledWith('dark', DARK_COLORS.background),
  );
});

it('shows a failed write and reverts the switch', async () => {
  const { failOn } = await openSettings();
  failOn(/insert into "settings"/);

  await pressControl('switch', 'Week numbers');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Week numbers', checked: false })).toBeTruthy();
});
