import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GridPaths } from '@/components/year/GridPaths';
import { HEAT_COLORS, MARKER_COLORS } from '@/constants/theme';
import { HEAT_LEVEL_COUNT } from '@/constants/year';
import { useTheme } from '@/hooks/use-theme';
import type { MarkerStyle } from '@/types/markers';
import type { YearCells } from '@/types/year';
import { listDates } from '@/utils/dates/date-range';
import { computeGridGeometry } from '@/utils/year/grid-geometry';
import { buildGridLayers } from '@/utils/year/grid-layers';
import { buildYearCells } from '@/utils/year/year-cells';

const YEAR = 2027;
const DRAWING_PANE = { width: 372, height: 372 };
const [yellow, , , pink, violet, blue, mint, , , slate] = MARKER_COLORS;

const STROKES: readonly [MarkerStyle, string, ...[string, string][]][] = [
  [
    'fill',
    yellow.fill,
    ['05-18', '05-21'],
    ['08-02', '08-13'],
    ['12-27', '12-31'],
    ['03-30', '04-02'],
  ],
  ['fill', mint.fill, ['02-08', '02-12'], ['06-14', '06-18'], ['10-04', '10-13']],
  ['outline', violet.fill, ['01-18', '01-24'], ['07-05', '07-11'], ['11-08', '11-14']],
  ['dot', pink.fill, ['01-05', '01-07'], ['02-22', '02-25'], ['03-09', '03-11']],
  ['underline', blue.fill, ['09-13', '09-17']],
  ['strike', slate.fill, ['04-19', '04-21']],
];

function buildIllustrationCells(): YearCells {
  const cells = buildYearCells(YEAR, {
    shadedWeekdays: [6, 0],
    markerTypes: STROKES.map(([style, color], index) => ({
      id: color,
      name: '',
      color,
      style,
      sortOrder: index,
      limit: null,
      createdAt: '',
    })),
    marks: STROKES.flatMap(([, color, ...ranges]) =>
      ranges
        .flatMap(([start, end]) => listDates({ start: `${YEAR}-${start}`, end: `${YEAR}-${end}` }))
        .map((date) => ({ id: date, markerTypeId: color, date, isHalfDay: false })),
    ),
  });
  // An arbitrary, repeatable distribution of busy days.
  return cells.map((monthCells) =>
    monthCells.map((cell) => {
      const pseudorandomLevel =
        (cell.row * cell.row * 7 + cell.column * 31 + cell.row * cell.column) % 23;
      return {
        ...cell,
        heatLevel: cell.isShaded || pseudorandomLevel > HEAT_LEVEL_COUNT ? 0 : pseudorandomLevel,
      };
    }),
  );
}

/** A marked year without its numbers, drawn by the grid's own code. */
export function YearIllustration({ size }: { readonly size: number }): ReactElement {
  const theme = useTheme();
  const geometry = computeGridGeometry({
    ...DRAWING_PANE,
    density: 'compact',
    pixelRatio: 1,
    isAndroid: false,
  });
  const appearance = { theme, heatColor: HEAT_COLORS[0].value, today: null };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <GridPaths
        layers={buildGridLayers(buildIllustrationCells(), geometry, appearance)}
        viewBox={`0 0 ${geometry.width} ${geometry.height}`}
      />
    </View>
  );
}
