const ELLIPSIS = '…';

/** Inter's advance widths in em, rounded up by class. SVG text neither wraps nor truncates. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ ijlI.,:;'’!|]/, 0.28],
  [/[frt()/1]/, 0.4],
  [/[mwMW@%…]/, 0.92],
  [/[A-Z&<>]/, 0.7],
  [/[\u0020-\u052F]/, 0.6],
];
/** Emoji and East Asian scripts, which come from a system font. */
const FALLBACK_WIDTH = 1.25;

function estimateCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_WIDTH;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0) * fontSize
  );
}

/** The longest prefix of `text` within `maxWidth`, which never splits a surrogate pair. */
function takePrefix(text: string, fontSize: number, maxWidth: number): string {
  let prefix = '';
  let width = 0;
  for (const character of text) {
    width += estimateCharacterWidth(character) * fontSize;
    if (width > maxWidth) break;
    prefix += character;
  }
  return prefix;
}

/** Wraps at spaces where it can, and ends with an ellipsis when `text` does not fit. */
export function wrapText(
  text: string,
  fontSize: number,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const remainder = text.replace(/\s+/g, ' ').trim();
  const prefix = takePrefix(remainder, fontSize, maxWidth);
  if (prefix === remainder) return [remainder];

  if (maxLineCount === 1) {
    const textWidth = maxWidth - estimateTextWidth(ELLIPSIS, fontSize);
    return [takePrefix(remainder, fontSize, textWidth).trimEnd() + ELLIPSIS];
  }
  const spaceIndex = remainder.lastIndexOf(' ', prefix.length);
  const breakIndex = spaceIndex > 0 ? spaceIndex : prefix.length;
  return [
    remainder.slice(0, breakIndex),
    ...wrapText(remainder.slice(breakIndex), fontSize, maxWidth, maxLineCount - 1),
  ];
}
