import type { RecordKind } from '@/types/backup';

export const BACKUP_SIGNATURE = 'yearmark-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** A kind comes before the kinds that reference it. */
export const RECORD_KINDS: readonly RecordKind[] = [
  'markerTypes',
  'dayMarks',
  'carryOvers',
  'dayNotes',
  'birthdays',
  'holidayCountries',
  'hiddenHolidays',
  'customHolidays',
];
