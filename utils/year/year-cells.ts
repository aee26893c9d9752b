import { MONTHS } from '@/constants/dates';
import { MAX_VISIBLE_MARKS } from '@/constants/year';
import type { BirthdayOccurrence } from '@/types/birthdays';
import type { DeviceEvent } from '@/types/calendars';
import type { IsoDate, Weekday } from '@/types/dates';
import type { Holiday } from '@/types/holidays';
import type { DayMark, MarkerType } from '@/types/markers';
import type { CellMark, DayCell, YearCells } from '@/types/year';

import { computeYearHeat } from './heat';
import { groupBy } from '../collections/group-by';
import { formatIsoDate, getMonthLength, getWeekday } from '../dates/iso-date';
import { getWeekNumber } from '../dates/week';

/** What is omitted is not drawn. */
export interface YearContent {
  readonly markerTypes?: readonly MarkerType[];
  readonly marks?: readonly DayMark[];
  readonly noteDates?: readonly IsoDate[];
  readonly holidays?: readonly Holiday[];
  readonly birthdays?: readonly BirthdayOccurrence[];
  readonly events?: readonly DeviceEvent[];
  readonly shadedWeekdays?: readonly Weekday[];
  /** The weekday that carries the week number. */
  readonly weekNumberDay?: Weekday;
}

const NONE: readonly never[] = [];

/** Each date's marks, in the order of `markerTypes`. */
function groupMarksByDate(
  markerTypes: readonly MarkerType[],
  marks: readonly DayMark[],
): Map<IsoDate, CellMark[]> {
  const marksByMarker = groupBy(marks, (mark) => mark.markerTypeId);
  const marksByDate = new Map<IsoDate, CellMark[]>();
  for (const marker of markerTypes) {
    const fullDay = { marker, isHalfDay: false };
    const halfDay = { marker, isHalfDay: true };
    for (const { date, isHalfDay } of marksByMarker.get(marker.id) ?? NONE) {
      const cellMark = isHalfDay ? halfDay : fullDay;
      const cellMarks = marksByDate.get(date);
      if (cellMarks) cellMarks.push(cellMark);
      else marksByDate.set(date, [cellMark]);
    }
  }
  return marksByDate;
}

const isFill = (mark: CellMark): boolean => mark.marker.style === 'fill';

/** Everything that the grid and the printed page show for `year`. */
export function buildYearCells(year: number, content: YearContent): YearCells {
  const { shadedWeekdays = NONE, weekNumberDay } = content;
  const marksByDate = groupMarksByDate(content.markerTypes ?? NONE, content.marks ?? NONE);
  const holidaysByDate = groupBy(content.holidays ?? NONE, (holiday) => holiday.date);
  const birthdaysByDate = groupBy(content.birthdays ?? NONE, (birthday) => birthday.date);
  const noteDates = new Set(content.noteDates);
  const heat = content.events?.length ? computeYearHeat(year, content.events) : null;
  const firstWeekday = getWeekday(formatIsoDate(year, 1, 1));

  let dayIndex = 0;
  return MONTHS.map((month, column) => {
    const cells: DayCell[] = [];
    const monthLength = getMonthLength(year, month);
    for (let row = 0; row < monthLength; row++, dayIndex++) {
      const date = formatIsoDate(year, month, row + 1);
      const weekday = ((firstWeekday + dayIndex) % 7) as Weekday;
      const allMarks = marksByDate.get(date) ?? NONE;
      const hasOverflow = allMarks.length > MAX_VISIBLE_MARKS;
      const marks = hasOverflow ? allMarks.slice(0, MAX_VISIBLE_MARKS) : allMarks;
      cells.push({
        date,
        column,
        row,
        weekday,
        isShaded: shadedWeekdays.includes(weekday),
        weekNumber: weekday === weekNumberDay ? getWeekNumber(date, weekday) : null,
        eventCount: heat?.eventCounts[dayIndex] ?? 0,
        heatLevel: heat?.heatLevels[dayIndex] ?? 0,
        marks,
        overflowMarks: hasOverflow ? allMarks.slice(MAX_VISIBLE_MARKS) : NONE,
        hasFill: marks.some(isFill),
        hasNote: noteDates.has(date),
        holidays: holidaysByDate.get(date) ?? NONE,
        birthdays: birthdaysByDate.get(date) ?? NONE,
      });
    }
    return cells;
  });
}

/** `cells` with only the marks of `markerTypeId`, including those that were in the overflow. */
export function isolateMarker(cells: YearCells, markerTypeId: string): YearCells {
  return cells.map((monthCells) =>
    monthCells.map((cell) => {
      const marks = [...cell.marks, ...cell.overflowMarks].filter(
        (mark) => mark.marker.id === markerTypeId,
      );
      return { ...cell, marks, overflowMarks: NONE, hasFill: marks.some(isFill) };
    }),
  );
}
