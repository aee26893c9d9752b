import { useTranslation } from 'react-i18next';

import { listCarryOvers } from '@/lib/database/carry-over-repository';
import { listMarksOfMarker } from '@/lib/database/mark-repository';
import type { DateRange } from '@/types/dates';
import type { DayMark, MarkerType } from '@/types/markers';
import { findOverrun, getLimitRange } from '@/utils/planning/overrun';

import { useWorkCalendar } from './use-work-calendar';
import { useDatabase } from '../use-database';
import { useDateFormatter } from '../use-locale';
import { useToday } from '../use-today';

type DescribeOverrun = (
  marker: MarkerType,
  range: DateRange,
  added: readonly DayMark[],
) => Promise<string | null>;

/** Returns a function that says how marks just stored in `range` exceed a limit. */
export function useOverrunWarning(calendarRange: DateRange): DescribeOverrun {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const database = useDatabase();
  const today = useToday();
  const calendar = useWorkCalendar(calendarRange);

  return async ({ id, limit }, range, added) => {
    if (!limit || !calendar || added.length === 0) return null;
    const marks = await listMarksOfMarker(database, id, getLimitRange(range, limit));
    const carryOvers = (await listCarryOvers(database)).filter(
      ({ markerTypeId }) => markerTypeId === id,
    );
    const addedDates = added.map(({ date }) => date);
    const overrun = findOverrun(addedDates, { limit, marks, carryOvers, calendar, today });
    if (!overrun) return null;
    return overrun.kind === 'yearly'
      ? t('planning.yearly.overrun', { count: overrun.dayCount, year: overrun.year })
      : t('planning.rolling.overrun', { date: formatDate(overrun.date, 'dayMonthYear') });
  };
}
