import { COLUMN_COUNT, ROW_COUNT } from '@/constants/year';
import type { Density } from '@/types/settings';
import type { GridGeometry } from '@/types/year';

const MIN_FITTED_ROW_HEIGHT = 11;
const SCROLLING_ROW_HEIGHTS: Record<Density, number> = { compact: 17, comfortable: 28 };
const MIN_WIDTH_FOR_INITIALS = 42;
const MAX_FONT_SIZES: Record<Density, number> = { compact: 12, comfortable: 14 };

interface GridPane {
  readonly width: number;
  readonly height: number;
  readonly density: Density;
  readonly pixelRatio: number;
  readonly isAndroid: boolean;
}

/**
 * A month's labels are one multi-line text, so an error in the line height adds up over 31 rows.
 * Android rounds `lineHeight` up to a whole pixel, which floating-point error can push one too far.
 */
function computeLineHeight(rowPixels: number, { pixelRatio, isAndroid }: GridPane): number {
  return (isAndroid ? rowPixels - 0.01 : rowPixels) / pixelRatio;
}

function computeRowHeight({ height, density }: GridPane): number {
  const fittedHeight = height / ROW_COUNT;
  const isFitted = density === 'compact' && fittedHeight >= MIN_FITTED_ROW_HEIGHT;
  return isFitted ? fittedHeight : Math.max(fittedHeight, SCROLLING_ROW_HEIGHTS[density]);
}

export function computeGridGeometry(pane: GridPane): GridGeometry {
  const rowPixels = Math.floor(computeRowHeight(pane) * pane.pixelRatio);
  const rowHeight = rowPixels / pane.pixelRatio;
  const height = rowHeight * ROW_COUNT;
  const columnWidth = pane.width / COLUMN_COUNT;
  const hasInitials = columnWidth > MIN_WIDTH_FOR_INITIALS;
  const fontSize = Math.min(
    MAX_FONT_SIZES[pane.density],
    rowHeight * 0.2 + 6.5,
    columnWidth * (hasInitials ? 0.24 : 0.37),
  );

  return {
    width: pane.width,
    height,
    columnWidth,
    rowHeight,
    lineHeight: computeLineHeight(rowPixels, pane),
    fontSize,
    numberX: columnWidth * (hasInitials ? 0.36 : 0.5),
    initialX: hasInitials ? columnWidth * 0.63 : null,
    maxScrollOffset: Math.max(0, Math.floor(height - pane.height)),
  };
}
