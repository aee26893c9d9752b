import type { Drawing, PageText } from '@/types/print';

import { estimateTextWidth } from './fit-text';
import { groupBy } from '../collections/group-by';

const MIN_LEGIBLE_FONT_SIZE = 10;
const ANCHOR_SHARES = { start: 0, middle: 0.5, end: 1 };

function drawBar({ text, suffix = '', x, y, fontSize, anchor }: PageText): string {
  const width = Math.round(estimateTextWidth(text + suffix, fontSize));
  const startX = x - width * ANCHOR_SHARES[anchor ?? 'start'];
  return `M${Math.round(startX)} ${Math.round(y)}h${width}v${-Math.round(fontSize * 0.6)}h${-width}z`;
}

/** Replaces the texts that a thumbnail cannot show with bars, which saves about 800 native views. */
export function simplifyForPreview({ layers, texts }: Drawing): Drawing {
  const smallTexts = texts.filter(({ fontSize }) => fontSize < MIN_LEGIBLE_FONT_SIZE);
  const barLayers = [...groupBy(smallTexts, ({ color }) => color)].map(([color, colorTexts]) => ({
    key: `bars ${color}`,
    path: colorTexts.map(drawBar).join(''),
    color,
    opacity: 0.35,
  }));
  return {
    layers: [...layers, ...barLayers],
    texts: texts.filter(({ fontSize }) => fontSize >= MIN_LEGIBLE_FONT_SIZE),
  };
}
