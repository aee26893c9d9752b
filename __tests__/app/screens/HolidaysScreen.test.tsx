import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createHolidaySpy, renderHolidaysScreen, setOnline } from '../../support/holiday-screen';
import { buildCustomHoliday, buildHolidayCountry } from '../../support/holidays';
import { pressButton } from '../../support/render-app';

const records = { holidayCountries: [buildHolidayCountry()] };

async function pullToRefresh() {
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

it('shows the empty state on a fresh install', async () => {
  await renderHolidaysScreen();
  expect(screen.getByText('No holidays yet')).toBeOnTheScreen();
});

it('keeps a holiday hidden in the next year', async () => {
  await renderHolidaysScreen({ records });
  await pressButton('Hide Good Friday, 26 March');
  await screen.findByText('Friday · Hidden');
  await pressButton('Next year');
  expect(await screen.findByRole('button', { name: 'Show Good Friday, 14 April' })).toBeVisible();
});

it('keeps a holiday hidden when a refetch renames it', async () => {
  const holidaySource = createHolidaySpy();
  await renderHolidaysScreen({ records, services: { holidaySource } });
  await pressButton('Hide Epiphany, 6 January');
  holidaySource.listHolidays.mockResolvedValue([
    { date: '2027-01-06', name: 'Dreikönig', holidayKey: 'Epiphany' },
  ]);
  await pullToRefresh();
  expect(await screen.findByRole('button', { name: 'Show Dreikönig, 6 January' })).toBeVisible();
});

it('shows a hidden holiday again', async () => {
  await renderHolidaysScreen({ records });
  await pressButton('Hide Epiphany, 6 January');
  await pressButton('Show Epiphany, 6 January');
  expect(await screen.findByRole('button', { name: 'Hide Epiphany, 6 January' })).toBeVisible();
});

it('lists a holiday of two countries once, with both', async () => {
  const belgium = buildHolidayCountry({ countryCode: 'BEL', region: null, regionName: null });
  await renderHolidaysScreen({
    records: { holidayCountries: [belgium, ...records.holidayCountries] },
  });
  await screen.findByText('Friday · Belgium, Bavaria');
  expect(screen.getAllByText("New Year's Day")).toHaveLength(1);
});

it('drops the holidays of a country that is switched off', async () => {
  await renderHolidaysScreen({ records });
  await screen.findByText('Epiphany');
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Germany, Bavaria' }));
  expect(await screen.findByText('No holidays to show for 2027')).toBeVisible();
});

it('restores a removed country with its holidays on Undo, without the network', async () => {
  const holidaySource = createHolidaySpy();
  await renderHolidaysScreen({ records, services: { holidaySource } });
  await screen.findByText('Epiphany');
  holidaySource.listHolidays.mockRejectedValue(new TypeError('Network request failed'));
  await pressButton('Edit Germany, Bavaria');
  await pressButton('Remove country');
  await screen.findByText('No holidays yet');
  await pressButton('Undo');
  expect(await screen.findByText('Epiphany')).toBeVisible();
});

it('shows the fetch date while offline', async () => {
  await renderHolidaysScreen({ records });
  await screen.findByText('Epiphany');
  await setOnline(false);
  expect(screen.getByText('Holidays from 10 January 2027')).toBeVisible();
});

it('shows the fetch date after a failed pull to refresh', async () => {
  const holidaySource = createHolidaySpy();
  await renderHolidaysScreen({ records, services: { holidaySource } });
  await screen.findByText('Epiphany');
  holidaySource.listHolidays.mockRejectedValue(new Error('status=503'));
  await pullToRefresh();
  expect(await screen.findByText('Holidays from 10 January 2027')).toBeVisible();
});

it('shows a notice and the custom holidays when nothing could be fetched', async () => {
  await renderHolidaysScreen({
    scenario: 'service-errors',
    records: { ...records, customHolidays: [buildCustomHoliday()] },
  });
  expect(await screen.findByText('Holidays could not be loaded')).toBeVisible();
  expect(await screen.findByText('Company day')).toBeVisible();
});

it('loads the missing holidays on Try again', async () => {
  const holidaySource = createHolidaySpy();
  holidaySource.listHolidays.mockRejectedValue(new Error('status=503'));
  await renderHolidaysScreen({ records, services: { holidaySource } });
  await screen.findByText('Holidays could not be loaded');
  holidaySource.listHolidays.mockImplementation(createHolidaySpy().listHolidays);
  await pressButton('Try again');
  await waitFor(() => expect(screen.queryByText('Holidays could not be loaded')).toBeNull());
  expect(await screen.findByText('Epiphany')).toBeVisible();
});

it('says when the source does not cover the year', async () => {
  await renderHolidaysScreen({ records, today: '2031-03-03' });
  expect(await screen.findByText('No holidays available for 2031')).toBeVisible();
});
