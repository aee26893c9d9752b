import type { IsoDate } from '@/types/dates';
import type { DayCell, GridGeometry, YearCells } from '@/types/year';

export type LabelTone =
  'plain' | 'today' | 'holiday' | 'holidayOnHeat' | 'onFill' | 'holidayOnFill';

interface LabelSpan {
  readonly tone: LabelTone;
  text: string;
}

/** A multi-line text with one line per day of a month, centered on `centerX`. */
export interface LabelColumn {
  readonly key: string;
  readonly centerX: number;
  readonly fontSize: number;
  readonly spans: readonly LabelSpan[];
}

/** A line without a glyph can collapse or take another font's height. */
const BLANK_LINE = '\u00A0';

interface LabelKind {
  readonly name: string;
  readonly centerX: number;
  readonly fontSize: number;
  readonly getText: (cell: DayCell) => string | null;
  readonly getTone: (cell: DayCell) => LabelTone;
}

function getBackgroundTone(cell: DayCell): LabelTone {
  return cell.hasFill ? 'onFill' : 'plain';
}

/** Joins consecutive lines of one tone into one span. Empty when no cell has a text. */
function buildSpans(monthCells: readonly DayCell[], { getText, getTone }: LabelKind): LabelSpan[] {
  if (!monthCells.some((cell) => getText(cell) !== null)) return [];
  const spans: LabelSpan[] = [];
  let span: LabelSpan | undefined;
  for (const cell of monthCells) {
    const text = getText(cell);
    const tone = text === null ? (span?.tone ?? 'plain') : getTone(cell);
    const line = (cell.row === 0 ? '' : '\n') + (text ?? BLANK_LINE);
    if (span?.tone === tone) {
      span.text += line;
    } else {
      span = { tone, text: line };
      spans.push(span);
    }
  }
  return spans;
}

export function buildLabelColumns(
  cells: YearCells,
  geometry: GridGeometry,
  weekdayLabels: readonly string[],
  today: IsoDate | null,
): LabelColumn[] {
  const { columnWidth, fontSize, numberX, initialX } = geometry;
  const smallFontSize = Math.min(fontSize * 0.62, columnWidth * 0.2);

  function getDayTone(cell: DayCell): LabelTone {
    const isHoliday = cell.holidays.length > 0;
    if (cell.hasFill) return isHoliday ? 'holidayOnFill' : 'onFill';
    if (isHoliday) return cell.heatLevel > 0 ? 'holidayOnHeat' : 'holiday';
    return cell.date === today ? 'today' : 'plain';
  }

  const kinds: LabelKind[] = [
    {
      name: 'day',
      centerX: numberX,
      fontSize,
      getText: (cell) => String(cell.row + 1),
      getTone: getDayTone,
    },
    {
      name: 'week',
      centerX: 1.5 + smallFontSize * 0.6,
      fontSize: smallFontSize,
      getText: ({ weekNumber }) => (weekNumber === null ? null : String(weekNumber)),
      getTone: getBackgroundTone,
    },
    {
      name: 'overflow',
      centerX: columnWidth - 2 - smallFontSize * 0.65,
      fontSize: smallFontSize,
      getText: ({ overflowMarks }) =>
        overflowMarks.length > 0 ? `+${overflowMarks.length}` : null,
      getTone: getBackgroundTone,
    },
  ];
  if (initialX !== null) {
    kinds.push({
      name: 'initial',
      centerX: initialX,
      fontSize: fontSize * 0.86,
      getText: (cell) => weekdayLabels[cell.weekday] ?? null,
      getTone: getDayTone,
    });
  }

  return kinds
    .flatMap((kind) =>
      cells.map((monthCells, column) => ({
        key: `${kind.name} ${column}`,
        centerX: column * columnWidth + kind.centerX,
        fontSize: kind.fontSize,
        spans: buildSpans(monthCells, kind),
      })),
    )
    .filter(({ spans }) => spans.length > 0);
}
