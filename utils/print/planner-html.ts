import { LIGHT_COLORS } from '@/constants/theme';
import type { EmbeddedFonts, PageText, PaperSize, PlannerPage } from '@/types/print';
import type { GridLayer } from '@/types/year';

import { roundCoordinate } from '../year/shapes';

interface DocumentOptions {
  readonly title: string;
  readonly language: string;
  readonly paperSize: PaperSize;
  /** Null prints in the system font. */
  readonly fonts: EmbeddedFonts | null;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderLayer({ path, color, opacity, strokeWidth }: GridLayer): string {
  const paint =
    strokeWidth === undefined
      ? `fill="${color}"`
      : `fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"`;
  return `<path d="${path}" ${paint} opacity="${opacity}"/>`;
}

function renderSuffix(suffix: string): string {
  return `<tspan font-weight="400" fill="${LIGHT_COLORS.secondaryText}"> ${escapeHtml(suffix)}</tspan>`;
}

function renderText({ text, x, y, fontSize, color, isBold, anchor, suffix }: PageText): string {
  const position = `x="${roundCoordinate(x)}" y="${roundCoordinate(y)}" text-anchor="${anchor ?? 'start'}"`;
  const font = `font-size="${roundCoordinate(fontSize)}" font-weight="${isBold ? 700 : 400}"`;
  return `<text ${position} ${font} fill="${color}">${escapeHtml(text)}${suffix ? renderSuffix(suffix) : ''}</text>`;
}

// With `swap`, a web view that prints before it has decoded the font still draws the text.
function renderFontFace(base64: string, weight: number): string {
  return `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/**
 * The page is one SVG that scales with the paper's width. WebKit and Android's web view lay print
 * out at different pixel sizes, may drop CSS backgrounds and enlarge small HTML text; none of that
 * affects an SVG. It is 1% narrower than the paper, so that rounding cannot start a second page.
 */
export function renderPlannerHtml(page: PlannerPage, options: DocumentOptions): string {
  const { title, language, paperSize, fonts } = options;
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
${fonts ? renderFontFace(fonts.regular, 400) + renderFontFace(fonts.bold, 700) : ''}
@page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: 0; }
body { margin: 0; font-family: Inter, -apple-system, Roboto, sans-serif; }
svg { display: block; width: 99%; margin: 0 auto; text-rendering: geometricPrecision; }
</style>
</head>
<body>
<svg viewBox="${page.viewBox}">
${page.layers.map(renderLayer).join('\n')}
${page.texts.map(renderText).join('\n')}
</svg>
</body>
</html>`;
}
