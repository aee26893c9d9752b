import { and, eq } from 'drizzle-orm';

import type { CarryOver } from '@/types/markers';

import type { Statement } from './batch';
import type { Database } from './database';
import { carryOvers } from './schema';

export async function listCarryOvers(database: Database): Promise<CarryOver[]> {
  return database.select().from(carryOvers);
}

/** A `dayCount` of 0 deletes the row. */
export function buildCarryOverStatement(database: Database, carryOver: CarryOver): Statement {
  const { markerTypeId, year, dayCount } = carryOver;
  if (dayCount === 0) {
    return database
      .delete(carryOvers)
      .where(and(eq(carryOvers.markerTypeId, markerTypeId), eq(carryOvers.year, year)));
  }
  return database
    .insert(carryOvers)
    .values(carryOver)
    .onConflictDoUpdate({ target: [carryOvers.markerTypeId, carryOvers.year], set: { dayCount } });
}
