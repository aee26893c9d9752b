import { fireEvent, screen } from '@testing-library/react-native';

import { toLocalTime } from '@/utils/dates/iso-date';

import { pickDateTime } from '../../support/TestDateTimePicker';
import { buildMarkerType, buildMarks } from '../../support/builders';
import { listAllMarks, pressControl, selectDays } from '../../support/markers';
import { pressButton, renderApp } from '../../support/render-app';

const early = buildMarkerType({ name: 'Early' });
const late = buildMarkerType({ name: 'Late', sortOrder: 1 });
const markerTypes = [early, late];

async function openRepeatForm(interval: string) {
  await selectDays('2027-01-01', '2027-01-02');
  await pressButton('Repeat');
  fireEvent.changeText(await screen.findByLabelText('Repeat every'), interval);
  await pressControl('radio', 'Days');
}

it('counts the days as the interval is typed', async () => {
  await renderApp({ records: { markerTypes } });

  await openRepeatForm('11');

  expect(await screen.findByText('Marks 68 days')).toBeVisible();
});

it('continues the marker that the selection already has', async () => {
  await renderApp({ records: { markerTypes, dayMarks: buildMarks(late, '2027-01-01') } });
  await openRepeatForm('11');

  await pressButton('Mark');

  expect(await screen.findByText('Marked 67 days as Late.')).toBeVisible();
});

it('removes five years of repeats with one Undo', async () => {
  const dayMarks = buildMarks(early, '2027-01-12');
  const { database } = await renderApp({ records: { markerTypes, dayMarks } });
  await openRepeatForm('2');
  await pressButton(/^Until/);
  pickDateTime(toLocalTime('2032-01-01', 12));
  await pressButton('Mark');
  await screen.findByText('Marked 1,826 days as Early.');

  await pressButton('Undo');

  await screen.findByRole('checkbox', { name: 'Early', checked: false });
  expect(await listAllMarks(database)).toEqual(dayMarks);
});

it('refuses an interval of zero inline', async () => {
  await renderApp({ records: { markerTypes } });
  await openRepeatForm('0');

  await pressButton('Mark');

  expect(await screen.findByText('Enter a whole number, 1 or more.')).toBeVisible();
});

it('offers to create a marker when there is none', async () => {
  await renderApp();
  await selectDays('2027-01-01', '2027-01-02');

  await pressButton('Repeat');

  expect(await screen.findByRole('button', { name: 'Create a marker' })).toBeVisible();
});

it('refuses a selection of more than five years', async () => {
  await renderApp({ records: { markerTypes } });
  await selectDays('1900-01-01', '2100-12-31');

  await pressButton('Repeat');

  expect(await screen.findByText('Too many days to repeat')).toBeVisible();
});
