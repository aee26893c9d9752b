import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { toLocalTime } from '@/utils/dates/iso-date';

import { pickDateTime } from '../../support/TestDateTimePicker';
import { renderHolidaysScreen } from '../../support/holiday-screen';
import { buildCustomHoliday } from '../../support/holidays';
import { pressButton } from '../../support/render-app';

const records = { customHolidays: [buildCustomHoliday()] };

async function typeName(name: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
}

async function openNewHoliday(name: string) {
  const context = await renderHolidaysScreen();
  await pressButton('Add your own holiday');
  await typeName(name);
  return context;
}

it('lists a yearly holiday in the next year too', async () => {
  await openNewHoliday('Founding day');
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Repeat every year' }));
  await pressButton('Save');
  await pressButton('Next year');
  expect(await screen.findByText('Monday · Yours, every year')).toBeVisible();
});

it('shows the year of a holiday that was saved outside the visible one', async () => {
  await openNewHoliday('Wedding');
  await pressButton(/^Date, /);
  await act(async () => pickDateTime(toLocalTime('2029-06-09', 12)));
  await pressButton('Save');
  expect(await screen.findByText('Saturday · Yours')).toBeVisible();
});

it.each([
  ['  ', 'Enter a name.'],
  ['a'.repeat(61), 'Use at most 60 characters.'],
])('rejects the name "%s"', async (name, expectedMessage) => {
  await openNewHoliday(name);
  await pressButton('Save');
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('keeps the form when saving fails', async () => {
  const { failOn } = await openNewHoliday('Wedding');
  failOn(/^insert/);
  await pressButton('Save');
  await screen.findByText(/could not be saved/);
  expect(screen.getByDisplayValue('Wedding')).toBeVisible();
});

it('renames a holiday without adding another', async () => {
  await renderHolidaysScreen({ records });
  await pressButton(/Company day/);
  await typeName('Team day');
  await pressButton('Save');
  await screen.findByText('Team day');
  expect(screen.queryByText('Company day')).toBeNull();
});

it('restores a deleted holiday on Undo', async () => {
  await renderHolidaysScreen({ records });
  await pressButton(/Company day/);
  await pressButton('Delete holiday');
  await screen.findByText('No holidays yet');
  await pressButton('Undo');
  expect(await screen.findByText('Company day')).toBeVisible();
});
