import { COLUMN_COUNT, ROW_COUNT } from '@/constants/year';
import type { DayCell, GridGeometry, GridLayer } from '@/types/year';

import { roundCoordinate } from './shapes';

export type Paint = Omit<GridLayer, 'path'>;
type CellPosition = Pick<DayCell, 'column' | 'row'>;

interface LayerBuilder {
  /** Appends `shape` at `cell` to the layer with `paint.key`. */
  readonly addShape: (paint: Paint, cell: CellPosition, shape: string) => void;
  /** In the order of their first shape. */
  readonly getLayers: () => GridLayer[];
}

export function createLayerBuilder({ columnWidth, rowHeight }: GridGeometry): LayerBuilder {
  // Formatting a fraction is the costly step on Hermes, so each origin is formatted once.
  const columnOrigins = Array.from(
    { length: COLUMN_COUNT },
    (_, column) => `M${roundCoordinate(column * columnWidth)} `,
  );
  const rowOrigins = Array.from({ length: ROW_COUNT }, (_, row) =>
    String(roundCoordinate(row * rowHeight)),
  );
  const layers = new Map<string, { paint: Paint; fragments: (string | undefined)[] }>();

  return {
    addShape(paint, { column, row }, shape) {
      let layer = layers.get(paint.key);
      if (!layer) {
        layer = { paint, fragments: [] };
        layers.set(paint.key, layer);
      }
      layer.fragments.push(columnOrigins[column], rowOrigins[row], shape);
    },
    getLayers: () =>
      [...layers.values()].map(({ paint, fragments }) => ({ ...paint, path: fragments.join('') })),
  };
}
