import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Scenario } from '@/dev/scenarios';
import { createFakeCalendarSource } from '@/dev/stand-ins/fake-calendar-source';

import { openTab, renderApp } from './render-app';
import { createStandInOptions } from './test-services';

/** A Wednesday, on which the demo calendars hold Dentist, Plan Q3 and Lunch. */
const TODAY = '2027-05-12';
const SETTLING_FRAME_COUNT = 4;

/** The fake calendar source, with each function open to inspection and replacement. */
export function createCalendarSpy(scenario: Scenario = 'demo') {
  const source = createFakeCalendarSource(createStandInOptions(scenario, TODAY));
  return {
    getPermission: jest.fn(source.getPermission),
    requestPermission: jest.fn(source.requestPermission),
    listCalendars: jest.fn(source.listCalendars),
    listEvents: jest.fn(source.listEvents),
    createEvent: jest.fn(source.createEvent),
  };
}

/** The carousel and the tab view apply a change over the animation frames that follow it. */
export async function waitForFrames() {
  await act(async () => {
    for (let frameIndex = 0; frameIndex < SETTLING_FRAME_COUNT; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function renderWeek(options: Parameters<typeof renderApp>[0] = {}) {
  const calendarSource = createCalendarSpy(options.scenario);
  const app = await renderApp({
    today: TODAY,
    ...options,
    services: { calendarSource, ...options.services },
  });
  await openTab('Week');
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId('week-pages'), 'layout', { nativeEvent: { layout } });
  await waitForFrames();
  return { ...app, calendarSource };
}

export function findEvent(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title}, `) });
}

export function queryEvent(title: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${title}, `) });
}
