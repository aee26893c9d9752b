import type { Page } from '@playwright/test';

import { createI18n } from '@/config/i18n';

import { openApp } from '../support/app';

const escapePattern = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Finds controls by translation key, so that one tour runs in every language. */
function createDriver(page: Page, localeTag: string) {
  const { t } = createI18n(localeTag);
  const tapNamed = (text: string, role = 'button') =>
    page
      .getByRole(role, { name: new RegExp(`^${escapePattern(text)}`) })
      .last()
      .tap();
  return {
    page,
    t,
    tapNamed,
    tap: (key: string, role?: string) => tapNamed(t(key), role),
    openTab: (name: string) => tapNamed(t(`common.tabs.${name}`), 'tab'),
    fill: (key: string, text: string, role = 'textbox') =>
      page.getByRole(role, { name: t(key), exact: true }).fill(text),
    waitForText: (key: string) => page.getByText(t(key)).last().waitFor(),
  };
}

type Driver = ReturnType<typeof createDriver>;
type Visit = (stateName: string) => Promise<void>;

/** A walk through the app that calls `visit` in each state that it reaches. */
export interface Tour {
  name: string;
  options?: Parameters<typeof openApp>[1];
  run: (driver: Driver, visit: Visit) => Promise<void>;
}

export async function runTour(page: Page, localeTag: string, tour: Tour, visit: Visit) {
  await openApp(page, tour.options);
  await tour.run(createDriver(page, localeTag), visit);
}

/** Sheets, dialogs and pages have no event for the end of their animation. */
export const waitForAnimations = (page: Page) => page.waitForTimeout(600);
