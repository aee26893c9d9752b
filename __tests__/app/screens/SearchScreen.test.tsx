import { fireEvent, screen } from '@testing-library/react-native';

import { createDemoRecords } from '@/dev/data/demo-records';
import { useSelectionStore } from '@/stores/selection-store';
import { useViewStore } from '@/stores/view-store';

import { buildMarkerType, buildMarks, buildNote } from '../../support/builders';
import { pressButton, renderApp } from '../../support/render-app';

async function searchFor(query: string, options: Parameters<typeof renderApp>[0] = {}) {
  await renderApp({ records: createDemoRecords(2027), ...options });
  await pressButton('Search');
  await screen.findByText('Find any day');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

it.each([
  ['cafe by', /^Café by the lake.*25 June 2027$/],
  ['VACATION', /^Vacation, .*30 March 2027$/],
  ['epiphany', /^Epiphany, .*6 January 2027$/],
  ['lea', /^Lea, .*28 February 2027$/],
  ['night train', /^Night train, .*7 February 2027$/],
])('finds %j', async (query, name) => {
  await searchFor(query);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('says so when nothing matches', async () => {
  await searchFor('zzz');
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('selects the day of a result in another year and opens Quick look', async () => {
  await searchFor('optician', { records: { dayNotes: [buildNote('2019-04-02', 'Optician')] } });

  await pressButton(/^Optician, /);

  await screen.findByTestId('quick-look');
  expect(useViewStore.getState()).toMatchObject({ visibleYear: 2019, quickLookDate: '2019-04-02' });
  expect(useSelectionStore.getState().selection).toEqual({
    start: '2019-04-02',
    end: '2019-04-02',
  });
});

it('leads a marker without a coming day to its last one', async () => {
  const marker = buildMarkerType();
  const dayMarks = buildMarks(marker, '2025-08-04', '2025-08-08');
  await searchFor('vac', { records: { markerTypes: [marker], dayMarks } });
  expect(await screen.findByRole('button', { name: /8 August 2025$/ })).toBeOnTheScreen();
});

it('opens the detail screen of a marker without marks', async () => {
  await searchFor('vac', { records: { markerTypes: [buildMarkerType()] } });
  await pressButton('Vacation, No days marked yet');
  expect(await screen.findByRole('button', { name: 'Share as calendar file' })).toBeOnTheScreen();
});

it('expands a long group on request', async () => {
  const markerTypes = Array.from({ length: 7 }, (_, index) =>
    buildMarkerType({ name: `Zone ${index}`, sortOrder: index }),
  );
  await searchFor('zone', {
    records: { markerTypes, dayNotes: [buildNote('2027-01-01', 'Zone')] },
  });

  await pressButton('Show all 7');

  expect(await screen.findByRole('button', { name: /^Zone 6, No days/ })).toBeOnTheScreen();
});
