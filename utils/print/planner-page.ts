import { MONTHS } from '@/constants/dates';
import { LIGHT_COLORS } from '@/constants/theme';
import { COLUMN_COUNT, ROW_COUNT } from '@/constants/year';
import type { DayNote } from '@/types/notes';
import type { Drawing, LegendEntry, PaperSize, PlannerPage } from '@/types/print';
import type { GridGeometry, YearCells } from '@/types/year';

import { drawCells } from './page-cells';
import { drawLegend, LEGEND_ROW_HEIGHT } from './page-legend';
import type { DateFormatter } from '../dates/date-formatter';
import { createLayerBuilder } from '../year/layer-builder';
import { drawRoundedBox } from '../year/shapes';

const PIXELS_PER_POINT = 96 / 72;
/** About 8 mm, which home printers can reach. */
const MARGIN = 30;
const TITLE_FONT_SIZE = 46;
const TITLE_WIDTH = 140;
const TITLE_HEIGHT = 36;
const MONTH_HEADER_HEIGHT = 21;
const HEADER_BASELINE = -MONTH_HEADER_HEIGHT - 16;

interface PlannerContent {
  readonly year: number;
  readonly cells: YearCells;
  readonly legend: readonly LegendEntry[];
  /** Empty unless the user chose to print them. */
  readonly notes: readonly DayNote[];
  readonly paperSize: PaperSize;
  readonly dateFormatter: DateFormatter;
}

function computeGeometry(width: number, height: number): GridGeometry {
  const rowHeight = height / ROW_COUNT;
  return {
    width,
    height,
    columnWidth: width / COLUMN_COUNT,
    rowHeight,
    lineHeight: rowHeight,
    fontSize: 9.5,
    numberX: 12,
    initialX: 24.5,
    maxScrollOffset: 0,
  };
}

function drawMonthHeaders(geometry: GridGeometry, { getMonthName }: DateFormatter): Drawing {
  const { columnWidth } = geometry;
  const builder = createLayerBuilder(geometry);
  const y = -MONTH_HEADER_HEIGHT - 2;
  const shape = drawRoundedBox({ x: 2, y, width: columnWidth - 4, height: MONTH_HEADER_HEIGHT }, 5);

  const texts = MONTHS.map((month, column) => {
    const paint = { key: 'months', color: LIGHT_COLORS.accent, opacity: 1 };
    builder.addShape(paint, { column, row: 0 }, shape);
    return {
      text: getMonthName(month, 'long'),
      x: (column + 0.5) * columnWidth,
      y: y + 14.5,
      fontSize: 11,
      color: LIGHT_COLORS.onAccent,
      isBold: true,
      anchor: 'middle',
    } as const;
  });
  return { layers: builder.getLayers(), texts };
}

/** The grid takes the height that the title and legend leave, so everything fits one page. */
export function buildPlannerPage(content: PlannerContent): PlannerPage {
  const { year, cells, notes, paperSize, dateFormatter } = content;
  const pageWidth = Math.round(paperSize.width * PIXELS_PER_POINT);
  const pageHeight = Math.round(paperSize.height * PIXELS_PER_POINT);
  const gridWidth = pageWidth - 2 * MARGIN;

  const legend = drawLegend(content.legend, {
    right: gridWidth - 2,
    maxWidth: gridWidth - TITLE_WIDTH,
    bottom: HEADER_BASELINE,
  });
  const gridTop =
    MARGIN + Math.max(TITLE_HEIGHT, legend.rowCount * LEGEND_ROW_HEIGHT) - HEADER_BASELINE;
  const geometry = computeGeometry(gridWidth, pageHeight - gridTop - MARGIN);

  const title = {
    text: String(year),
    x: 0,
    y: HEADER_BASELINE,
    fontSize: TITLE_FONT_SIZE,
    color: LIGHT_COLORS.text,
    isBold: true,
  };
  const noteTexts = new Map(notes.map(({ date, text }) => [date, text]));
  const drawings = [
    legend,
    drawMonthHeaders(geometry, dateFormatter),
    drawCells(cells, geometry, noteTexts, dateFormatter),
  ];
  return {
    viewBox: `${-MARGIN} ${-gridTop} ${pageWidth} ${pageHeight}`,
    layers: drawings.flatMap(({ layers }) => layers),
    texts: [title, ...drawings.flatMap(({ texts }) => texts)],
  };
}
