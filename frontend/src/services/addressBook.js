import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { sortMobileFirst } from '../utils/phone';

/** @returns {'granted' | 'limited' | 'requestable' | 'blocked'} Only the system settings can lift `blocked`. */
function toAccess({ granted, canAskAgain, accessPrivileges }) {
  if (granted) {
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}

function toEntry({ id, fullName, phones }) {
  const numbers = sortMobileFirst(phones ?? []).map(({ number }) => number);
  return { id, name: fullName ?? '', phones: numbers.filter(Boolean) };
}

export const addressBook = {
  getAccess: async () => toAccess(await getPermissionsAsync()),
  requestAccess: async () => toAccess(await requestPermissionsAsync()),

  /** Lets the user share more contacts while access is `limited`, which happens only on iOS. */
  extendLimitedAccess: () => Contact.presentAccessPicker(),

  /** Resolves to `{id, name, phones}` entries, with mobile numbers first. */
  async listEntries() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map(toEntry);
  },
};
