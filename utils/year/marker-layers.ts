import { RADII } from '@/constants/theme';
import type { MarkerStyle, MarkerType } from '@/types/markers';
import type { Theme } from '@/types/theme';
import type { CellMark, DayCell, GridGeometry, GridLayer, YearCells } from '@/types/year';

import { createLayerBuilder, type Paint } from './layer-builder';
import {
  drawDot,
  drawHalfOutline,
  drawLine,
  drawLowerTriangle,
  drawRoundedBox,
  type Box,
} from './shapes';
import { memoize } from '../collections/memoize';
import { getStrokeColor } from '../markers/marker-colors';

const FILL_INSET = 2;
const OUTLINE_SPACING = 2;
const HALF_DAY_OPACITY = 0.78;
const PAINT_ORDER: Record<MarkerStyle, number> = {
  fill: 0,
  outline: 1,
  underline: 2,
  strike: 2,
  dot: 2,
};
const STROKE_WIDTHS: Partial<Record<MarkerStyle, number>> = {
  outline: 1.5,
  underline: 1.75,
  strike: 1.4,
};

/** A mark on one day, or a fill or outline joined over consecutive days. */
interface Stroke extends CellMark {
  readonly cell: DayCell;
  /** The stroke's position among the marks of its style in the cell. */
  readonly slotIndex: number;
  readonly slotCount: number;
  rowCount: number;
}

function canJoin(previous: Stroke, next: Stroke): boolean {
  const { style } = next.marker;
  return (
    (style === 'fill' || style === 'outline') &&
    previous.cell.column === next.cell.column &&
    previous.cell.row + previous.rowCount === next.cell.row &&
    !previous.isHalfDay &&
    !next.isHalfDay &&
    previous.slotIndex === next.slotIndex &&
    // The first slot has the same box however many marks share the cell.
    (next.slotIndex === 0 || previous.slotCount === next.slotCount)
  );
}

function createStroke(cell: DayCell, mark: CellMark): Stroke {
  const { marker, isHalfDay } = mark;
  let slotIndex = 0;
  let slotCount = 0;
  for (const other of cell.marks) {
    if (other === mark) slotIndex = slotCount;
    if (other.marker.style === marker.style) slotCount++;
  }
  return { marker, isHalfDay, cell, slotIndex, slotCount, rowCount: 1 };
}

function groupStrokesByMarker(cells: YearCells): Map<MarkerType, Stroke[]> {
  const strokesByMarker = new Map<MarkerType, Stroke[]>();
  for (const monthCells of cells) {
    for (const cell of monthCells) {
      for (const mark of cell.marks) {
        const stroke = createStroke(cell, mark);
        const strokes = strokesByMarker.get(mark.marker);
        const previous = strokes?.[strokes.length - 1];
        if (previous && canJoin(previous, stroke)) previous.rowCount++;
        else if (strokes) strokes.push(stroke);
        else strokesByMarker.set(mark.marker, [stroke]);
      }
    }
  }
  return strokesByMarker;
}

function getInsetBox(geometry: GridGeometry, rowCount: number, inset: number): Box {
  const verticalInset = inset - 1;
  return {
    x: inset,
    y: verticalInset,
    width: geometry.columnWidth - 2 * inset,
    height: geometry.rowHeight * rowCount - 2 * verticalInset,
  };
}

/** A fill reaches the right edge, and the fills after it in `sortOrder` cover their share. */
function getFillBox({ slotIndex, slotCount, rowCount }: Stroke, geometry: GridGeometry): Box {
  const box = getInsetBox(geometry, rowCount, FILL_INSET);
  const offset = (box.width * slotIndex) / slotCount;
  return { ...box, x: box.x + offset, width: box.width - offset };
}

function drawStroke(stroke: Stroke, geometry: GridGeometry): string {
  const { slotIndex, slotCount, isHalfDay } = stroke;
  const { columnWidth, rowHeight, numberX, fontSize } = geometry;
  const lengthShare = isHalfDay ? 0.5 : 1;
  const offsetFromCenter = slotIndex - (slotCount - 1) / 2;

  switch (stroke.marker.style) {
    case 'fill':
      return drawRoundedBox(getFillBox(stroke, geometry), RADII.marker);
    case 'outline': {
      const inset = FILL_INSET + slotIndex * OUTLINE_SPACING;
      const box = getInsetBox(geometry, stroke.rowCount, inset);
      return (isHalfDay ? drawHalfOutline : drawRoundedBox)(box, RADII.marker - slotIndex);
    }
    case 'underline': {
      const slotWidth = (fontSize * 1.5 + 2 * slotCount) / slotCount;
      return drawLine({
        x: numberX + (offsetFromCenter - 0.5) * slotWidth + 1.25,
        y: Math.min(rowHeight - 1.5, rowHeight / 2 + fontSize * 0.66),
        width: (slotWidth - 2.5) * lengthShare,
        height: 0,
      });
    }
    case 'strike':
      return drawLine({
        x: numberX - fontSize * 0.85,
        y: rowHeight / 2 + fontSize * 0.4 + offsetFromCenter * 3,
        width: fontSize * 1.7 * lengthShare,
        height: -fontSize * 0.8 * lengthShare,
      });
    case 'dot': {
      // "+n" takes the middle of the right edge, so the dots line up under it.
      if (stroke.cell.overflowMarks.length > 0) {
        return drawDot(columnWidth - 5 - slotIndex * 3.4, rowHeight - 3.2, 1.5, isHalfDay);
      }
      const radius = Math.min(fontSize * 0.21, (rowHeight - 3) / slotCount / 2.3);
      const y = rowHeight / 2 + offsetFromCenter * radius * 2.3;
      return drawDot(columnWidth - 3.2 - radius, y, radius, isHalfDay);
    }
  }
}

/** Equal for strokes of one style that `drawStroke` draws alike. */
function getShapeKey({ rowCount, slotIndex, slotCount, isHalfDay, cell }: Stroke): number {
  const flags = (isHalfDay ? 2 : 0) + (cell.overflowMarks.length > 0 ? 1 : 0);
  return rowCount * 1000 + slotCount * 100 + slotIndex * 10 + flags;
}

function getMarkerPaint(marker: MarkerType, isOnDarkBackground: boolean): Paint {
  const color =
    marker.style === 'fill' ? marker.color : getStrokeColor(marker.color, isOnDarkBackground);
  return { key: marker.id + color, color, opacity: 1, strokeWidth: STROKE_WIDTHS[marker.style] };
}

/** The markers of `cells`, bottom to top. */
export function buildMarkerLayers(
  cells: YearCells,
  geometry: GridGeometry,
  theme: Theme,
): GridLayer[] {
  const builder = createLayerBuilder(geometry);
  const getShapeCache = memoize((_style: MarkerStyle): Record<number, string> => ({}));
  const markerStrokes = [...groupStrokesByMarker(cells)].sort(
    ([first], [second]) =>
      PAINT_ORDER[first.style] - PAINT_ORDER[second.style] || first.sortOrder - second.sortOrder,
  );

  for (const [marker, strokes] of markerStrokes) {
    const shapes = getShapeCache(marker.style);
    const paint = getMarkerPaint(marker, theme.isDark);
    // An outline runs along the cell's edge, beside any fill rather than on it.
    const paintOnFill = marker.style === 'outline' ? paint : getMarkerPaint(marker, false);

    for (const stroke of strokes) {
      const { cell } = stroke;
      const shapeKey = getShapeKey(stroke);
      const shape = (shapes[shapeKey] ??= drawStroke(stroke, geometry));
      builder.addShape(cell.hasFill ? paintOnFill : paint, cell, shape);

      // The unmarked half is pale rather than empty, so the dark day number reads in both themes.
      if (stroke.isHalfDay && marker.style === 'fill') {
        builder.addShape(
          { key: `${marker.id} half`, color: theme.colors.halfDay, opacity: HALF_DAY_OPACITY },
          cell,
          drawLowerTriangle(getFillBox(stroke, geometry), RADII.marker),
        );
      }
    }
  }
  return builder.getLayers();
}
