import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createFakeHolidaySource } from '@/dev/stand-ins/fake-holiday-source';

import { openTab, pressButton, renderApp } from './render-app';
import { createStandInOptions } from './test-services';

/** The fake source, with functions that a test can inspect and make fail. */
export function createHolidaySpy() {
  const source = createFakeHolidaySource(createStandInOptions());
  return {
    listCountryCodes: jest.fn(source.listCountryCodes),
    listRegions: jest.fn(source.listRegions),
    listHolidays: jest.fn(source.listHolidays),
  };
}

export async function renderHolidaysScreen(options: Parameters<typeof renderApp>[0] = {}) {
  const context = await renderApp(options);
  await openTab('More');
  await pressButton(/^Holidays/);
  await screen.findByRole('button', { name: 'Add a country' });
  return context;
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}
