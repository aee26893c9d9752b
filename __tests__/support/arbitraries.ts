import { addDays, format } from 'date-fns';
import * as fc from 'fast-check';

const DAY_COUNT_FROM_1900_TO_2100 = 73_413;

/** Local noon on any supported day, for date-fns to act as an independent oracle. */
export const localNoonArbitrary = fc
  .nat(DAY_COUNT_FROM_1900_TO_2100)
  .map((offset) => addDays(new Date(1900, 0, 1, 12), offset));

export const formatWithOracle = (instant: Date) => format(instant, 'yyyy-MM-dd');

export const isoDateArbitrary = localNoonArbitrary.map(formatWithOracle);
