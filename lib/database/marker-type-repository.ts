import { eq } from 'drizzle-orm';

import type { CarryOver, MarkChange, MarkerType } from '@/types/markers';

import { runBatch } from './batch';
import { buildCarryOverStatement } from './carry-over-repository';
import type { Database } from './database';
import { buildMarkStatements } from './mark-repository';
import { markerTypes } from './schema';

export async function listMarkerTypes(database: Database): Promise<MarkerType[]> {
  return database.select().from(markerTypes).orderBy(markerTypes.sortOrder);
}

/** Creates or updates `marker`, and writes `carryOver` and `markChange` in the same transaction. */
export async function saveMarkerType(
  database: Database,
  marker: MarkerType,
  carryOver: CarryOver | null,
  markChange: MarkChange,
): Promise<void> {
  const { name, color, style, limit } = marker;
  await runBatch(database, [
    database
      .insert(markerTypes)
      .values(marker)
      .onConflictDoUpdate({ target: markerTypes.id, set: { name, color, style, limit } }),
    ...(carryOver ? [buildCarryOverStatement(database, carryOver)] : []),
    ...buildMarkStatements(database, markChange),
  ]);
}

/** The foreign keys delete the marker's marks and carry-overs in the same statement. */
export async function deleteMarkerType(database: Database, id: string): Promise<void> {
  await database.delete(markerTypes).where(eq(markerTypes.id, id));
}

/** Moves a marker by `offset` positions, stopping at either end of the list. */
export async function moveMarkerType(
  database: Database,
  id: string,
  offset: number,
): Promise<void> {
  const ids = (await listMarkerTypes(database)).map((marker) => marker.id);
  const index = ids.indexOf(id);
  if (index === -1) return;
  ids.splice(index, 1);
  ids.splice(Math.max(0, index + offset), 0, id);
  await runBatch(
    database,
    ids.map((markerTypeId, sortOrder) =>
      database.update(markerTypes).set({ sortOrder }).where(eq(markerTypes.id, markerTypeId)),
    ),
  );
}
