import { readFileSync } from 'node:fs';

import { RECORD_KINDS } from '@/constants/backup';
import { parseBackup, serializeBackup } from '@/utils/backup/backup-file';

import { buildBackupText, FIXTURE_BACKUP } from '../../support/backup-fixture';

const VALID_RESULT = { status: 'valid', backup: FIXTURE_BACKUP };
const fixtureText = readFileSync(require.resolve('../../fixtures/backup-v1.json'), 'utf8');
const [mark] = FIXTURE_BACKUP.dayMarks;
const [note] = FIXTURE_BACKUP.dayNotes;
const [birthday] = FIXTURE_BACKUP.birthdays;

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('parseBackup', () => {
  it('reads every field of the committed version 1 file', () => {
    expect(parseBackup(fixtureText)).toEqual(VALID_RESULT);
  });

  it.each([
    ['a byte order mark', `\uFEFF${fixtureText}`],
    ['CRLF line ends', fixtureText.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(fixtureText), null, '\t')],
    ['another key order', JSON.stringify(JSON.parse(fixtureText), reverseKeys)],
  ])('reads the same from a file saved with %s', (_variant, text) => {
    expect(parseBackup(text)).toEqual(VALID_RESULT);
  });

  it('drops fields that belong to one device', () => {
    const text = buildBackupText({
      preferences: { ...FIXTURE_BACKUP.preferences, defaultCalendarId: 'work' },
      birthdays: FIXTURE_BACKUP.birthdays.map((record) => ({ ...record, notificationId: 'old' })),
    });
    expect(parseBackup(text)).toEqual(VALID_RESULT);
  });

  it.each([
    ['empty', ' \n'],
    ['notBackup', 'BEGIN:VCALENDAR'],
    ['notBackup', '{"name":"another app","version":1}'],
    ['notBackup', 'null'],
    ['damaged', fixtureText.slice(0, 900)],
    ['newer', buildBackupText({ version: 2, dayMarks: 'another shape' })],
  ])('refuses a whole file as %s', (cause, text) => {
    expect(parseBackup(text)).toEqual({ status: 'refused', problem: { cause } });
  });

  it.each([
    ['dayMarks[0].date', '2027-02-30', { dayMarks: [{ ...mark, date: '2027-02-30' }] }],
    ['dayNotes[0].date', '2101-01-01', { dayNotes: [{ ...note, date: '2101-01-01' }] }],
    ['dayNotes[0].text', note.date, { dayNotes: [{ ...note, text: 'a'.repeat(2001) }] }],
    ['birthdays[0].day', 'Lea', { birthdays: [{ ...birthday, day: 30 }] }],
    ['birthdays[0]', null, { birthdays: [null] }],
    ['dayNotes', null, { dayNotes: undefined }],
    ['preferences.theme', null, { preferences: { ...FIXTURE_BACKUP.preferences, theme: 'red' } }],
  ])('names the record with an invalid %s', (path, recordName, overrides) => {
    expect(parseBackup(buildBackupText(overrides))).toEqual({
      status: 'refused',
      problem: { cause: 'invalidValue', path, recordName },
    });
  });

  it.each(RECORD_KINDS)('refuses a repeated record in %s', (kind) => {
    const records = FIXTURE_BACKUP[kind];
    expect(parseBackup(buildBackupText({ [kind]: [...records, records[0]] }))).toMatchObject({
      problem: { cause: 'duplicate', path: `${kind}[${records.length}]` },
    });
  });

  it('refuses two marks of one marker on one day', () => {
    const text = buildBackupText({ dayMarks: [mark, { ...mark, id: 'another' }] });
    expect(parseBackup(text)).toMatchObject({
      problem: { cause: 'duplicate', path: 'dayMarks[1]', recordName: mark.date },
    });
  });

  it.each(['dayMarks', 'carryOvers'] as const)('refuses %s of an absent marker', (kind) => {
    const record = { ...FIXTURE_BACKUP[kind][0], markerTypeId: 'absent' };
    expect(parseBackup(buildBackupText({ [kind]: [record] }))).toMatchObject({
      problem: { cause: 'missingMarker', path: `${kind}[0]` },
    });
  });
});

describe('serializeBackup', () => {
  const compactText = JSON.stringify(JSON.parse(fixtureText));

  it('writes a file of exactly the size limit', () => {
    const result = serializeBackup(FIXTURE_BACKUP, Buffer.byteLength(compactText));
    expect(result).toEqual({ status: 'valid', text: compactText });
  });

  it('refuses a file one byte over the limit, counting bytes and not characters', () => {
    const result = serializeBackup(FIXTURE_BACKUP, Buffer.byteLength(compactText) - 1);
    expect(result).toEqual({ status: 'refused', problem: { cause: 'tooLarge' } });
  });

  it('refuses a record that a restore would refuse', () => {
    const result = serializeBackup({ ...FIXTURE_BACKUP, birthdays: [{ ...birthday, name: '' }] });
    expect(result).toMatchObject({ problem: { path: 'birthdays[0].name' } });
  });
});
