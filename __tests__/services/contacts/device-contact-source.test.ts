import { Contact, getPermissionsAsync } from 'expo-contacts';

import { createDeviceContactSource } from '@/services/contacts/device-contact-source';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', BIRTHDAY: 'birthday', DATES: 'dates' },
  Contact: { getAll: jest.fn(), getAllDetails: jest.fn() },
  getPermissionsAsync: jest.fn(),
}));

const getAllDetails = Contact.getAllDetails as jest.Mock;
const ANDROID_DATES = [
  { id: '1', label: 'anniversary', date: { year: 2015, month: 6, day: 1 } },
  { id: '2', label: 'birthday', date: { year: null, month: 12, day: 31 } },
];
const BEN = { name: 'Ben', date: { month: 12, day: 31, birthYear: null } };

describe('createDeviceContactSource', () => {
  it('reads the birthday field on iOS', async () => {
    getAllDetails.mockResolvedValue([
      { fullName: 'Mara', birthday: { year: 1992, month: 1, day: 12 } },
      { fullName: 'Ben', birthday: { month: 12, day: 31 } },
      { fullName: 'Plumber', birthday: null },
    ]);

    expect(await createDeviceContactSource('ios').listBirthdays()).toEqual([
      { name: 'Mara', date: { month: 1, day: 12, birthYear: 1992 } },
      BEN,
    ]);
    expect(getAllDetails).toHaveBeenLastCalledWith(['fullName', 'birthday']);
  });

  it('reads the date labeled birthday on Android', async () => {
    getAllDetails.mockResolvedValue([
      { fullName: 'Ben', dates: ANDROID_DATES },
      { fullName: 'Plumber', dates: [] },
    ]);

    expect(await createDeviceContactSource('android').listBirthdays()).toEqual([BEN]);
    expect(getAllDetails).toHaveBeenLastCalledWith(['fullName', 'dates']);
  });

  it('keeps the other Android contacts when one has a non-standard date', async () => {
    const error = new Error("Invalid date format. Expected '--MM-DD' or 'YYYY-MM-DD'");
    getAllDetails.mockRejectedValue(error);
    (Contact.getAll as jest.Mock).mockResolvedValue([
      { getDates: () => Promise.reject(error) },
      { getDates: async () => ANDROID_DATES, getFullName: async () => 'Ben' },
    ]);

    expect(await createDeviceContactSource('android').listBirthdays()).toEqual([
      { name: null, date: null },
      BEN,
    ]);
  });

  it('reports limited access', async () => {
    const permission = { granted: true, canAskAgain: true };
    (getPermissionsAsync as jest.Mock).mockResolvedValue({
      ...permission,
      accessPrivileges: 'limited',
    });

    expect(await createDeviceContactSource('ios').getPermission()).toEqual({
      ...permission,
      isLimited: true,
    });
  });
});
