import { HEAT_LEVEL_COUNT } from '@/constants/year';
import type { DeviceEvent } from '@/types/calendars';
import type { IsoDate } from '@/types/dates';

import { memoize } from '../collections/memoize';
import { countDays, getYearRange } from '../dates/date-range';
import { toEpochDay } from '../dates/iso-date';

const ALL_DAY_EXTRA = 0.5;
const SCALE_PERCENTILE = 0.95;
/** Without a floor, a sparse year's percentile is 0 or 1 and every busy day looks the same. */
const MIN_SCALE_MAXIMUM = 3;

/** Both lists are indexed by the day of the year, from 0. */
interface YearHeat {
  readonly eventCounts: readonly number[];
  readonly heatLevels: readonly number[];
}

export function computeYearHeat(year: number, events: readonly DeviceEvent[]): YearHeat {
  const yearRange = getYearRange(year);
  const firstEpochDay = toEpochDay(yearRange.start);
  const dayCount = countDays(yearRange);
  const eventCounts = new Array<number>(dayCount).fill(0);
  const busyValues = [...eventCounts];
  // Thousands of events share a few hundred dates.
  const getDayIndex = memoize((date: IsoDate) => toEpochDay(date) - firstEpochDay);

  for (const { dates, allDay } of events) {
    const firstIndex = getDayIndex(dates.start);
    const lastIndex = dates.end === dates.start ? firstIndex : getDayIndex(dates.end);
    for (
      let index = firstIndex < 0 ? 0 : firstIndex;
      index <= lastIndex && index < dayCount;
      index++
    ) {
      eventCounts[index] = (eventCounts[index] ?? 0) + 1;
      busyValues[index] = (busyValues[index] ?? 0) + (allDay ? 1 + ALL_DAY_EXTRA : 1);
    }
  }

  const sortedValues = Float32Array.from(busyValues).sort();
  const percentile = sortedValues[Math.ceil(SCALE_PERCENTILE * sortedValues.length) - 1] ?? 0;
  const scaleMaximum = Math.max(MIN_SCALE_MAXIMUM, percentile);
  const heatLevels = busyValues.map((value) =>
    Math.min(HEAT_LEVEL_COUNT, Math.ceil((value * HEAT_LEVEL_COUNT) / scaleMaximum)),
  );
  return { eventCounts, heatLevels };
}
