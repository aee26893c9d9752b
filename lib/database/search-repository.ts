import { and, eq, gte, max, min, sql } from 'drizzle-orm';

import type { IsoDate } from '@/types/dates';

import type { Database } from './database';
import { dayMarks, markerTypes } from './schema';

/** By marker id: its first marked day from `fromDate` on, or else its last marked day. */
export async function findNearestMarkDates(
  database: Database,
  fromDate: IsoDate,
): Promise<Record<string, IsoDate>> {
  // Two index seeks per marker, where grouping would scan the marks of every year.
  const isOfMarker = eq(dayMarks.markerTypeId, markerTypes.id);
  const nextDate = database
    .select({ date: min(dayMarks.date) })
    .from(dayMarks)
    .where(and(isOfMarker, gte(dayMarks.date, fromDate)));
  const lastDate = database
    .select({ date: max(dayMarks.date) })
    .from(dayMarks)
    .where(isOfMarker);
  const rows = await database
    .select({ id: markerTypes.id, date: sql<IsoDate | null>`coalesce(${nextDate}, ${lastDate})` })
    .from(markerTypes);
  return Object.fromEntries(rows.flatMap(({ id, date }) => (date === null ? [] : [[id, date]])));
}
