import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

import { pressButton, renderApp } from '../support/render-app';
import { createTestConnection, createTestDatabase } from '../support/test-database';
import { createStandInOptions, createTestServices } from '../support/test-services';

function renderWithConnection(executeSql, overrides = {}) {
  const services = { ...createTestServices(executeSql, createStandInOptions()), ...overrides };
  render(<App services={services} />);
  return services;
}

it('keeps the splash screen until the database is open', async () => {
  const { executeSql } = await createTestConnection();
  let finishConnecting;
  const connection = new Promise((resolve) => (finishConnecting = resolve));
  const { systemUi } = renderWithConnection(executeSql, { connectToDatabase: () => connection });
  await act(async () => undefined);
  expect(systemUi.hideSplashScreen).not.toHaveBeenCalled();

  finishConnecting(executeSql);
  await screen.findByText('Continue');

  expect(systemUi.hideSplashScreen).toHaveBeenCalled();
});

it('asks for an update and keeps the database of a newer version', async () => {
  const { executeSql } = await createTestDatabase();
  await executeSql('PRAGMA user_version = 999');

  renderWithConnection(executeSql);

  expect(await screen.findByText('Update Yearmark')).toBeOnTheScreen();
  expect(await executeSql('PRAGMA user_version')).toEqual([[999]]);
});

it('opens on retry after the database failed to open', async () => {
  const { executeSql, failOn } = await createTestConnection();
  failOn(/CREATE TABLE/);
  renderWithConnection(executeSql);
  await screen.findByText('Your data could not be opened');

  failOn(null);
  await pressButton('Try again');

  expect(await screen.findByText('Continue')).toBeOnTheScreen();
});

it('recovers on retry after a read failed', async () => {
  const { failOn } = await renderApp();
  // React reports the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  failOn(/from "day_notes"/);
  await pressButton('Quick look');
  await screen.findByText('Something went wrong');

  failOn(null);
  await pressButton('Try again');

  expect(await screen.findByTestId('quick-look')).toBeOnTheScreen();
  consoleError.mockRestore();
});
