import type { Birthday } from '@/types/birthdays';
import type { CustomHoliday, HolidayCountry } from '@/types/holidays';
import type { DayMark, MarkerType } from '@/types/markers';
import type { DayNote } from '@/types/notes';

export interface SampleRecords {
  readonly markerTypes: readonly MarkerType[];
  readonly dayMarks: readonly DayMark[];
  readonly dayNotes: readonly DayNote[];
  readonly holidayCountries: readonly HolidayCountry[];
  readonly customHolidays: readonly CustomHoliday[];
  readonly birthdays: readonly Birthday[];
}

/** A valid, repeatable UUID. `namespace` keeps the ids of different record kinds apart. */
export function createSampleId(namespace: number, index: number): string {
  return `${String(namespace).padStart(8, '0')}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
