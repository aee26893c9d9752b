import type { BackupRecords, RecordKind } from '@/types/backup';

interface Conflict {
  readonly cause: 'duplicate' | 'missingMarker';
  readonly kind: RecordKind;
  readonly index: number;
}

/** Finds the first record that breaks a unique key or references a marker that is absent. */
export function findConflict(records: BackupRecords): Conflict | null {
  function findDuplicate<Kind extends RecordKind>(
    kind: Kind,
    getKey: (record: BackupRecords[Kind][number]) => string,
  ): Conflict | null {
    const seenKeys = new Set<string>();
    for (const [index, record] of records[kind].entries()) {
      const key = getKey(record);
      if (seenKeys.has(key)) return { cause: 'duplicate', kind, index };
      seenKeys.add(key);
    }
    return null;
  }

  const markerTypeIds = new Set(records.markerTypes.map(({ id }) => id));
  function findMissingMarker(kind: 'dayMarks' | 'carryOvers'): Conflict | null {
    const index = records[kind].findIndex(({ markerTypeId }) => !markerTypeIds.has(markerTypeId));
    return index < 0 ? null : { cause: 'missingMarker', kind, index };
  }

  return (
    findDuplicate('markerTypes', ({ id }) => id) ??
    findDuplicate('dayMarks', ({ id }) => id) ??
    findDuplicate('dayMarks', ({ date, markerTypeId }) => `${date} ${markerTypeId}`) ??
    findDuplicate('carryOvers', ({ year, markerTypeId }) => `${year} ${markerTypeId}`) ??
    findDuplicate('dayNotes', ({ date }) => date) ??
    findDuplicate('birthdays', ({ id }) => id) ??
    findDuplicate('holidayCountries', ({ id }) => id) ??
    findDuplicate('hiddenHolidays', (holiday) => `${holiday.countryCode} ${holiday.holidayKey}`) ??
    findDuplicate('customHolidays', ({ id }) => id) ??
    findMissingMarker('dayMarks') ??
    findMissingMarker('carryOvers')
  );
}
