import { LIGHT_COLORS, MAX_HEAT_OPACITY, RADII } from '@/constants/theme';
import { HEAT_LEVEL_COUNT } from '@/constants/year';
import type { IsoDate } from '@/types/dates';
import type { Theme } from '@/types/theme';
import type { DayCell, GridGeometry, GridLayer, YearCells } from '@/types/year';

import { createLayerBuilder } from './layer-builder';
import { buildMarkerLayers } from './marker-layers';
import { drawFoldedCorner, drawRoundedBox, drawStar } from './shapes';
import { memoize } from '../collections/memoize';

const DIMMED_OPACITY = 0.18;

export interface GridAppearance {
  readonly theme: Theme;
  /** Null switches the heatmap off. */
  readonly heatColor: string | null;
  readonly today: IsoDate | null;
}

function buildBackgroundLayers(
  cells: YearCells,
  geometry: GridGeometry,
  { theme, heatColor }: GridAppearance,
): GridLayer[] {
  const builder = createLayerBuilder(geometry);
  const { columnWidth, rowHeight } = geometry;
  const drawRows = memoize((rowCount: number) =>
    drawRoundedBox(
      { x: 1, y: 0.5, width: columnWidth - 2, height: rowHeight * rowCount - 1 },
      RADII.cell,
    ),
  );

  const weekendPaint = { key: 'weekend', color: theme.colors.weekend, opacity: 1 };
  for (const monthCells of cells) {
    for (const cell of monthCells) {
      if (!cell.isShaded || monthCells[cell.row - 1]?.isShaded) continue;
      let rowCount = 1;
      while (monthCells[cell.row + rowCount]?.isShaded) rowCount++;
      builder.addShape(weekendPaint, cell, drawRows(rowCount));
    }
  }
  if (heatColor === null) return builder.getLayers();

  const getHeatPaint = memoize((level: number) => ({
    key: `heat ${level}`,
    color: heatColor,
    opacity: (MAX_HEAT_OPACITY * level) / HEAT_LEVEL_COUNT,
  }));
  const cellShape = drawRows(1);
  for (const monthCells of cells) {
    for (const cell of monthCells) {
      if (cell.heatLevel > 0) builder.addShape(getHeatPaint(cell.heatLevel), cell, cellShape);
    }
  }
  return builder.getLayers();
}

function buildIndicatorLayers(
  cells: YearCells,
  geometry: GridGeometry,
  { theme, today }: GridAppearance,
): GridLayer[] {
  const builder = createLayerBuilder(geometry);
  const { columnWidth, rowHeight, fontSize } = geometry;
  const corner = drawFoldedCorner(columnWidth - 1.5, 1, fontSize * 0.55);
  const star = drawStar(2 + fontSize * 0.34, rowHeight / 2, fontSize * 0.36);
  const starAboveWeekNumber = drawStar(5, 3.2, 2.6);

  // A fill is light in both themes, so what lies on it takes the light theme's color.
  function addIndicator(cell: DayCell, token: 'secondaryText' | 'birthday', shape: string): void {
    const color = (cell.hasFill ? LIGHT_COLORS : theme.colors)[token];
    builder.addShape({ key: token + color, color, opacity: 1 }, cell, shape);
  }

  let todayCell: DayCell | undefined;
  for (const monthCells of cells) {
    for (const cell of monthCells) {
      if (cell.hasNote) addIndicator(cell, 'secondaryText', corner);
      if (cell.birthdays.length > 0) {
        addIndicator(cell, 'birthday', cell.weekNumber === null ? star : starAboveWeekNumber);
      }
      if (cell.date === today) todayCell = cell;
    }
  }
  if (todayCell) {
    builder.addShape(
      { key: 'today', color: theme.colors.text, opacity: 1, strokeWidth: 1.6 },
      todayCell,
      drawRoundedBox({ x: 1.5, y: 1, width: columnWidth - 3, height: rowHeight - 2 }, RADII.marker),
    );
  }
  return builder.getLayers();
}

/** The grid's paths, bottom to top. The markers of `dimmedCells` lie faintly under the others. */
export function buildGridLayers(
  cells: YearCells,
  geometry: GridGeometry,
  appearance: GridAppearance,
  dimmedCells?: YearCells,
): GridLayer[] {
  const dimmedLayers = dimmedCells
    ? buildMarkerLayers(dimmedCells, geometry, appearance.theme)
    : [];
  return [
    ...buildBackgroundLayers(cells, geometry, appearance),
    ...dimmedLayers.map((layer) => ({
      ...layer,
      key: `dimmed ${layer.key}`,
      opacity: layer.opacity * DIMMED_OPACITY,
    })),
    ...buildMarkerLayers(cells, geometry, appearance.theme),
    ...buildIndicatorLayers(cells, geometry, appearance),
  ];
}
