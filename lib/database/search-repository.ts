import { sql } from 'drizzle-orm';

import type { IsoDate } from '@/types/dates';

import type { Database } from './database';
import { dayMarks } from './schema';

/** By marker id: its first marked day from `fromDate` on, or else its last marked day. */
export async function findNearestMarkDates(
  database: Database,
  fromDate: IsoDate,
): Promise<Record<string, IsoDate>> {
  const { markerTypeId, date } = dayMarks;
  const rows = await database
    .select({
      markerTypeId,
      date: sql<IsoDate>`coalesce(min(${date}) filter (where ${date} >= ${fromDate}), max(${date}))`,
    })
    .from(dayMarks)
    .groupBy(markerTypeId);
  return Object.fromEntries(rows.map((row) => [row.markerTypeId, row.date]));
}
