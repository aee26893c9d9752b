import { between, eq } from 'drizzle-orm';

import type { DateRange, IsoDate } from '@/types/dates';
import type { DayNote } from '@/types/notes';

import type { Database } from './database';
import { dayNotes } from './schema';

export async function findNote(database: Database, date: IsoDate): Promise<DayNote | null> {
  const [note] = await database.select().from(dayNotes).where(eq(dayNotes.date, date));
  return note ?? null;
}

export async function listNoteDates(database: Database, range: DateRange): Promise<IsoDate[]> {
  const rows = await database
    .select({ date: dayNotes.date })
    .from(dayNotes)
    .where(between(dayNotes.date, range.start, range.end));
  return rows.map(({ date }) => date);
}

export async function listNotes(database: Database, range: DateRange): Promise<DayNote[]> {
  return database
    .select()
    .from(dayNotes)
    .where(between(dayNotes.date, range.start, range.end))
    .orderBy(dayNotes.date);
}

export async function saveNote(database: Database, note: DayNote): Promise<void> {
  await database
    .insert(dayNotes)
    .values(note)
    .onConflictDoUpdate({ target: dayNotes.date, set: note });
}

export async function deleteNote(database: Database, date: IsoDate): Promise<DayNote | null> {
  const [deletedNote] = await database.delete(dayNotes).where(eq(dayNotes.date, date)).returning();
  return deletedNote ?? null;
}
