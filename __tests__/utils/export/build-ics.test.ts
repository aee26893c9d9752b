import ICAL from 'ical.js';

import type { DayMark } from '@/types/markers';
import { buildIcs, listEventRanges } from '@/utils/export/build-ics';

import { buildMarkerType, buildMarks } from '../../support/builders';

const marker = buildMarkerType();

function exportAndParse(marks: DayMark[], { year = 2027, title = 'Vacation' } = {}) {
  const text = buildIcs({
    markerTypeId: marker.id,
    ranges: listEventRanges(marks, year),
    getTitle: () => title,
    createdAt: new Date('2027-01-10T09:00:00Z'),
  });
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component))
    .map(({ uid, summary, startDate, endDate }) => ({
      uid,
      summary,
      dates: `${startDate}/${endDate}`,
    }));
}

it.each([
  ['2027-08-02', '2027-08-13', '2027-08-02/2027-08-14'],
  ['2027-03-28', '2027-03-28', '2027-03-28/2027-03-29'],
  ['2027-12-27', '2028-01-07', '2027-12-27/2028-01-08'],
])('writes %s to %s as one all-day event with an exclusive end', (start, end, dates) => {
  expect(exportAndParse(buildMarks(marker, start, end))).toMatchObject([{ dates }]);
});

it('leaves out the ranges of other years', () => {
  const marks = ['2026-12-30', '2027-05-01', '2028-01-02'].flatMap((date) =>
    buildMarks(marker, date),
  );
  expect(exportAndParse(marks)).toMatchObject([{ dates: '2027-05-01/2027-05-02' }]);
});

it('writes a half day as an event of its own', () => {
  const [first, ...rest] = buildMarks(marker, '2027-05-03', '2027-05-05');
  expect(exportAndParse([{ ...first, isHalfDay: true }, ...rest])).toMatchObject([
    { dates: '2027-05-03/2027-05-04' },
    { dates: '2027-05-04/2027-05-06' },
  ]);
});

it('keeps the UID when the range is extended and the marker renamed', () => {
  const [original] = exportAndParse(buildMarks(marker, '2027-08-02', '2027-08-06'));
  const [changed] = exportAndParse(buildMarks(marker, '2027-08-02', '2027-08-13'), {
    title: 'Away',
  });
  expect(changed.uid).toBe(original.uid);
});

it('gives a range across New Year the same event in both years', () => {
  const marks = buildMarks(marker, '2027-12-27', '2028-01-07');
  expect(exportAndParse(marks, { year: 2028 })).toEqual(exportAndParse(marks, { year: 2027 }));
});

it('gives each range its own UID', () => {
  const events = exportAndParse([
    ...buildMarks(marker, '2027-05-01'),
    ...buildMarks(marker, '2027-05-03'),
  ]);
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(2);
});

it.each([
  '<script>alert("1")</script>',
  `it's 100% a_b; c, d \\n`,
  'first\nEND:VEVENT',
  '🎉'.repeat(80),
])('keeps the title %j as text', (title) => {
  const events = exportAndParse(buildMarks(marker, '2027-05-01'), { title });
  expect(events).toMatchObject([{ summary: title }]);
});

it('writes a lone carriage return as a line break', () => {
  const events = exportAndParse(buildMarks(marker, '2027-05-01'), { title: 'a\rb' });
  expect(events).toMatchObject([{ summary: 'a\nb' }]);
});
