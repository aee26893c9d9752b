import { screen } from '@testing-library/react-native';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { BAVARIA, listAllMarks, openMarkerDetail } from '../../support/markers';
import { pressButton, renderApp } from '../../support/render-app';

const vacation = buildMarkerType({
  limit: { kind: 'yearly', dayCount: 5, counting: 'workingDays' },
});
const records = { markerTypes: [vacation], holidayCountries: [BAVARIA] };

async function openLongBreaks() {
  await openMarkerDetail('Vacation');
  await pressButton('Long breaks');
}

it('marks only the working days of a break', async () => {
  const { database } = await renderApp({ records });
  await openLongBreaks();

  await pressButton('Mark 7 May as Vacation');

  await screen.findByText('Marked 1 day as Vacation.');
  expect(await listAllMarks(database)).toMatchObject([{ date: '2027-05-07' }]);
});

it('leads to the country picker when no country is chosen', async () => {
  await renderApp({ records: { markerTypes: [vacation] } });
  await openLongBreaks();

  await pressButton('Choose a country');

  expect(await screen.findByText('All countries')).toBeVisible();
});

it('says when no days are left', async () => {
  const dayMarks = buildMarks(vacation, '2027-08-02', '2027-08-06');
  await renderApp({ records: { ...records, dayMarks } });

  await openLongBreaks();

  expect(await screen.findByText('No days left')).toBeVisible();
});

it('says when the holidays could not be loaded', async () => {
  await renderApp({ records, scenario: 'service-errors' });

  await openLongBreaks();

  expect(await screen.findByText('No holidays for 2027')).toBeVisible();
});
