import { Contact, getPermissionsAsync } from 'expo-contacts';

import { addressBook } from './addressBook';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
}));

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission %j as %s', async (permission, expected) => {
  getPermissionsAsync.mockResolvedValue(permission);

  expect(await addressBook.getAccess()).toBe(expected);
});

test('lists a mobile number first', async () => {
  const phones = [
    { label: 'home', number: '555 0100' },
    { label: 'mobile', number: '555 0199' },
  ];
  Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: 'Ana', phones }]);

  expect(await addressBook.listEntries()).toEqual([
    { id: '1', name: 'Ana', phones: ['555 0199', '555 0100'] },
  ]);
});

test('reads an entry without a name or numbers', async () => {
  Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: null, phones: null }]);

  expect(await addressBook.listEntries()).toEqual([{ id: '1', name: '', phones: [] }]);
});
