import { MAX_DATE, MIN_DATE } from '@/constants/dates';
import type { DateRange, IsoDate } from '@/types/dates';
import type { LongBreak, WorkCalendar } from '@/types/markers';

import { isWorkingDay } from './working-days';
import { countDays, listDates } from '../dates/date-range';
import { getYear } from '../dates/iso-date';

const MAX_SPENT_DAY_COUNT = 4;

interface LongBreakInput {
  readonly calendar: WorkCalendar;
  readonly markedDates: ReadonlySet<IsoDate>;
  readonly today: IsoDate;
  readonly getRemainingDayCount: (year: number) => number;
}

interface DayRun {
  readonly start: IsoDate;
  end: IsoDate;
  readonly isOff: boolean;
  hasHoliday: boolean;
}

/** The days that `findLongBreaks` examines: a break can reach into both adjacent years. */
export function getLongBreakRange(year: number): DateRange {
  const start = `${year - 1}-01-01`;
  const end = `${year + 1}-12-31`;
  return { start: start > MIN_DATE ? start : MIN_DATE, end: end < MAX_DATE ? end : MAX_DATE };
}

/** Runs of days off and runs of working days alternate in the result. */
function splitIntoRuns(range: DateRange, { calendar, markedDates }: LongBreakInput): DayRun[] {
  const runs: DayRun[] = [];
  for (const date of listDates(range)) {
    const isOff = markedDates.has(date) || !isWorkingDay(date, calendar);
    const hasHoliday = calendar.holidayDates.has(date);
    const run = runs.at(-1);
    if (run?.isOff === isOff) {
      run.end = date;
      run.hasHoliday ||= hasHoliday;
    } else {
      runs.push({ start: date, end: date, isOff, hasHoliday });
    }
  }
  return runs;
}

/** Each day counts against the limit of the year that it lies in. */
function isWithinLimit(range: DateRange, { getRemainingDayCount }: LongBreakInput): boolean {
  const years = listDates(range).map(getYear);
  return years.every(
    (year) => years.filter((other) => other === year).length <= getRemainingDayCount(year),
  );
}

function getRatio({ breakRange, spentRange }: LongBreak): number {
  return countDays(breakRange) / countDays(spentRange);
}

/** The breaks whose first spent day lies in `year`, best ratio first and then by date. */
export function findLongBreaks(year: number, input: LongBreakInput): LongBreak[] {
  const runs = splitIntoRuns(getLongBreakRange(year), input);
  return runs
    .flatMap(({ start, end, isOff }, index) => {
      const previousRun = runs[index - 1];
      const nextRun = runs[index + 1];
      if (isOff || !previousRun || !nextRun) return [];
      const spentRange = { start, end };
      const isEligible =
        getYear(start) === year &&
        start > input.today &&
        countDays(spentRange) <= MAX_SPENT_DAY_COUNT &&
        (previousRun.hasHoliday || nextRun.hasHoliday) &&
        isWithinLimit(spentRange, input);
      const breakRange = { start: previousRun.start, end: nextRun.end };
      return isEligible ? [{ spentRange, breakRange }] : [];
    })
    .sort(
      (first, second) =>
        getRatio(second) - getRatio(first) ||
        (first.spentRange.start < second.spentRange.start ? -1 : 1),
    );
}
