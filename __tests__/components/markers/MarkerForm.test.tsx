import { screen } from '@testing-library/react-native';

import { MARKER_COLORS } from '@/constants/theme';
import { listCarryOvers } from '@/lib/database/carry-over-repository';
import { listMarkerTypes } from '@/lib/database/marker-type-repository';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { listAllMarks, openMarkerDetail, pressControl, selectDays } from '../../support/markers';
import { typeText, openTab, pressButton, renderApp } from '../../support/render-app';

const vacation = buildMarkerType({ limit: { kind: 'yearly', dayCount: 30, counting: 'allDays' } });

async function openNewMarkerForm() {
  await openTab('Markers');
  await pressButton('New marker');
}

it.each([
  ['', 'Enter a name.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
])('refuses the name "%s" inline', async (name, message) => {
  await renderApp();
  await openNewMarkerForm();
  await typeText('Name', name);

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeVisible();
});

it('fills the form from a starting point without storing anything', async () => {
  const { database } = await renderApp();
  await openNewMarkerForm();

  await pressButton('Start with Sick');

  expect(await screen.findByLabelText('Preview: Strike')).toBeVisible();
  expect(screen.getByDisplayValue('Sick')).toBeVisible();
  expect(await listMarkerTypes(database)).toEqual([]);
});

it('adds a marker last, in the first unused color', async () => {
  const { database } = await renderApp({ records: { markerTypes: [vacation] } });
  await openNewMarkerForm();
  await typeText('Name', 'Gym');
  await pressControl('radio', 'Dot');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Gym' });
  expect((await listMarkerTypes(database))[1]).toMatchObject({
    name: 'Gym',
    style: 'dot',
    color: MARKER_COLORS[1].fill,
    limit: null,
  });
});

it('keeps the typed name and stores no marker when its marks cannot be written', async () => {
  const { database, failOn } = await renderApp();
  await selectDays('2027-08-02', '2027-08-06');
  await pressButton('New marker');
  await typeText('Name', 'Gym');
  failOn(/insert into "day_marks"/);

  await pressButton('Save');

  await screen.findByText(/could not be saved/);
  expect(screen.getByDisplayValue('Gym')).toBeVisible();
  expect(await listMarkerTypes(database)).toEqual([]);
});

it('stores the carry-over for the visible year', async () => {
  const { database } = await renderApp({ records: { markerTypes: [vacation] } });
  await openMarkerDetail('Vacation');
  await pressButton('Next year');
  await pressButton('Edit marker');
  await typeText('Carried over into 2028', '4,5');

  await pressButton('Save');

  await screen.findByLabelText('34.5 left of 34.5');
  expect(await listCarryOvers(database)).toEqual([
    { markerTypeId: vacation.id, year: 2028, dayCount: 4.5 },
  ]);
});

it('refuses a limit of zero inline', async () => {
  await renderApp({ records: { markerTypes: [vacation] } });
  await openMarkerDetail('Vacation');
  await pressButton('Edit marker');
  await typeText('Days a year', '0');

  await pressButton('Save');

  expect(await screen.findByText('Enter whole or half days, from 0.5 to 366.')).toBeVisible();
});

it('deletes the marks of every year after naming their number', async () => {
  const dayMarks = buildMarks(vacation, '2027-12-27', '2028-01-05');
  const { database } = await renderApp({ records: { markerTypes: [vacation], dayMarks } });
  await openMarkerDetail('Vacation');
  await pressButton('Edit marker');
  await pressButton('Delete marker');
  await screen.findByText(/removed from 10 marked days/);

  await pressButton('Delete');

  await screen.findByText('No markers yet');
  expect(await listAllMarks(database)).toEqual([]);
});
