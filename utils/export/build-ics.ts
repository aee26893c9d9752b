import { createEvents, type DateArray } from 'ics';

import type { DateRange, IsoDate } from '@/types/dates';
import type { DayMark } from '@/types/markers';

import { getYearRange, groupConsecutiveDates, intersectRanges } from '../dates/date-range';
import { addDays, parseIsoDate } from '../dates/iso-date';

interface EventRange extends DateRange {
  readonly isHalfDay: boolean;
}

interface IcsOptions {
  readonly markerTypeId: string;
  readonly ranges: readonly EventRange[];
  readonly getTitle: (range: EventRange) => string;
  readonly createdAt: Date;
}

/**
 * The runs of one marker's `sortedMarks` that touch `year`. A run across New Year stays whole, so
 * it is the same event in both years' files. Half days form runs of their own.
 */
export function listEventRanges(sortedMarks: readonly DayMark[], year: number): EventRange[] {
  return [false, true]
    .flatMap((isHalfDay) =>
      groupConsecutiveDates(
        sortedMarks.filter((mark) => mark.isHalfDay === isHalfDay).map(({ date }) => date),
      ).map((range) => ({ ...range, isHalfDay })),
    )
    .filter((range) => intersectRanges(range, getYearRange(year)))
    .sort((first, second) => (first.start < second.start ? -1 : 1));
}

function toDateArray(date: IsoDate): DateArray {
  const { year, month, day } = parseIsoDate(date);
  return [year, month, day];
}

export function buildIcs({ markerTypeId, ranges, getTitle, createdAt }: IcsOptions): string {
  const { error, value } = createEvents(
    ranges.map((range) => ({
      uid: `${markerTypeId}-${range.start}@yearmark`,
      // `ics` escapes LF and CRLF, but would write a lone CR as it is.
      title: getTitle(range).replace(/\r\n?/g, '\n'),
      start: toDateArray(range.start),
      // DTEND is exclusive.
      end: toDateArray(addDays(range.end, 1)),
      transp: 'TRANSPARENT',
      timestamp: createdAt.getTime(),
    })),
    { productId: '-//Yearmark//Yearmark//EN' },
  );
  if (!value)
    throw new Error(`ics rejected the ranges of marker ${markerTypeId}`, { cause: error });
  return value;
}
