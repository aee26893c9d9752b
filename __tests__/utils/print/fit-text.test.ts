import * as fc from 'fast-check';

import { estimateTextWidth, wrapText } from '@/utils/print/fit-text';

it.each([
  ['Epiphany', ['Epiphany']],
  ['German Unity Day', ['German Unity', 'Day']],
  ['one\ntwo', ['one two']],
  ['🎉'.repeat(20), ['🎉'.repeat(6), `${'🎉'.repeat(5)}…`]],
])('wraps %j', (text, expected) => {
  expect(wrapText(text, 7, 55, 2)).toEqual(expected);
});

it('keeps any text within the width and the line count', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (text) => {
      const widths = wrapText(text, 7, 50, 2).map((line) => estimateTextWidth(line, 7));
      return widths.length <= 2 && widths.every((width) => width <= 50.001);
    }),
  );
});
