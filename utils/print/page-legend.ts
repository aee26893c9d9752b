import { LIGHT_COLORS } from '@/constants/theme';
import type { MarkerStyle } from '@/types/markers';
import type { Drawing, LegendEntry, PageText } from '@/types/print';
import type { GridLayer } from '@/types/year';

import { estimateTextWidth } from './fit-text';
import { getStrokeColor } from '../markers/marker-colors';
import { drawDot, drawLine, drawRoundedBox } from '../year/shapes';

export const LEGEND_ROW_HEIGHT = 15;

const MAX_ROW_COUNT = 6;
const FONT_SIZE = 9;
const SWATCH_WIDTH = 16;
const ENTRY_GAP = 14;
const OVERFLOW_WIDTH = 24;

/** Relative to the start of the entry's baseline. */
const SWATCHES: Record<MarkerStyle, Pick<GridLayer, 'path' | 'strokeWidth'>> = {
  fill: { path: drawRoundedBox({ x: 0, y: -9, width: 11.5, height: 11.5 }, 3.5) },
  outline: {
    path: drawRoundedBox({ x: 0.7, y: -8.3, width: 10, height: 10 }, 3),
    strokeWidth: 1.4,
  },
  dot: { path: drawDot(7, -3.2, 2.8, false) },
  underline: { path: drawLine({ x: 1, y: 0, width: 10, height: 0 }), strokeWidth: 1.75 },
  strike: { path: drawLine({ x: 1.5, y: 0.5, width: 9, height: -7.5 }), strokeWidth: 1.4 },
};

interface PositionedEntry extends LegendEntry {
  readonly x: number;
  readonly endX: number;
  readonly row: number;
}

function flowEntries(entries: readonly LegendEntry[], maxWidth: number): PositionedEntry[] {
  let x = 0;
  let row = 0;
  return entries.map((entry) => {
    const width =
      SWATCH_WIDTH + estimateTextWidth(`${entry.marker.name} ${entry.countText}`, FONT_SIZE);
    if (x > 0 && x + width > maxWidth) [x, row] = [0, row + 1];
    const positioned = { ...entry, x, endX: x + width, row };
    x += width + ENTRY_GAP;
    return positioned;
  });
}

interface LegendArea {
  readonly right: number;
  readonly maxWidth: number;
  /** The baseline of the last row. The legend grows upwards. */
  readonly bottom: number;
}

/** Entries past `MAX_ROW_COUNT` rows become "+n", so that the grid keeps a legible height. */
export function drawLegend(
  entries: readonly LegendEntry[],
  { right, maxWidth, bottom }: LegendArea,
): Drawing & { readonly rowCount: number } {
  const shown = flowEntries(entries, maxWidth - OVERFLOW_WIDTH).filter(
    ({ row }) => row < MAX_ROW_COUNT,
  );
  const hiddenCount = entries.length - shown.length;
  const rowCount = (shown.at(-1)?.row ?? -1) + 1;
  const left =
    right - Math.max(0, ...shown.map(({ endX }) => endX)) - (hiddenCount ? OVERFLOW_WIDTH : 0);

  const layers: GridLayer[] = [];
  const texts: PageText[] = [];
  for (const entry of shown) {
    const { id, name, color, style } = entry.marker;
    const x = left + entry.x;
    const y = bottom - (rowCount - 1 - entry.row) * LEGEND_ROW_HEIGHT;
    layers.push({
      ...SWATCHES[style],
      key: `legend ${id}`,
      path: `M${x} ${y}${SWATCHES[style].path}`,
      color: style === 'fill' ? color : getStrokeColor(color, false),
      opacity: 1,
    });
    texts.push({
      text: name,
      suffix: entry.countText,
      x: x + SWATCH_WIDTH,
      y,
      fontSize: FONT_SIZE,
      color: LIGHT_COLORS.text,
      isBold: true,
    });
  }
  if (hiddenCount > 0) {
    texts.push({
      text: `+${hiddenCount}`,
      x: right,
      y: bottom,
      fontSize: FONT_SIZE,
      color: LIGHT_COLORS.secondaryText,
      anchor: 'end',
    });
  }
  return { layers, texts, rowCount };
}
