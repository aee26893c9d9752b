import { and, between, count, eq, inArray } from 'drizzle-orm';

import type { DateRange } from '@/types/dates';
import type { DayMark, MarkChange } from '@/types/markers';

import { runBatch, splitIntoChunks, type Statement } from './batch';
import type { Database } from './database';
import { dayMarks } from './schema';

export async function listMarks(database: Database, range: DateRange): Promise<DayMark[]> {
  return database
    .select()
    .from(dayMarks)
    .where(between(dayMarks.date, range.start, range.end))
    .orderBy(dayMarks.date);
}

export async function listMarksOfMarker(
  database: Database,
  markerTypeId: string,
  range: DateRange,
): Promise<DayMark[]> {
  return database
    .select()
    .from(dayMarks)
    .where(
      and(eq(dayMarks.markerTypeId, markerTypeId), between(dayMarks.date, range.start, range.end)),
    )
    .orderBy(dayMarks.date);
}

/** Over all years. */
export async function countMarksOfMarker(
  database: Database,
  markerTypeId: string,
): Promise<number> {
  const [row] = await database
    .select({ markCount: count() })
    .from(dayMarks)
    .where(eq(dayMarks.markerTypeId, markerTypeId));
  return row?.markCount ?? 0;
}

export function buildMarkStatements(
  database: Database,
  { removed, added }: MarkChange,
): Statement[] {
  return [
    ...splitIntoChunks(removed.map(({ id }) => id)).map((ids) =>
      database.delete(dayMarks).where(inArray(dayMarks.id, ids)),
    ),
    ...splitIntoChunks(added).map((marks) => database.insert(dayMarks).values(marks)),
  ];
}

export async function applyMarkChange(database: Database, change: MarkChange): Promise<void> {
  await runBatch(database, buildMarkStatements(database, change));
}
