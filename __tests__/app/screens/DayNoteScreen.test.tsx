import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findNote } from '@/lib/database/note-repository';

import { buildNote } from '../../support/builders';
import { tapDay } from '../../support/grid-gestures';
import { pressButton, renderApp } from '../../support/render-app';

const DATE = '2027-05-12';

async function typeNote(text, existingText?) {
  const dayNotes = existingText ? [buildNote(DATE, existingText)] : [];
  const app = await renderApp({ records: { dayNotes } });
  await tapDay('05-12');
  await pressButton('Write a note');
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
  return app;
}

async function saveAndWaitForClose() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
}

it('stores the text exactly as typed', async () => {
  const text = `  "Café" 100% <b>'); DROP TABLE day_notes; --\n🎂`;
  const { database } = await typeNote(text);

  await saveAndWaitForClose();

  expect((await findNote(database, DATE)).text).toBe(text);
});

it('deletes the note when only whitespace is saved', async () => {
  const { database } = await typeNote(' \n ', 'Dentist');

  await saveAndWaitForClose();

  expect(await findNote(database, DATE)).toBeNull();
});

it('restores a deleted note on Undo', async () => {
  const { database } = await typeNote('', 'Dentist');
  await saveAndWaitForClose();

  await pressButton('Undo');

  expect(await screen.findByText(/Dentist/)).toBeOnTheScreen();
  expect(await findNote(database, DATE)).toEqual(buildNote(DATE, 'Dentist'));
});

it('shows a failed write and keeps the typed text', async () => {
  const { failOn } = await typeNote('Dentist');
  failOn(/insert into "day_notes"/);

  await pressButton('Save');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dentist');
});

it('asks before leaving with unsaved text', async () => {
  await typeNote('Dentist');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('leaves the stored note alone when changes are discarded', async () => {
  const { database } = await typeNote('Changed', 'Dentist');
  await pressButton('Cancel');

  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  expect((await findNote(database, DATE)).text).toBe('Dentist');
});

it('shows a counter near the limit', async () => {
  await typeNote('a'.repeat(1990));

  expect(await screen.findByText('1,990/2,000')).toBeOnTheScreen();
});

it('counts an emoji as one character', async () => {
  await typeNote('🎂'.repeat(1990));

  expect(await screen.findByText('1,990/2,000')).toBeOnTheScreen();
});

it('refuses 2,001 characters with a message', async () => {
  const { database } = await typeNote('a'.repeat(2001));

  await pressButton('Save');

  expect(await screen.findByText('A note holds up to 2,000 characters.')).toBeOnTheScreen();
  expect(await findNote(database, DATE)).toBeNull();
});
