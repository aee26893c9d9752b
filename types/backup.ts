import type { Birthday } from './birthdays';
import type { CustomHoliday, HiddenHoliday, HolidayCountry } from './holidays';
import type { CarryOver, DayMark, MarkerType } from './markers';
import type { DayNote } from './notes';
import type { Preferences } from './settings';

/** Every record that holds on any device. */
export interface BackupRecords {
  readonly markerTypes: readonly MarkerType[];
  readonly dayMarks: readonly DayMark[];
  readonly carryOvers: readonly CarryOver[];
  readonly dayNotes: readonly DayNote[];
  readonly holidayCountries: readonly HolidayCountry[];
  readonly hiddenHolidays: readonly HiddenHoliday[];
  readonly customHolidays: readonly CustomHoliday[];
  readonly birthdays: readonly Omit<Birthday, 'notificationId'>[];
}

export type RecordKind = keyof BackupRecords;
export type RecordCounts = Readonly<Record<RecordKind, number>>;

export interface Backup extends BackupRecords {
  readonly createdAt: string;
  readonly preferences: Preferences;
}

/** Why a file cannot be restored. A `path` leads into the JSON, such as `dayMarks[12].date`. */
export type BackupProblem =
  | { readonly cause: 'tooLarge' | 'unreadable' | 'empty' | 'notBackup' | 'damaged' | 'newer' }
  | {
      readonly cause: 'invalidValue' | 'duplicate' | 'missingMarker';
      readonly path: string;
      /** The name or date by which the user knows the record. */
      readonly recordName: string | null;
    };
