import * as fastCheck from 'fast-check';
import { randomUUID } from 'node:crypto';

import type { Database } from '@/lib/database/database';
import { applyMarkChange, listMarks } from '@/lib/database/mark-repository';
import { saveMarkerType } from '@/lib/database/marker-type-repository';
import type { DateRange } from '@/types/dates';
import type { DayMark, MarkChange } from '@/types/markers';
import { containsDate, createRange, listDates } from '@/utils/dates/date-range';
import { addDays } from '@/utils/dates/iso-date';
import {
  planAddition,
  planHalfDaySwitch,
  planRemoval,
  planToggle,
  planUndo,
} from '@/utils/markers/mark-changes';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { createTestDatabase } from '../../support/test-database';

const vacation = buildMarkerType({ id: 'vacation' });
const travel = buildMarkerType({ id: 'travel' });
const MARKER_IDS = new Set([vacation.id, travel.id]);
const ALL_DAYS = { start: '2027-12-28', end: '2028-01-04' };

const dateArbitrary = fastCheck.constantFrom(...listDates(ALL_DAYS));
const rangeArbitrary = fastCheck
  .tuple(dateArbitrary, dateArbitrary)
  .map(([first, second]) => createRange(first, second));
const marksArbitrary = fastCheck.uniqueArray(
  fastCheck
    .record({
      markerTypeId: fastCheck.constantFrom(...MARKER_IDS),
      date: dateArbitrary,
      isHalfDay: fastCheck.boolean(),
    })
    .map((mark): DayMark => ({ ...mark, id: `${mark.markerTypeId} ${mark.date}` })),
  { selector: ({ id }) => id, maxLength: 14, size: 'max' },
);

function sortById(marks: readonly DayMark[]) {
  return [...marks].sort((first, second) => first.id.localeCompare(second.id));
}

let database: Database;

beforeAll(async () => {
  ({ database } = await createTestDatabase());
  for (const marker of [vacation, travel]) {
    await saveMarkerType(database, marker, null, { removed: [], added: [] });
  }
});

/** Stores only `marks` in SQLite. `write` plans a change from the stored marks of `range`. */
async function createStore(marks: DayMark[]) {
  await applyMarkChange(database, { removed: await listMarks(database, ALL_DAYS), added: marks });
  return {
    readMarks: async () => sortById(await listMarks(database, ALL_DAYS)),
    write: async (range: DateRange, planChange: (marks: DayMark[]) => MarkChange) => {
      const change = planChange(await listMarks(database, range));
      await applyMarkChange(database, change);
      return change;
    },
  };
}

describe('planToggle', () => {
  it('empties a fully marked range and fills any other', async () => {
    await fastCheck.assert(
      fastCheck.asyncProperty(marksArbitrary, rangeArbitrary, async (marks, range) => {
        const listVacationDates = (allMarks: DayMark[]) =>
          listDates(range).filter((date) =>
            allMarks.some((mark) => mark.date === date && mark.markerTypeId === vacation.id),
          );
        const wasFull = listVacationDates(marks).length === listDates(range).length;
        const store = await createStore(marks);

        await store.write(range, (stored) => planToggle(stored, vacation.id, range, randomUUID));

        expect(listVacationDates(await store.readMarks())).toEqual(wasFull ? [] : listDates(range));
      }),
    );
  });

  it('leaves other markers and other days as they are', async () => {
    await fastCheck.assert(
      fastCheck.asyncProperty(marksArbitrary, rangeArbitrary, async (marks, range) => {
        const isUnrelated = (mark: DayMark) =>
          mark.markerTypeId !== vacation.id || !containsDate(range, mark.date);
        const store = await createStore(marks);

        await store.write(range, (stored) => planToggle(stored, vacation.id, range, randomUUID));

        expect((await store.readMarks()).filter(isUnrelated)).toEqual(
          sortById(marks).filter(isUnrelated),
        );
      }),
    );
  });

  it('keeps a half day when it fills the rest of a range', () => {
    const range = { start: '2027-12-28', end: '2027-12-29' };
    const halfDays = buildMarks(vacation, range.start).map((mark) => ({
      ...mark,
      isHalfDay: true,
    }));

    expect(planToggle(halfDays, vacation.id, range, randomUUID)).toMatchObject({
      removed: [],
      added: [{ date: range.end, isHalfDay: false }],
    });
  });
});

describe('planUndo', () => {
  const planners: [string, (marks: DayMark[], range: DateRange) => MarkChange][] = [
    ['a toggle', (marks, range) => planToggle(marks, vacation.id, range, randomUUID)],
    [
      'a repeat',
      (marks, range) => {
        const dates = listDates(range).filter((_, index) => index % 2 === 0);
        return planAddition(marks, vacation.id, dates, randomUUID);
      },
    ],
    ['clearing one marker', (marks) => planRemoval(marks, vacation.id)],
    ['clearing all markers', (marks) => planRemoval(marks, null)],
    ['a half-day switch', (marks) => planHalfDaySwitch(marks, vacation.id)],
  ];

  it.each(planners)('restores the exact previous marks after %s', async (_, planChange) => {
    await fastCheck.assert(
      fastCheck.asyncProperty(marksArbitrary, rangeArbitrary, async (marks, range) => {
        const store = await createStore(marks);
        const change = await store.write(range, (stored) => planChange(stored, range));

        await store.write(range, (stored) => planUndo(stored, change, MARKER_IDS));

        expect(await store.readMarks()).toEqual(sortById(marks));
      }),
    );
  });

  it('restores nothing for a marker that was deleted since', () => {
    const change = planRemoval(buildMarks(vacation, ALL_DAYS.start), null);

    expect(planUndo([], change, new Set([travel.id]))).toEqual({ removed: [], added: [] });
  });

  it('restores only the days that were not marked again since', () => {
    const nextDate = addDays(ALL_DAYS.start, 1);
    const change = planRemoval(buildMarks(vacation, ALL_DAYS.start, nextDate), null);

    expect(planUndo(buildMarks(vacation, ALL_DAYS.start), change, MARKER_IDS)).toMatchObject({
      removed: [],
      added: [{ date: nextDate }],
    });
  });

  it('keeps a mark that a later write put in place of an added one', () => {
    const change = planAddition([], vacation.id, [ALL_DAYS.start], randomUUID);

    expect(planUndo(buildMarks(vacation, ALL_DAYS.start), change, MARKER_IDS).removed).toEqual([]);
  });
});
