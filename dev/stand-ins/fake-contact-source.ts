import type { ContactSource } from '@/services/contacts/contact-source';
import type { ContactBirthday } from '@/types/contacts';

import type { Scenario, StandInOptions } from '../scenarios';

const PERMISSION_KEY = 'hasAskedForContacts';
const EXTENDED_ACCESS_KEY = 'hasExtendedContactAccess';
const LARGE_CONTACT_COUNT = 2000;

const CONTACTS: readonly ContactBirthday[] = [
  { name: 'Mara', date: { month: 5, day: 12, birthYear: 1992 } },
  { name: 'Amélie Laurent', date: { month: 3, day: 3, birthYear: 1988 } },
  { name: 'Ben Okafor', date: { month: 12, day: 31, birthYear: null } },
  { name: 'Sofia Rossi', date: { month: 8, day: 17, birthYear: 1604 } },
  { name: 'Jonas', date: { month: 1, day: 27, birthYear: 2019 } },
  { name: 'Tomás Herrera', date: { month: 10, day: 6, birthYear: 1975 } },
  { name: 'Dr. Weber', date: { month: 2, day: 31, birthYear: 1960 } },
];

function createLargeContacts(): ContactBirthday[] {
  return Array.from({ length: LARGE_CONTACT_COUNT }, (_, index) => ({
    name: index === 0 ? `Alexandra ${'Featherstonehaugh '.repeat(6)}` : `Contact ${index}`,
    date: { month: 1 + (index % 12), day: 1 + (index % 28), birthYear: 1950 + (index % 70) },
  }));
}

function listContacts(scenario: Scenario): ContactBirthday[] {
  if (scenario === 'service-errors') throw new Error('The contacts provider is unavailable');
  return scenario === 'large-dataset' ? createLargeContacts() : [...CONTACTS];
}

/**
 * `permission-denied` refuses the prompt and `service-errors` fails the query. `read-only` has
 * limited access, with no birthday among the shared contacts until the access is extended.
 */
export function createFakeContactSource({ scenario, memory }: StandInOptions): ContactSource {
  const isLimited = scenario === 'read-only';
  return {
    async getPermission() {
      const hasAsked = memory.read<boolean>(PERMISSION_KEY) ?? false;
      const granted = hasAsked && scenario !== 'permission-denied';
      return { granted, canAskAgain: !hasAsked, isLimited: granted && isLimited };
    },
    requestPermission: async () => memory.write(PERMISSION_KEY, true),
    extendLimitedAccess: async () => memory.write(EXTENDED_ACCESS_KEY, true),
    listBirthdays: async () =>
      isLimited && !memory.read<boolean>(EXTENDED_ACCESS_KEY) ? [] : listContacts(scenario),
  };
}
