import type { BatchItem } from 'drizzle-orm/batch';

import type { Database } from './database';

export type Statement = BatchItem<'sqlite'>;

// SQLite takes at most 32,766 variables per statement, and no table has more than 8 columns.
const MAX_ROWS_PER_STATEMENT = 2000;

/** Splits `rows` so that each chunk fits in one statement. No chunk is empty. */
export function splitIntoChunks<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / MAX_ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * MAX_ROWS_PER_STATEMENT, (index + 1) * MAX_ROWS_PER_STATEMENT),
  );
}

/** Runs `statements` in one transaction. */
export async function runBatch(
  database: Database,
  statements: readonly Statement[],
): Promise<void> {
  const [first, ...rest] = statements;
  if (first) await database.batch([first, ...rest]);
}
