import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app/App';
import type { SampleRecords } from '@/dev/data/records';
import { insertRecords } from '@/dev/data/seed-database';
import type { Scenario } from '@/dev/scenarios';
import { updateSettings } from '@/lib/database/settings-repository';
import type { Services } from '@/services/services';
import type { Settings } from '@/types/settings';

import { createTestDatabase } from './test-database';
import { createStandInOptions, createTestServices } from './test-services';

/** Gives cells of 30 × 20. */
export const GRID_PANE = { width: 360, height: 620 };

interface RenderOptions {
  /** Chooses how the stand-ins behave. The database holds only `records`. */
  scenario?: Scenario;
  today?: string;
  records?: Partial<SampleRecords>;
  settings?: Partial<Settings>;
  services?: Partial<Services>;
  windowSize?: { width: number; height: number };
}

/** The tab navigator sets state 32 ms after it mounts or switches, with no visible effect. */
async function waitForTabTimer() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

/** Renders the whole app on a real database, past the permission gate unless `settings` say so. */
export async function renderApp(options: RenderOptions = {}) {
  const { database, executeSql, failOn } = await createTestDatabase();
  await insertRecords(database, options.records ?? {});
  await updateSettings(database, options.settings ?? {});
  const services = {
    ...createTestServices(executeSql, createStandInOptions(options.scenario, options.today)),
    ...options.services,
  };
  const size = { width: 390, height: 844, scale: 3, fontScale: 1, ...options.windowSize };
  Dimensions.set({ window: size, screen: size });

  render(<App services={services} />);
  await screen.findAllByRole('button');
  // Nothing lays views out under Jest, and the grid waits for its pane's size.
  const yearPane = screen.queryByTestId('year-pane');
  if (yearPane) {
    fireEvent(yearPane, 'layout', { nativeEvent: { layout: GRID_PANE } });
    await screen.findByTestId('year-grid');
  }
  await waitForTabTimer();
  return { database, services, failOn };
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string) {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
  await waitForTabTimer();
}

export async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}
