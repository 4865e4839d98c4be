import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

const MOBILE_LABEL_PATTERN = /mobile|m[oó]vil|cel|iphone/i;

/** @returns {'granted' | 'limited' | 'requestable' | 'blocked'} Only the system settings can lift `blocked`. */
function toAccess({ granted, canAskAgain, accessPrivileges }) {
  if (granted) {
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}

function toEntry({ id, fullName, phones }) {
  const getRank = ({ label }) => (MOBILE_LABEL_PATTERN.test(label) ? 0 : 1);
  const sortedPhones = (phones ?? [])
    .filter(({ number }) => number)
    .sort((left, right) => getRank(left) - getRank(right));
  return { id, name: fullName ?? '', phones: sortedPhones.map(({ number }) => number) };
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
