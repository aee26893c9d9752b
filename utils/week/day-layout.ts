import type { DeviceEvent } from '@/types/calendars';
import type { IsoDate } from '@/types/dates';

import { getMinuteOfDay, MINUTES_PER_DAY } from '../calendars/wall-clock';
import { containsDate } from '../dates/date-range';
import { getLocalDate } from '../dates/iso-date';

/** Wall-clock minutes of one day; `endMinute` is exclusive. */
interface Segment {
  /** Several when they did not fit side by side. */
  readonly events: readonly [DeviceEvent, ...DeviceEvent[]];
  readonly startMinute: number;
  readonly endMinute: number;
}

interface LaneSegment extends Segment {
  readonly laneIndex: number;
}

export interface DayBlock extends LaneSegment {
  readonly laneSpan: number;
  /** The lanes into which the column is divided at this block. */
  readonly laneCount: number;
}

/** Shorter events are drawn this long, so that they can be read and tapped. */
export const MIN_BLOCK_MINUTES = 30;

function toSegment(event: DeviceEvent, date: IsoDate): Segment {
  const end = new Date(event.endTime);
  const firstMinute = event.dates.start < date ? 0 : getMinuteOfDay(new Date(event.startTime));
  const lastMinute = getLocalDate(end) > date ? MINUTES_PER_DAY : getMinuteOfDay(end);
  const startMinute = Math.min(firstMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(lastMinute, startMinute + MIN_BLOCK_MINUTES);
  return { events: [event], startMinute, endMinute };
}

/** Splits `sortedSegments` wherever no segment is running. */
function groupOverlapping(sortedSegments: readonly Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  let groupEndMinute = 0;
  for (const segment of sortedSegments) {
    if (segment.startMinute >= groupEndMinute) groups.push([]);
    groups.at(-1)?.push(segment);
    groupEndMinute = Math.max(groupEndMinute, segment.endMinute);
  }
  return groups;
}

function mergeSegments(first: Segment, second: Segment): Segment {
  return {
    events: [...first.events, ...second.events],
    startMinute: first.startMinute,
    endMinute: Math.max(first.endMinute, second.endMinute),
  };
}

/** Each segment takes the first free lane. When none is free it merges into the last lane. */
function assignLanes(sortedSegments: readonly Segment[], maxLaneCount: number): Segment[][] {
  const lanes = Array.from({ length: maxLaneCount }, (): Segment[] => []);
  for (const segment of sortedSegments) {
    const freeLane = lanes.find((lane) => (lane.at(-1)?.endMinute ?? 0) <= segment.startMinute);
    const lane = freeLane ?? lanes.at(-1);
    const occupant = freeLane ? undefined : lane?.pop();
    lane?.push(occupant ? mergeSegments(occupant, segment) : segment);
  }
  return lanes.filter((lane) => lane.length > 0);
}

function isOverlapping(first: Segment, second: Segment): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** A block widens over the lanes to its right that are free for its whole duration. */
function toBlocks(lanes: readonly Segment[][]): DayBlock[] {
  const laneCount = lanes.length;
  return lanes.flatMap((lane, laneIndex) =>
    lane.map((segment) => {
      const blockedIndex = lanes.findIndex(
        (otherLane, index) =>
          index > laneIndex && otherLane.some((other) => isOverlapping(segment, other)),
      );
      const laneSpan = (blockedIndex === -1 ? laneCount : blockedIndex) - laneIndex;
      return { ...segment, laneIndex, laneSpan, laneCount };
    }),
  );
}

/** Lays out the parts of `timedEvents` that fall on `date`, in time order. No two blocks overlap. */
export function computeDayLayout(
  timedEvents: readonly DeviceEvent[],
  date: IsoDate,
  maxLaneCount: number,
): DayBlock[] {
  const segments = timedEvents
    .filter(({ dates }) => containsDate(dates, date))
    .map((event) => toSegment(event, date))
    .sort(
      (first, second) =>
        first.startMinute - second.startMinute || second.endMinute - first.endMinute,
    );
  return groupOverlapping(segments)
    .flatMap((group) => toBlocks(assignLanes(group, maxLaneCount)))
    .sort((first, second) => first.startMinute - second.startMinute);
}

/** `columnFraction` runs from 0 at the column's left edge to 1 at its right edge. */
export function findBlockAt(
  blocks: readonly DayBlock[],
  minute: number,
  columnFraction: number,
): DayBlock | undefined {
  return blocks.find(({ startMinute, endMinute, laneIndex, laneSpan, laneCount }) => {
    const lane = columnFraction * laneCount;
    const isInLane = laneIndex <= lane && lane < laneIndex + laneSpan;
    return isInLane && startMinute <= minute && minute < endMinute;
  });
}
