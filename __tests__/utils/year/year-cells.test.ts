import { HEAT_LEVEL_COUNT } from '@/constants/year';
import { listDates } from '@/utils/dates/date-range';
import { buildYearCells, isolateMarker } from '@/utils/year/year-cells';

import { buildEvent, buildMarkerType, buildMarks } from '../../support/builders';

const findCell = (cells, date) => cells.flat().find((cell) => cell.date === date);
const buildEvents = (date, count) => Array.from({ length: count }, () => buildEvent(date));
const getHeatLevel = (events, date) => findCell(buildYearCells(2027, { events }), date).heatLevel;

it('has no cell for a day that does not exist', () => {
  const monthLengths = buildYearCells(2027, {}).map((monthCells) => monthCells.length);

  expect(monthLengths).toEqual([31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
});

it('shades the chosen weekdays', () => {
  const [january] = buildYearCells(2027, { shadedWeekdays: [5, 6] });

  expect(january.slice(0, 4).map((cell) => cell.isShaded)).toEqual([true, true, false, false]);
});

it('numbers the first day of each week', () => {
  const [january] = buildYearCells(2027, { weekNumberDay: 1 });

  expect(january.slice(2, 5).map((cell) => cell.weekNumber)).toEqual([null, 1, null]);
});

describe('heat', () => {
  it('is neutral without events', () => {
    const levels = buildYearCells(2027, { events: [] }).flatMap((monthCells) =>
      monthCells.map((cell) => cell.heatLevel),
    );

    expect(new Set(levels)).toEqual(new Set([0]));
  });

  it('is darker on a day with 3 events than on 100 days with 1', () => {
    const quietDates = listDates({ start: '2027-01-01', end: '2027-04-10' });
    const events = [...quietDates.map((date) => buildEvent(date)), ...buildEvents('2027-06-01', 3)];

    expect(getHeatLevel(events, '2027-06-01')).toBeGreaterThan(getHeatLevel(events, '2027-01-01'));
  });

  it('weighs an all-day event as one and a half', () => {
    const events = [buildEvent('2027-03-10', { allDay: true })];

    expect(getHeatLevel(events, '2027-03-10')).toBe(HEAT_LEVEL_COUNT / 2);
  });

  it('is capped at the 95th percentile, so that an outlier does not flatten the scale', () => {
    const busyDates = listDates({ start: '2027-01-01', end: '2027-02-28' });
    const events = [
      ...busyDates.flatMap((date) => buildEvents(date, 6)),
      ...buildEvents('2027-06-01', 40),
    ];

    expect(getHeatLevel(events, '2027-01-01')).toBe(HEAT_LEVEL_COUNT);
  });

  it.each([2026, 2027])('covers 3 cells of %i for an event across New Year', (year) => {
    const dates = { start: '2026-12-29', end: '2027-01-03' };

    const cells = buildYearCells(year, {
      events: [buildEvent(dates.start, { allDay: true, dates })],
    });

    expect(cells.flat().filter((cell) => cell.heatLevel > 0)).toHaveLength(3);
  });
});

describe('a day with five markers', () => {
  const markerTypes = ['A', 'B', 'C', 'D', 'E'].map((name, sortOrder) =>
    buildMarkerType({ name, sortOrder }),
  );
  const marks = markerTypes.flatMap((marker) => buildMarks(marker, '2027-03-10')).reverse();
  const cells = buildYearCells(2027, { markerTypes, marks });
  const listNames = (cellMarks) => cellMarks.map(({ marker }) => marker.name);

  it('draws the first three by sortOrder', () => {
    expect(listNames(findCell(cells, '2027-03-10').marks)).toEqual(['A', 'B', 'C']);
  });

  it('keeps the rest as overflow', () => {
    expect(listNames(findCell(cells, '2027-03-10').overflowMarks)).toEqual(['D', 'E']);
  });

  it('draws an overflowing marker once it is isolated', () => {
    const isolatedCells = isolateMarker(cells, markerTypes[4].id);

    expect(listNames(findCell(isolatedCells, '2027-03-10').marks)).toEqual(['E']);
  });
});
