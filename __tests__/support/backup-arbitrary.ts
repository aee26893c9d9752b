import * as fc from 'fast-check';

import { MARKER_STYLES } from '@/constants/markers';
import { DEFAULT_PREFERENCES } from '@/constants/settings';
import { MARKER_COLORS } from '@/constants/theme';
import type { Backup } from '@/types/backup';
import { addDays } from '@/utils/dates/iso-date';

const DAY_COUNT_1900_TO_2100 = 73_414;

const id = fc.uuid();
const date = fc.nat(DAY_COUNT_1900_TO_2100 - 1).map((offset) => addDays('1900-01-01', offset));
const timestamp = date.map((day) => `${day}T09:00:00.000Z`);
const character = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', "'", '\\', '\n', '\r\n', '%', '_', '<', '{', '1', 'null', '👩‍👩‍👧'),
);
const text = fc.string({ unit: character, minLength: 1, maxLength: 40 });
const name = fc
  .string({ unit: character, minLength: 1, maxLength: 6 })
  .map((value) => value.trim())
  .filter((value) => value.length > 0 && value.length <= 30);
const halfDays = fc.integer({ min: 1, max: 200 }).map((count) => count / 2);
const countryCode = fc.constantFrom('DEU', 'USA', 'JPN');

function createList<Item>(item: fc.Arbitrary<Item>, ...getKeys: ((item: Item) => string)[]) {
  return fc.uniqueArray(item, {
    maxLength: 8,
    comparator: (first, second) => getKeys.some((getKey) => getKey(first) === getKey(second)),
  });
}

const getId = (record: { id: string }) => record.id;

const markerType = fc.record({
  id,
  name,
  color: fc.constantFrom(...MARKER_COLORS.map(({ fill }) => fill)),
  style: fc.constantFrom(...MARKER_STYLES),
  sortOrder: fc.nat(100),
  limit: fc.oneof(
    fc.constant(null),
    halfDays.map((dayCount) => ({ kind: 'yearly', dayCount, counting: 'allDays' }) as const),
    fc.constant({ kind: 'rolling', dayCount: 90, windowDayCount: 180 } as const),
  ),
  createdAt: timestamp,
});

export const backupArbitrary: fc.Arbitrary<Backup> = fc
  .uniqueArray(markerType, { minLength: 1, maxLength: 4, selector: getId })
  .chain((markerTypes) => {
    const markerTypeId = fc.constantFrom(...markerTypes.map(getId));
    return fc.record({
      createdAt: timestamp,
      preferences: fc
        .record({
          weekStart: fc.constantFrom(null, 0, 1, 6),
          weekendDays: fc.subarray([0, 5, 6] as const as (0 | 5 | 6)[]),
          heatmap: fc.boolean(),
          theme: fc.constantFrom('system', 'light', 'dark'),
        })
        .map((changes) => ({ ...DEFAULT_PREFERENCES, ...changes })),
      markerTypes: fc.constant(markerTypes),
      dayMarks: createList(
        fc.record({ id, markerTypeId, date, isHalfDay: fc.boolean() }),
        getId,
        (mark) => mark.markerTypeId + mark.date,
      ),
      carryOvers: createList(
        fc.record({ markerTypeId, year: fc.integer({ min: 1900, max: 2100 }), dayCount: halfDays }),
        (carryOver) => carryOver.markerTypeId + carryOver.year,
      ),
      dayNotes: createList(fc.record({ date, text, updatedAt: timestamp }), (note) => note.date),
      birthdays: createList(
        fc.record({
          id,
          name,
          month: fc.integer({ min: 1, max: 12 }),
          day: fc.integer({ min: 1, max: 28 }),
          birthYear: fc.option(fc.integer({ min: 1900, max: 2026 })),
          reminder: fc.constantFrom('none', '0d', '1d', '7d'),
        }),
        getId,
      ),
      holidayCountries: createList(
        fc.record({
          id,
          countryCode,
          region: fc.option(name),
          regionName: fc.option(name),
          enabled: fc.boolean(),
        }),
        getId,
      ),
      hiddenHolidays: createList(
        fc.record({ countryCode, holidayKey: text }),
        (holiday) => holiday.countryCode + holiday.holidayKey,
      ),
      customHolidays: createList(fc.record({ id, name, date, repeatsYearly: fc.boolean() }), getId),
    });
  });
