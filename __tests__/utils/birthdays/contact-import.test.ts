import type { BirthDate, Birthday } from '@/types/birthdays';
import type { ContactBirthday } from '@/types/contacts';
import { listImportCandidates } from '@/utils/birthdays/contact-import';

import { buildBirthday } from '../../support/builders';

function buildContact(name: string | null, date: Partial<BirthDate> = {}): ContactBirthday {
  return { name, date: { month: 5, day: 12, birthYear: 1992, ...date } };
}

function listCandidates(contacts: ContactBirthday[], birthdays: Birthday[] = []) {
  return listImportCandidates(contacts, birthdays, '2027-01-10', 'en-GB');
}

describe('listImportCandidates', () => {
  it('orders the names as the locale does', () => {
    const { candidates } = listCandidates(
      ['Zoe', 'Émile', 'ana'].map((name) => buildContact(name)),
    );

    expect(candidates.map(({ name }) => name)).toEqual(['ana', 'Émile', 'Zoe']);
  });

  it('marks a stored person whatever the case, spacing, composition or year', () => {
    const stored = buildBirthday({ name: 'Zoe\u0308  lang', birthYear: null });

    const { candidates } = listCandidates([buildContact('Zoë Lang')], [stored]);

    expect(candidates).toMatchObject([{ isAlreadyAdded: true }]);
  });

  it('does not mark a person of the same name with another birthday', () => {
    const { candidates } = listCandidates([buildContact('Mara', { day: 13 })], [buildBirthday()]);

    expect(candidates).toMatchObject([{ isAlreadyAdded: false }]);
  });

  it('merges duplicate contacts and keeps the known year', () => {
    const contacts = [buildContact('Mara', { birthYear: null }), buildContact('mara')];

    expect(listCandidates(contacts).candidates).toMatchObject([{ name: 'Mara', birthYear: 1992 }]);
  });

  it.each([
    { birthYear: 0 },
    { birthYear: 1604 },
    { birthYear: 2027 },
    { birthYear: 9.2e18 },
    { month: 2, day: 29, birthYear: 1900 },
  ])('drops the year of %j', (date) => {
    expect(listCandidates([buildContact('Mara', date)]).candidates).toMatchObject([
      { birthYear: null },
    ]);
  });

  it.each([
    buildContact(null),
    buildContact(' '),
    buildContact('Mara', { month: 0 }),
    buildContact('Mara', { month: 2, day: 31 }),
    { name: 'Mara', date: null },
  ])('skips and counts %j', (contact) => {
    expect(listCandidates([contact])).toEqual({ candidates: [], skippedCount: 1 });
  });

  it('truncates a long name between characters', () => {
    const { candidates } = listCandidates([buildContact(`${'x'.repeat(79)}🎂 and more`)]);

    expect(candidates).toMatchObject([{ name: 'x'.repeat(79) }]);
  });
});
