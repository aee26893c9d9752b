import { MONTHS } from '@/constants/dates';
import type { DateRange } from '@/types/dates';
import type { DayMark, MarkCounts, MarkerStatistics, WorkCalendar } from '@/types/markers';

import { groupBy } from '../collections/group-by';
import { countDays, groupConsecutiveDates } from '../dates/date-range';
import { parseIsoDate } from '../dates/iso-date';
import { isWeekend } from '../dates/week';

interface MarkedRange {
  readonly range: DateRange;
  readonly marks: readonly DayMark[];
}

/** A half day counts 0.5. */
export function sumMarkedDays(marks: readonly DayMark[]): number {
  return marks.reduce((sum, { isHalfDay }) => sum + (isHalfDay ? 0.5 : 1), 0);
}

/** Keeps the order of `marks` within each marker. */
export function groupMarksByMarker(marks: readonly DayMark[]): Map<string, DayMark[]> {
  return groupBy(marks, (mark) => mark.markerTypeId);
}

function listCountedMarks(
  marks: readonly DayMark[],
  { holidayDates }: WorkCalendar,
  excludeHolidays: boolean,
): readonly DayMark[] {
  return excludeHolidays ? marks.filter(({ date }) => !holidayDates.has(date)) : marks;
}

export function countMarks(
  marks: readonly DayMark[],
  calendar: WorkCalendar,
  excludeHolidays: boolean,
): MarkCounts {
  const countedMarks = listCountedMarks(marks, calendar, excludeHolidays);
  const weekdayMarks = countedMarks.filter(({ date }) => !isWeekend(date, calendar.weekendDays));
  return { dayCount: sumMarkedDays(countedMarks), weekdayCount: sumMarkedDays(weekdayMarks) };
}

/** `marks` are one marker's in one year. */
export function computeStatistics(
  marks: readonly DayMark[],
  calendar: WorkCalendar,
  excludeHolidays: boolean,
): MarkerStatistics {
  const marksByMonth = MONTHS.map((): DayMark[] => []);
  for (const mark of listCountedMarks(marks, calendar, excludeHolidays)) {
    marksByMonth[parseIsoDate(mark.date).month - 1]?.push(mark);
  }
  return {
    ...countMarks(marks, calendar, excludeHolidays),
    monthDayCounts: marksByMonth.map(sumMarkedDays),
  };
}

/** Splits one marker's `sortedMarks` into runs of consecutive days. */
export function listMarkedRanges(sortedMarks: readonly DayMark[]): MarkedRange[] {
  let endIndex = 0;
  return groupConsecutiveDates(sortedMarks.map(({ date }) => date)).map((range) => {
    const startIndex = endIndex;
    endIndex += countDays(range);
    return { range, marks: sortedMarks.slice(startIndex, endIndex) };
  });
}
