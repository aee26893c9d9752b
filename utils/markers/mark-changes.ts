import type { DateRange, IsoDate } from '@/types/dates';
import type { DayMark, MarkChange } from '@/types/markers';

import { listDates } from '../dates/date-range';

// Each function takes `marks`, the stored marks of every marker on the days that it changes.

/** Marks those of `dates` that lack the marker. Half days stay half days. */
export function planAddition(
  marks: readonly DayMark[],
  markerTypeId: string,
  dates: readonly IsoDate[],
  createId: () => string,
): MarkChange {
  const markedDates = new Set(
    marks.filter((mark) => mark.markerTypeId === markerTypeId).map(({ date }) => date),
  );
  const added = dates
    .filter((date) => !markedDates.has(date))
    .map((date) => ({ id: createId(), markerTypeId, date, isHalfDay: false }));
  return { removed: [], added };
}

/** A null `markerTypeId` removes every marker. */
export function planRemoval(marks: readonly DayMark[], markerTypeId: string | null): MarkChange {
  const removed = marks.filter(
    (mark) => markerTypeId === null || mark.markerTypeId === markerTypeId,
  );
  return { removed, added: [] };
}

/** Removes the marker if every day of `range` has it, and otherwise adds it to the rest. */
export function planToggle(
  marks: readonly DayMark[],
  markerTypeId: string,
  range: DateRange,
  createId: () => string,
): MarkChange {
  const addition = planAddition(marks, markerTypeId, listDates(range), createId);
  return addition.added.length > 0 ? addition : planRemoval(marks, markerTypeId);
}

export function planHalfDaySwitch(marks: readonly DayMark[], markerTypeId: string): MarkChange {
  const { removed } = planRemoval(marks, markerTypeId);
  return { removed, added: removed.map((mark) => ({ ...mark, isHalfDay: !mark.isHalfDay })) };
}

/** Reverts `change`, except where a day was marked again or the marker was deleted since. */
export function planUndo(
  marks: readonly DayMark[],
  change: MarkChange,
  markerTypeIds: ReadonlySet<string>,
): MarkChange {
  const toKey = ({ markerTypeId, date }: DayMark): string => `${date} ${markerTypeId}`;
  const addedIds = new Set(change.added.map(({ id }) => id));
  const retainedKeys = new Set(marks.filter(({ id }) => !addedIds.has(id)).map(toKey));
  return {
    removed: marks.filter(({ id }) => addedIds.has(id)),
    added: change.removed.filter(
      (mark) => markerTypeIds.has(mark.markerTypeId) && !retainedKeys.has(toKey(mark)),
    ),
  };
}
