import * as fastCheck from 'fast-check';

import { getLocalDate, toLocalTime } from '@/utils/dates/iso-date';
import { computeDayLayout, findBlockAt, MIN_BLOCK_MINUTES } from '@/utils/week/day-layout';

import { buildEvent } from '../../support/builders';

const DATE = '2027-03-10';

/** Hours past 24 fall on the next day. */
function buildTimedEvent(startHour: number, endHour: number, date = DATE) {
  const startTime = toLocalTime(date, 0, Math.round(startHour * 60)).getTime();
  const endTime = toLocalTime(date, 0, Math.round(endHour * 60)).getTime();
  const end = getLocalDate(new Date(Math.max(startTime, endTime - 1)));
  return buildEvent(date, { startTime, endTime, dates: { start: date, end } });
}

it('puts a long event and two that overlap it in two lanes', () => {
  const events = [buildTimedEvent(9, 21), buildTimedEvent(8, 9.5), buildTimedEvent(11, 13)];

  expect(computeDayLayout(events, DATE, 2)).toMatchObject([
    { events: [events[1]], laneIndex: 0, laneCount: 2 },
    { events: [events[0]], laneIndex: 1, laneCount: 2 },
    { events: [events[2]], laneIndex: 0, laneCount: 2 },
  ]);
});

it('gives consecutive events the whole column', () => {
  const blocks = computeDayLayout([buildTimedEvent(9, 10), buildTimedEvent(10, 11)], DATE, 2);

  expect(blocks.map(({ laneCount }) => laneCount)).toEqual([1, 1]);
});

it('widens a block over free lanes', () => {
  const events = [
    [9, 14],
    [9, 10],
    [9, 10],
    [12, 13],
  ] as const;

  const blocks = computeDayLayout(
    events.map(([start, end]) => buildTimedEvent(start, end)),
    DATE,
    3,
  );

  expect(blocks.at(-1)).toMatchObject({ laneIndex: 1, laneSpan: 2, laneCount: 3 });
});

it('merges the events that find no lane into the last one', () => {
  const events = Array.from({ length: 40 }, () => buildTimedEvent(9, 10));

  expect(computeDayLayout(events, DATE, 3).map((block) => block.events.length)).toEqual([1, 1, 38]);
});

it('splits an overnight event at midnight', () => {
  const events = [buildTimedEvent(22, 30)];

  expect([DATE, '2027-03-11'].flatMap((date) => computeDayLayout(events, date, 2))).toMatchObject([
    { startMinute: 22 * 60, endMinute: 24 * 60 },
    { startMinute: 0, endMinute: 6 * 60 },
  ]);
});

it('draws an event that ends at midnight to the end of its day', () => {
  expect(computeDayLayout([buildTimedEvent(22, 24)], DATE, 2)[0]?.endMinute).toBe(24 * 60);
});

// The 25-hour and 23-hour days of Berlin, Los Angeles and Auckland.
it.each(['2027-10-31', '2027-03-28', '2027-11-07', '2027-03-14', '2027-04-04', '2027-09-26'])(
  'draws 23:15 at 23:15 on %s',
  (date) => {
    expect(computeDayLayout([buildTimedEvent(23.25, 23.75, date)], date, 2)).toMatchObject([
      { startMinute: 23 * 60 + 15, endMinute: 23 * 60 + 45 },
    ]);
  },
);

describe('for any events of a day', () => {
  const anyEvents = fastCheck.array(
    fastCheck
      .tuple(fastCheck.nat(1439), fastCheck.nat(300))
      .map(([start, duration]) => buildTimedEvent(start / 60, (start + duration) / 60)),
    { maxLength: 40, size: 'max' },
  );
  const anyLayout = fastCheck
    .tuple(anyEvents, fastCheck.integer({ min: 2, max: 8 }))
    .map(([events, laneCount]) => ({ events, blocks: computeDayLayout(events, DATE, laneCount) }));

  it('has each event in exactly one block', () => {
    fastCheck.assert(
      fastCheck.property(anyLayout, ({ events, blocks }) => {
        const blockKeys = blocks.flatMap((block) => block.events.map(({ key }) => key));

        expect(blockKeys.sort()).toEqual(events.map(({ key }) => key).sort());
      }),
    );
  });

  it('hides no block behind another', () => {
    fastCheck.assert(
      fastCheck.property(anyLayout, ({ blocks }) => {
        const frames = blocks.map(({ startMinute, endMinute, laneIndex, laneSpan, laneCount }) => ({
          top: startMinute,
          bottom: endMinute,
          left: laneIndex / laneCount,
          right: (laneIndex + laneSpan) / laneCount,
        }));

        const coveredFrames = frames.filter((frame) =>
          frames.some(
            (other) =>
              other !== frame &&
              Math.max(frame.top, other.top) < Math.min(frame.bottom, other.bottom) &&
              Math.max(frame.left, other.left) < Math.min(frame.right, other.right),
          ),
        );

        expect(coveredFrames).toEqual([]);
      }),
    );
  });

  it('keeps each block inside the day at a usable height', () => {
    fastCheck.assert(
      fastCheck.property(anyLayout, ({ blocks }) => {
        for (const { startMinute, endMinute } of blocks) {
          expect(endMinute - startMinute).toBeGreaterThanOrEqual(MIN_BLOCK_MINUTES);
          expect(endMinute).toBeLessThanOrEqual(24 * 60);
        }
      }),
    );
  });

  it('finds each block at its own position', () => {
    fastCheck.assert(
      fastCheck.property(anyLayout, ({ blocks }) => {
        for (const block of blocks) {
          const columnFraction = (block.laneIndex + 0.5) / block.laneCount;
          expect(findBlockAt(blocks, block.startMinute, columnFraction)).toBe(block);
        }
      }),
    );
  });
});
