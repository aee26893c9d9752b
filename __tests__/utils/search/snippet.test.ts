import { splitQuery } from '@/utils/search/search-results';
import { buildSnippet } from '@/utils/search/snippet';

function renderSnippet(text: string, query: string) {
  return buildSnippet(text, splitQuery(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['Café by the lake', 'cafe', '[Café] by the lake'],
  ['Cafe\u0301 by the lake', 'cafe', '[Cafe\u0301] by the lake'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['🎉 party 🎉', 'party', '🎉 [party] 🎉'],
  ['car and cake', 'ca', '[ca]r and [ca]ke'],
  ['one\n\ntwo three', 'three one', '[one] two [three]'],
  ['<b>100%</b>', '%<', '<b>100[%<]/b>'],
])('highlights in %j the query %j', (text, query, expected) => {
  expect(renderSnippet(text, query)).toBe(expected);
});

it('starts at a word shortly before a late match', () => {
  expect(renderSnippet(`${'filler '.repeat(50)}ferry`, 'ferry')).toBe(
    '…filler filler filler filler [ferry]',
  );
});

it('cuts a long text after the match', () => {
  expect(renderSnippet(`ferry ${'x'.repeat(500)}`, 'ferry')).toBe(`[ferry] ${'x'.repeat(154)}…`);
});
