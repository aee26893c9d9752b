import { LIGHT_COLORS } from '@/constants/theme';
import type { IsoDate } from '@/types/dates';
import type { Drawing, PageText } from '@/types/print';
import type { DayCell, GridGeometry, YearCells } from '@/types/year';

import { wrapText } from './fit-text';
import type { DateFormatter } from '../dates/date-formatter';
import { createLayerBuilder } from '../year/layer-builder';
import { buildMarkerLayers } from '../year/marker-layers';
import { drawLine, drawRoundedBox, drawStar } from '../year/shapes';

const CAPTION_X = 31;
const CAPTION_FONT_SIZE = 6.8;
const CAPTION_LINE_COUNT = 2;
const STAR_WIDTH = 6;
const SMALL_FONT_SIZE = 6;
/** Kept free of captions where the cell has dots, "+n" or a week number. */
const TRAILING_WIDTH = 8;

const WEEKEND_PAINT = { key: 'weekend', color: LIGHT_COLORS.weekend, opacity: 1 };
const RULE_PAINT = { key: 'rule', color: LIGHT_COLORS.text, opacity: 0.16, strokeWidth: 0.6 };
const STAR_PAINT = { key: 'star', color: LIGHT_COLORS.birthday, opacity: 1 };

interface Caption extends PageText {
  readonly hasStar: boolean;
}

function getHolidayColor({ hasFill }: DayCell): string {
  return hasFill ? LIGHT_COLORS.holidayOnMarker : LIGHT_COLORS.danger;
}

/** The holiday, birthday and note lines of `cell`, relative to its top left corner. */
function layOutCaptions(cell: DayCell, note: string, geometry: GridGeometry): Caption[] {
  const birthdayNames = cell.birthdays.map(({ birthday, age }) =>
    age ? `${birthday.name} (${age})` : birthday.name,
  );
  const items = [
    { text: cell.holidays.map(({ name }) => name).join(', '), color: getHolidayColor(cell) },
    { text: birthdayNames.join(', '), color: LIGHT_COLORS.text, hasStar: true },
    { text: note, color: LIGHT_COLORS.gridText },
  ].filter(({ text }) => text !== '');
  if (items.length === 0) return [];

  const { columnWidth, rowHeight } = geometry;
  const lineCount = Math.max(CAPTION_LINE_COUNT, items.length);
  const lineHeight = Math.min(CAPTION_FONT_SIZE * 1.12, (rowHeight - 2) / lineCount);
  const fontSize = Math.min(CAPTION_FONT_SIZE, lineHeight);
  const hasTrailing =
    cell.weekNumber !== null ||
    cell.overflowMarks.length > 0 ||
    cell.marks.some(({ marker }) => marker.style === 'dot');
  const endX = columnWidth - 2 - (hasTrailing ? TRAILING_WIDTH : 0);

  const lines = items.flatMap(({ text, color, hasStar = false }) => {
    const x = CAPTION_X + (hasStar ? STAR_WIDTH : 0);
    return wrapText(text, fontSize, endX - x, Math.floor(lineCount / items.length)).map(
      (line, index) => ({ text: line, x, fontSize, color, hasStar: hasStar && index === 0 }),
    );
  });
  const firstBaseline = (rowHeight - (lines.length - 1) * lineHeight) / 2 + fontSize * 0.36;
  return lines.map((line, index) => ({ ...line, y: firstBaseline + index * lineHeight }));
}

/** The day number, weekday initial, week number and "+n", relative to the top left corner. */
function layOutLabels(cell: DayCell, initial: string, geometry: GridGeometry): PageText[] {
  const { columnWidth, rowHeight, fontSize, numberX, initialX } = geometry;
  const isHoliday = cell.holidays.length > 0;
  const y = rowHeight / 2 + fontSize * 0.36;
  const mutedColor = cell.hasFill ? LIGHT_COLORS.gridText : LIGHT_COLORS.secondaryText;
  const labels: PageText[] = [
    {
      text: String(cell.row + 1),
      x: numberX,
      y,
      fontSize,
      color: isHoliday ? getHolidayColor(cell) : LIGHT_COLORS.text,
      isBold: isHoliday || cell.isShaded,
      anchor: 'middle',
    },
    { text: initial, x: initialX ?? 0, y, fontSize: 7.5, color: mutedColor, anchor: 'middle' },
  ];

  const trailing = { x: columnWidth - 3.5, fontSize: SMALL_FONT_SIZE, anchor: 'end' } as const;
  if (cell.overflowMarks.length > 0) {
    const text = `+${cell.overflowMarks.length}`;
    labels.push({ ...trailing, text, y: y - 1, color: LIGHT_COLORS.text, isBold: true });
  }
  if (cell.weekNumber !== null) {
    labels.push({ ...trailing, text: String(cell.weekNumber), y: 6.5, color: mutedColor });
  }
  return labels;
}

export function drawCells(
  cells: YearCells,
  geometry: GridGeometry,
  noteTexts: ReadonlyMap<IsoDate, string>,
  { getWeekdayName }: DateFormatter,
): Drawing {
  const { columnWidth, rowHeight } = geometry;
  const box = { x: 2, y: 0, width: columnWidth - 4, height: rowHeight };
  const shadeShape = drawRoundedBox(box, 0);
  const ruleShape = drawLine({ ...box, y: rowHeight, height: 0 });
  const shading = createLayerBuilder(geometry);
  const rules = createLayerBuilder(geometry);
  const stars = createLayerBuilder(geometry);

  const texts = cells.flat().flatMap((cell) => {
    if (cell.isShaded) shading.addShape(WEEKEND_PAINT, cell, shadeShape);
    rules.addShape(RULE_PAINT, cell, ruleShape);

    const captions = layOutCaptions(cell, noteTexts.get(cell.date) ?? '', geometry);
    for (const { hasStar, y, fontSize } of captions) {
      if (hasStar)
        stars.addShape(STAR_PAINT, cell, drawStar(CAPTION_X + 2, y - fontSize * 0.36, 3));
    }
    const labels = layOutLabels(cell, getWeekdayName(cell.weekday, 'narrow'), geometry);
    return [...labels, ...captions].map((text) => ({
      ...text,
      x: text.x + cell.column * columnWidth,
      y: text.y + cell.row * rowHeight,
    }));
  });

  return {
    layers: [
      ...shading.getLayers(),
      ...buildMarkerLayers(cells, geometry, { isDark: false, colors: LIGHT_COLORS }),
      ...rules.getLayers(),
      ...stars.getLayers(),
    ],
    texts,
  };
}
