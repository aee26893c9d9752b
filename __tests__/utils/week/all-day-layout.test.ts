import { toLocalTime } from '@/utils/dates/iso-date';
import { computeAllDayLayout, isAllDayStripEvent } from '@/utils/week/all-day-layout';

import { buildEvent } from '../../support/builders';

const WEEK = { start: '2027-02-01', end: '2027-02-07' };

function buildItem(start: string, end = start) {
  return { dates: { start, end } };
}

it('shows an event from 30 January to 2 February on 1 and 2 February', () => {
  const event = buildEvent('2027-01-30', {
    ...buildItem('2027-01-30', '2027-02-02'),
    startTime: toLocalTime('2027-01-30', 18).getTime(),
    endTime: toLocalTime('2027-02-02', 12).getTime(),
  });

  const { bars } = computeAllDayLayout([event].filter(isAllDayStripEvent), WEEK, 3);

  expect(bars).toMatchObject([{ columnIndex: 0, columnSpan: 2 }]);
});

it('leaves an overnight event to the hour grid', () => {
  const event = buildEvent('2027-02-01', {
    ...buildItem('2027-02-01', '2027-02-02'),
    endTime: toLocalTime('2027-02-02', 8).getTime(),
  });

  expect(isAllDayStripEvent(event)).toBe(false);
});

it('shares a row between items on different days', () => {
  const items = [
    buildItem('2027-02-01', '2027-02-03'),
    buildItem('2027-02-03'),
    buildItem('2027-02-04'),
  ];

  expect(computeAllDayLayout(items, WEEK, 3).bars.map(({ rowIndex }) => rowIndex)).toEqual([
    0, 1, 0,
  ]);
});

it('counts the items past the last row on each of their days', () => {
  const items = [
    ...Array.from({ length: 4 }, () => buildItem('2027-02-02')),
    buildItem('2027-02-02', '2027-02-03'),
  ];

  expect(computeAllDayLayout(items, WEEK, 3)).toMatchObject({
    rowCount: 3,
    overflowCounts: [0, 2, 1, 0, 0, 0, 0],
  });
});
