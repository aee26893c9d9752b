import { MARKER_STYLES } from '@/constants/markers';
import { DARK_COLORS, LIGHT_COLORS, MARKER_COLORS } from '@/constants/theme';
import { computeGridGeometry } from '@/utils/year/grid-geometry';
import { buildLabelColumns } from '@/utils/year/grid-labels';
import { buildMarkerLayers } from '@/utils/year/marker-layers';
import { buildYearCells } from '@/utils/year/year-cells';

import { buildMarkerType, buildMarks } from '../../support/builders';

const LIGHT = { isDark: false, colors: LIGHT_COLORS };
const DARK = { isDark: true, colors: DARK_COLORS };
const [yellow, orange] = MARKER_COLORS;
const geometry = computeGridGeometry({
  width: 360,
  height: 620,
  density: 'compact',
  pixelRatio: 1,
  isAndroid: false,
});

function drawMarks(markerTypes, marks, theme = LIGHT) {
  return buildMarkerLayers(buildYearCells(2027, { markerTypes, marks }), geometry, theme);
}

function drawOneDay(markerTypes, theme = LIGHT) {
  const marks = markerTypes.flatMap((marker) => buildMarks(marker, '2027-03-10'));
  return drawMarks(markerTypes, marks, theme);
}

const countShapes = ({ path }) => path.match(/M/g).length;

describe('markers', () => {
  it.each([
    ['fill', 1],
    ['outline', 1],
    ['underline', 5],
    ['dot', 5],
    ['strike', 5],
  ])('draws five consecutive days of %s as %i shapes', (style, expectedCount) => {
    const marker = buildMarkerType({ style });

    const [layer] = drawMarks([marker], buildMarks(marker, '2027-08-04', '2027-08-08'));

    expect(countShapes(layer)).toBe(expectedCount);
  });

  it('breaks a stroke at the end of a month', () => {
    const marker = buildMarkerType();

    const [layer] = drawMarks([marker], buildMarks(marker, '2027-03-30', '2027-04-02'));

    expect(countShapes(layer)).toBe(2);
  });

  it.each(MARKER_STYLES)('draws three markers of %s on one day at different positions', (style) => {
    const layers = drawOneDay([0, 1, 2].map((sortOrder) => buildMarkerType({ style, sortOrder })));

    expect(new Set(layers.map(({ path }) => path)).size).toBe(3);
  });

  it.each(MARKER_STYLES)('draws a half day of %s differently from a full day', (style) => {
    const marker = buildMarkerType({ style });
    const [mark] = buildMarks(marker, '2027-03-10');

    expect(drawMarks([marker], [{ ...mark, isHalfDay: true }])).not.toEqual(
      drawMarks([marker], [mark]),
    );
  });

  it('draws a thin style in the fill tone on dark ground', () => {
    const [layer] = drawOneDay([buildMarkerType({ style: 'dot', color: orange.fill })], DARK);

    expect(layer.color).toBe(orange.fill);
  });

  it('draws a thin style in the stroke tone above a fill, whatever their sortOrder', () => {
    const dot = buildMarkerType({ style: 'dot', color: orange.fill, sortOrder: 0 });
    const fill = buildMarkerType({ color: yellow.fill, sortOrder: 1 });

    const layers = drawOneDay([dot, fill], DARK);

    expect(layers.map(({ color }) => color)).toEqual([yellow.fill, orange.stroke]);
  });
});

describe('labels', () => {
  const buildLabels = (content) =>
    buildLabelColumns(buildYearCells(2027, content), geometry, [], null);
  const listLines = ({ spans }) =>
    spans
      .map(({ text }) => text)
      .join('')
      .split('\n');

  it('has one text per month with one line per day', () => {
    expect(buildLabels({}).map((column) => listLines(column).length)).toEqual([
      31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
    ]);
  });

  it("gives a holiday's number its own tone", () => {
    const [january] = buildLabels({ holidays: [{ date: '2027-01-06', name: 'Epiphany' }] });

    expect(january.spans).toContainEqual({ tone: 'holiday', text: '\n6' });
  });

  it('shows "+2" on the line of a day with five markers', () => {
    const markerTypes = [0, 1, 2, 3, 4].map((sortOrder) => buildMarkerType({ sortOrder }));
    const marks = markerTypes.flatMap((marker) => buildMarks(marker, '2027-03-10'));

    const overflowColumn = buildLabels({ markerTypes, marks }).at(-1);

    expect(listLines(overflowColumn).indexOf('+2')).toBe(9);
  });
});
