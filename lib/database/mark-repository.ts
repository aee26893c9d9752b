import { between } from 'drizzle-orm';

import type { DateRange } from '@/types/dates';
import type { DayMark } from '@/types/markers';

import type { Database } from './database';
import { dayMarks } from './schema';

export async function listMarks(database: Database, range: DateRange): Promise<DayMark[]> {
  return database
    .select()
    .from(dayMarks)
    .where(between(dayMarks.date, range.start, range.end))
    .orderBy(dayMarks.date);
}
