import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactDate,
  type ExistingDate,
} from 'expo-contacts';
import { Platform } from 'react-native';

import type { ContactBirthday } from '@/types/contacts';

import type { ContactSource } from './contact-source';

function toContactBirthday(name: string | null, date: ContactDate): ContactBirthday {
  return { name, date: { month: date.month, day: date.day, birthYear: date.year ?? null } };
}

function findBirthdayDate(dates: readonly ExistingDate[] | null): ContactDate | undefined {
  return dates?.find(({ label, date }) => label === 'birthday' && date)?.date;
}

async function listIosBirthdays(): Promise<ContactBirthday[]> {
  const contacts = await Contact.getAllDetails([
    ContactField.FULL_NAME,
    ContactField.BIRTHDAY,
  ] as const);
  return contacts.flatMap(({ fullName, birthday }) =>
    birthday ? toContactBirthday(fullName, birthday) : [],
  );
}

/** Android rejects the `BIRTHDAY` field, and lists a birthday among the dates instead. */
async function listAndroidBirthdays(): Promise<ContactBirthday[]> {
  try {
    const contacts = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.DATES,
    ] as const);
    return contacts.flatMap(({ fullName, dates }) => {
      const date = findBirthdayDate(dates);
      return date ? toContactBirthday(fullName, date) : [];
    });
  } catch {
    // One date in a non-standard format rejects the query for the whole address book.
    return listAndroidBirthdaysPerContact();
  }
}

async function listAndroidBirthdaysPerContact(): Promise<ContactBirthday[]> {
  const birthdays: ContactBirthday[] = [];
  for (const contact of await Contact.getAll()) {
    try {
      const date = findBirthdayDate(await contact.getDates());
      if (date) birthdays.push(toContactBirthday(await contact.getFullName(), date));
    } catch {
      birthdays.push({ name: null, date: null });
    }
  }
  return birthdays;
}

export function createDeviceContactSource(platform = Platform.OS): ContactSource {
  return {
    async getPermission() {
      const { granted, canAskAgain, accessPrivileges } = await getPermissionsAsync();
      return { granted, canAskAgain, isLimited: accessPrivileges === 'limited' };
    },
    async requestPermission() {
      await requestPermissionsAsync();
    },
    async extendLimitedAccess() {
      await Contact.presentAccessPicker();
    },
    listBirthdays: platform === 'android' ? listAndroidBirthdays : listIosBirthdays,
  };
}
