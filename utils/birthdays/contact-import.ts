import { MAX_BIRTHDAY_NAME_LENGTH } from '@/constants/birthdays';
import type { Birthday, BirthdayDetails } from '@/types/birthdays';
import type { ContactBirthday, ImportCandidate } from '@/types/contacts';
import type { IsoDate } from '@/types/dates';

import { createBirthdayDetailsSchema, isLeapDayInCommonYear } from './birthday-schema';

interface ImportCandidates {
  readonly candidates: readonly ImportCandidate[];
  /** The contacts without a name or a valid day and month. */
  readonly skippedCount: number;
}

/** Leaves out the year, which one of two entries for the same person often lacks. */
export function getPersonKey({
  name,
  month,
  day,
}: Pick<Birthday, 'name' | 'month' | 'day'>): string {
  return `${month}-${day}-${name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ')}`;
}

/** Does not end on the first half of a surrogate pair. */
function truncateName(name: string): string {
  return name
    .trim()
    .slice(0, MAX_BIRTHDAY_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '');
}

/** One candidate per person, ordered by name. */
export function listImportCandidates(
  contacts: readonly ContactBirthday[],
  birthdays: readonly Birthday[],
  today: IsoDate,
  locale: string,
): ImportCandidates {
  const schema = createBirthdayDetailsSchema(today);

  // Address books store an unknown year as 1604, 0 or 9999, so a rejected year is dropped.
  function parseContact({ name, date }: ContactBirthday): BirthdayDetails | undefined {
    const details = { ...date, name: truncateName(name ?? ''), reminder: 'none' };
    const parsed = schema.safeParse(details).data;
    if (parsed && !isLeapDayInCommonYear(parsed)) return parsed;
    return schema.safeParse({ ...details, birthYear: null }).data;
  }

  const validContacts = contacts.flatMap((contact) => parseContact(contact) ?? []);
  const existingKeys = new Set(birthdays.map(getPersonKey));
  const candidatesByKey = new Map<string, ImportCandidate>();
  for (const { name, month, day, birthYear } of validContacts) {
    const key = getPersonKey({ name, month, day });
    const duplicate = candidatesByKey.get(key);
    candidatesByKey.set(key, {
      key,
      name: duplicate?.name ?? name,
      month,
      day,
      birthYear: duplicate?.birthYear ?? birthYear,
      isAlreadyAdded: existingKeys.has(key),
    });
  }

  const collator = new Intl.Collator(locale);
  return {
    candidates: [...candidatesByKey.values()].sort((first, second) =>
      collator.compare(first.name, second.name),
    ),
    skippedCount: contacts.length - validContacts.length,
  };
}
