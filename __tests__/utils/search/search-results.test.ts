import type { SearchIndex } from '@/types/search';
import { listDates } from '@/utils/dates/date-range';
import { indexEvents, indexHolidays, indexNotes } from '@/utils/search/search-index';
import { findMatches, splitQuery, toSections } from '@/utils/search/search-results';

import { buildEvent, buildNote } from '../../support/builders';

const EMPTY_INDEX: SearchIndex = {
  markers: [],
  birthdays: [],
  holidays: [],
  notes: [],
  events: [],
};

function searchNotes(texts: string[], query: string) {
  const notes = indexNotes(texts.map((text, index) => buildNote(`${2020 + index}-01-01`, text)));
  return findMatches({ ...EMPTY_INDEX, notes }, splitQuery(query)).flatMap(({ entries }) =>
    entries.map(({ text }) => text),
  );
}

it.each([
  ['cafe', 'CAFÉ at ten'],
  ['CAFÉ', 'cafe at ten'],
  ['strasse', 'Hauptstraße'],
  ['  lake   table ', 'Table by the\nlake'],
  ['%', '100% sure'],
  ['_', 'a_b'],
  ['.*', 'a.*b'],
  ['<script>', '<script>alert(1)</script>'],
  ['"it\'s"', 'Say "it\'s"'],
  ['🎉', 'Party 🎉'],
])('finds %j in %j and nowhere else', (query, text) => {
  expect(searchNotes(['Plain table 🎂', text], query)).toEqual([text]);
});

it('finds nothing for a blank query', () => {
  expect(searchNotes(['a b'], ' ')).toEqual([]);
});

it('lists the newest note first', () => {
  expect(searchNotes(['old note', 'new note'], 'note')).toEqual(['new note', 'old note']);
});

it('dates an event that began last year on 1 January', () => {
  const event = buildEvent('2026-12-29', { dates: { start: '2026-12-29', end: '2027-01-03' } });
  expect(indexEvents([event], 2027)).toMatchObject([{ date: '2027-01-01' }]);
});

it('indexes each custom holiday once, whichever year it is in', () => {
  const yearly = { id: '1', name: 'Company day', date: '2025-07-16', repeatsYearly: true };
  const past = { id: '2', name: 'Jubilee', date: '2025-06-01', repeatsYearly: false };
  const entries = indexHolidays([{ name: yearly.name, date: '2027-07-16' }], [yearly, past], 2027);
  expect(entries.map(({ date }) => date)).toEqual(['2027-07-16', '2025-06-01']);
});

describe('toSections', () => {
  const dates = listDates({ start: '2027-01-01', end: '2027-01-08' });
  const index = {
    ...EMPTY_INDEX,
    notes: indexNotes(dates.map((date) => buildNote(date, 'Meeting'))),
    events: indexEvents(
      dates.map((date) => buildEvent(date)),
      2027,
    ),
  };
  const groups = findMatches(index, ['meeting']);

  it('collapses every group but the last', () => {
    expect(toSections(groups, []).map(({ data }) => data.length)).toEqual([5, 8]);
  });

  it('lists an expanded group in full', () => {
    expect(toSections(groups, ['notes']).map(({ data }) => data.length)).toEqual([8, 8]);
  });
});
