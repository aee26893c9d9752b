import { runBatch } from '@/lib/database/batch';
import { listNoteDates, saveNote } from '@/lib/database/note-repository';
import { dayNotes } from '@/lib/database/schema';
import { readSettings, updateSettings } from '@/lib/database/settings-repository';
import { getYearRange } from '@/utils/dates/date-range';

import { buildNote } from '../../support/builders';
import { createTestDatabase } from '../../support/test-database';

function runFailingBatch(database) {
  const insertNote = () => database.insert(dayNotes).values(buildNote('2027-01-01', 'Duplicate'));
  return runBatch(database, [insertNote(), insertNote()]);
}

it('writes nothing of a batch that fails', async () => {
  const { database } = await createTestDatabase();

  await expect(runFailingBatch(database)).rejects.toThrow('UNIQUE');

  expect(await listNoteDates(database, getYearRange(2027))).toEqual([]);
});

it('keeps a write that starts while a failing batch runs', async () => {
  const { database } = await createTestDatabase();

  await Promise.allSettled([
    runFailingBatch(database),
    saveNote(database, buildNote('2027-05-12', 'Dentist')),
  ]);

  expect(await listNoteDates(database, getYearRange(2027))).toEqual(['2027-05-12']);
});

it.each([0, null])('reads the setting value %s back', async (weekStart) => {
  const { database } = await createTestDatabase();
  await updateSettings(database, { weekStart: 3 });

  await updateSettings(database, { weekStart });

  expect((await readSettings(database)).weekStart).toBe(weekStart);
});
