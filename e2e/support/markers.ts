import { expect, type Locator, type Page } from '@playwright/test';

import { openTab, tapButton } from './app';

/** Leaves the form open, so that the caller can change more before `saveForm`. */
export async function startMarker(page: Page, name: string) {
  await openTab(page, 'Markers');
  await tapButton(page, 'New marker');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

export async function saveForm(page: Page, label = 'Save') {
  await tapButton(page, label);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeHidden();
}

export async function createMarker(page: Page, name: string) {
  await startMarker(page, name);
  await saveForm(page);
}

export async function chooseOption(page: Page, rowTitle: string, option: string) {
  await tapButton(page, new RegExp(`^${rowTitle} `));
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Taps the palette's chip, and waits until it has switched. */
export async function toggleMarker(page: Page, name: string) {
  const chip = page.getByRole('checkbox', { name, exact: true });
  const wasChecked = await chip.isChecked();
  await chip.tap();
  await expect(chip).toBeChecked({ checked: !wasChecked });
}

export function locateMarkerCard(page: Page, name: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

/** `figures` are labels such as "5 weekdays". Ends on the Markers tab. */
export async function expectFigures(page: Page, name: string, figures: string[]) {
  await openTab(page, 'Markers');
  for (const figure of figures) {
    await expect(locateMarkerCard(page, name).getByLabel(figure, { exact: true })).toBeVisible();
  }
}
