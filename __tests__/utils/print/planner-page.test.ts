import type { DayNote } from '@/types/notes';
import type { LegendEntry } from '@/types/print';
import { createDateFormatter } from '@/utils/dates/date-formatter';
import { PAPER_SIZES, selectPaper } from '@/utils/print/paper';
import { renderPlannerHtml } from '@/utils/print/planner-html';
import { buildPlannerPage } from '@/utils/print/planner-page';
import { simplifyForPreview } from '@/utils/print/preview-drawing';
import { buildYearCells, type YearContent } from '@/utils/year/year-cells';

import { buildBirthday, buildMarkerType, buildMarks, buildNote } from '../../support/builders';

interface PageOptions extends YearContent {
  legend?: LegendEntry[];
  notes?: DayNote[];
  locale?: string;
}

function buildPage({ legend = [], notes = [], locale = 'en-GB', ...content }: PageOptions = {}) {
  return buildPlannerPage({
    year: 2027,
    cells: buildYearCells(2027, content),
    legend,
    notes,
    paperSize: PAPER_SIZES.a4,
    dateFormatter: createDateFormatter(locale, true),
  });
}

function listTexts(options?: PageOptions) {
  return buildPage(options).texts.map(({ text }) => text);
}

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('selects for region %s the paper %s', (regionCode, expected) => {
  expect(selectPaper(regionCode)).toBe(expected);
});

it('labels every day with its number and weekday initial', () => {
  const dayTexts = listTexts().slice(listTexts().indexOf('December') + 1);
  expect(dayTexts).toHaveLength(365 * 2);
  expect(dayTexts.slice(0, 4)).toEqual(['1', 'F', '2', 'S']);
});

it('capitalizes month names in a language that does not', () => {
  expect(listTexts({ locale: 'fr-FR' })).toContain('Février');
});

it('names a holiday, a birthday and a note that share a day', () => {
  const date = '2027-05-12';
  const texts = listTexts({
    holidays: [{ date, name: 'Jubilee' }],
    birthdays: [{ date, birthday: buildBirthday(), age: 35 }],
    notes: [buildNote(date, 'Cake')],
  });
  expect(texts).toEqual(expect.arrayContaining(['Jubilee', 'Mara (35)', 'Cake']));
});

it('draws marks in the color of their marker', () => {
  const marker = buildMarkerType();
  const { layers } = buildPage({ markerTypes: [marker], marks: buildMarks(marker, '2027-08-02') });
  expect(layers.map(({ color }) => color)).toContain(marker.color);
});

it('accounts for the markers that a full legend cannot list', () => {
  const legend = Array.from({ length: 100 }, () => ({
    marker: buildMarkerType(),
    countText: '1 day',
  }));
  const texts = listTexts({ legend });
  const listedCount = texts.filter((text) => text === 'Vacation').length;
  expect(texts).toContain(`+${100 - listedCount}`);
});

it('escapes markup in every text of the user', () => {
  const date = '2027-05-12';
  const page = buildPage({
    holidays: [{ date, name: '<b>' }],
    birthdays: [{ date, birthday: buildBirthday({ name: '<b>' }), age: null }],
    notes: [buildNote(date, '<b>')],
    legend: [{ marker: buildMarkerType({ name: '<b>' }), countText: '1 day' }],
  });

  const html = renderPlannerHtml(page, {
    title: '',
    language: 'en',
    paperSize: PAPER_SIZES.a4,
    fonts: null,
  });

  expect(html.match(/&#60;b&#62;/g)).toHaveLength(4);
});

it('keeps only the year and the months as text in the preview', () => {
  expect(simplifyForPreview(buildPage()).texts).toHaveLength(13);
});
