import { expect, type Page } from '@playwright/test';

import { openTab, tapButton } from './app';

export async function openHolidays(page: Page) {
  await openTab(page, 'More');
  const menuRow = page.getByRole('button', { name: /^Holidays/ });
  const addButton = page.getByRole('button', { name: 'Add a country' });
  // The tab reopens on the screen that it last showed.
  await expect(menuRow.or(addButton).first()).toBeVisible();
  if (await menuRow.isVisible()) await menuRow.tap();
  await expect(addButton).toBeVisible();
}

/** Takes the displayed names. Ends on the Holidays screen, once the holidays are listed. */
export async function addHolidayCountry(page: Page, country: string, region?: string) {
  await openHolidays(page);
  await tapButton(page, 'Add a country');
  await page.getByRole('searchbox', { name: 'Search countries' }).fill(country);
  await tapButton(page, new RegExp(`^${country}( ?Added)?$`));

  const countrySwitch = page.getByRole('switch', { name: `${country}, ${region ?? 'Nationwide'}` });
  const regionHint = page.getByText('Choose a region');
  // A country without regions is added at once.
  await expect(regionHint.or(countrySwitch).filter({ visible: true })).toBeVisible();
  if (await regionHint.isVisible()) {
    const regionSearch = page.getByRole('searchbox', { name: 'Search regions' });
    if (region && (await regionSearch.isVisible())) await regionSearch.fill(region);
    await tapButton(page, region ?? 'Nationwide holidays only');
  }

  await expect(countrySwitch).toBeVisible();
  await expect(page.getByRole('button', { name: /^Hide / }).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

/**
 * `context.setOffline` would also cut off the app's own files, which a phone has installed. This
 * fails only the API and sets `navigator.onLine`, now and after a reload.
 */
export async function enableAirplaneMode(page: Page) {
  await page.route('**/api/v1/**', (route) => route.abort('internetdisconnected'));
  await page.addInitScript(setOnlineState, false);
  await page.evaluate(setOnlineState, false);
}

/** Lasts until the next reload. */
export async function disableAirplaneMode(page: Page) {
  await page.unroute('**/api/v1/**');
  await page.evaluate(setOnlineState, true);
}

function setOnlineState(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}
