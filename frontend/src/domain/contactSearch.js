import { weakMapMemoize } from 'reselect';

import { compareValues, groupBy } from '../utils/collections';
import { createSearchMatcher, normalizeSearchText } from '../utils/searchText';
import { getNormalizedName, sortByName } from './ordering';
import { listRecords } from './records';

const PHONE_QUERY = /^[\d\s()+.-]+$/;
const NON_DIGITS = /\D/g;
const NON_LETTER_INITIAL = '#';

const getSearchEntry = weakMapMemoize((contact) => {
  const phoneDigits = (contact.phone ?? '').replace(NON_DIGITS, '');
  const details = normalizeSearchText(`${contact.phone ?? ''} ${contact.notes ?? ''}`);
  return { contact, phoneDigits, text: `${getNormalizedName(contact)} ${phoneDigits} ${details}` };
});

const listSearchEntries = weakMapMemoize((contacts) =>
  sortByName(contacts).map((contact) => getSearchEntry(contact)),
);

/**
 * Returns the contacts whose name, phone or notes match `query`, in alphabetical order. Case, accents and the
 * punctuation of phone numbers are ignored.
 *
 * @param {{query?: string, type?: 'client' | 'prospect' | 'partner' | null}} [options]
 */
export function searchContacts(records, { query = '', type = null } = {}) {
  const isTextMatch = createSearchMatcher(query);
  const queryDigits = PHONE_QUERY.test(query) ? query.replace(NON_DIGITS, '') : '';

  return listSearchEntries(listRecords(records, 'contact'))
    .filter(
      (entry) => isTextMatch(entry.text) || (queryDigits !== '' && entry.phoneDigits.includes(queryDigits)),
    )
    .map((entry) => entry.contact)
    .filter((contact) => type === null || contact.type === type);
}

const getInitial = weakMapMemoize((contact) => {
  const character = getNormalizedName(contact).charAt(0);
  const initial = character.toUpperCase();
  return initial === character ? NON_LETTER_INITIAL : initial;
});

/**
 * Groups `contacts` into the sections of the Contacts list. Names that start with no cased letter are under '#'.
 *
 * @returns {{initial: string, contacts: object[]}[]}
 */
export function groupContactsByInitial(contacts) {
  const contactsByInitial = groupBy(contacts, getInitial);
  const sections = Array.from(contactsByInitial, ([initial, group]) => ({ initial, contacts: group }));
  return sections.sort((left, right) => compareValues(left.initial, right.initial));
}
