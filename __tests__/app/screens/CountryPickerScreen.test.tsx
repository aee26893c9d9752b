import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listHolidayCountries } from '@/lib/database/holiday-country-repository';

import { createHolidaySpy, renderHolidaysScreen, setOnline } from '../../support/holiday-screen';
import { buildHolidayCountry } from '../../support/holidays';
import { pressButton } from '../../support/render-app';

const BAVARIA = buildHolidayCountry();
const records = { holidayCountries: [BAVARIA] };
const NETWORK_ERROR = new TypeError('Network request failed');

it("adds a country with a region, and lists that region's holidays", async () => {
  await renderHolidaysScreen();
  await pressButton('Add a country');
  await pressButton('Germany');
  await pressButton('Bavaria');
  expect(await screen.findByText('Corpus Christi')).toBeVisible();
});

it('adds a country without regions at once', async () => {
  await renderHolidaysScreen();
  await pressButton('Add a country');
  await pressButton('Belgium');
  expect(await screen.findByRole('switch', { name: 'Belgium, Nationwide' })).toBeChecked();
});

it("offers the device's country above the list", async () => {
  const getDeviceLocale = () => ({ languageCodes: ['en'], regionCode: 'DE', weekStart: 1 });
  await renderHolidaysScreen({ services: { getDeviceLocale } });
  await pressButton('Add a country');
  await screen.findByText('Suggested');
  const names = screen.getAllByText(/^(Belgium|Germany)$/).map(({ props }) => props.children);
  expect(names).toEqual(['Germany', 'Belgium', 'Germany']);
});

it('stores one record when a region is tapped twice', async () => {
  const { database } = await renderHolidaysScreen();
  await pressButton('Add a country');
  await pressButton('Germany');
  const bavaria = await screen.findByRole('button', { name: 'Bavaria' });
  await act(async () => {
    fireEvent.press(bavaria);
    fireEvent.press(bavaria);
  });
  await screen.findByText('Corpus Christi');
  expect(await listHolidayCountries(database)).toHaveLength(1);
});

it('marks an added region, and does not add it again', async () => {
  const { database } = await renderHolidaysScreen({ records });
  await pressButton('Add a country');
  await pressButton('Germany');
  await screen.findByText('Regions');
  await pressButton('Added');
  await waitFor(() => expect(screen.queryByText('Regions')).toBeNull());
  expect(await listHolidayCountries(database)).toEqual([BAVARIA]);
});

it('replaces the holidays when the region changes', async () => {
  await renderHolidaysScreen({ records });
  await pressButton('Edit Germany, Bavaria');
  await pressButton(/^Change region/);
  await pressButton('Berlin');
  await screen.findByText("Women's Day");
  expect(screen.queryByText('Epiphany')).toBeNull();
});

it('stays open when saving fails', async () => {
  const { failOn } = await renderHolidaysScreen();
  await pressButton('Add a country');
  await pressButton('Germany');
  failOn(/^insert/);
  await pressButton('Bavaria');
  await screen.findByText(/could not be saved/);
  expect(screen.getByText('Regions')).toBeVisible();
});

it.each(['listCountryCodes', 'listRegions'] as const)(
  'continues on Try again after %s fails',
  async (functionName) => {
    const holidaySource = createHolidaySpy();
    holidaySource[functionName].mockRejectedValueOnce(NETWORK_ERROR);
    await renderHolidaysScreen({ services: { holidaySource } });
    await pressButton('Add a country');
    if (functionName === 'listRegions') await pressButton('Germany');
    await screen.findByText('The list could not be loaded');
    await pressButton('Try again');
    expect(await screen.findByText(/^(All countries|Regions)$/)).toBeVisible();
  },
);

it('loads the countries on reconnect', async () => {
  const holidaySource = createHolidaySpy();
  holidaySource.listCountryCodes.mockRejectedValueOnce(NETWORK_ERROR);
  await renderHolidaysScreen({ services: { holidaySource } });
  await setOnline(false);
  await pressButton('Add a country');
  await screen.findByText('You are offline');
  await setOnline(true);
  expect(await screen.findByText('Germany')).toBeVisible();
});
