import { MAX_NAME_LENGTH } from '../../constants/limits';
import { normalizeSearchText } from '../../utils/searchText';
import { sortByName } from '../ordering';
import { getCellText } from './cellText';
import { appendPhonesToNotes, pickPhone } from './phoneCells';

/**
 * Turns address book entries into rows for planImport, in name order. The user cannot correct an entry here,
 * so none is invalid: a long name is shortened, and an incomplete number goes to the notes.
 *
 * @param {{id: string, name: string, phones: string[]}[]} entries
 * @returns {(import('./rowReader').ImportRow & {entryId: string, searchText: string})[]}
 */
export function buildAddressBookRows(entries, countryCode) {
  const namedEntries = entries.filter(({ name }) => getCellText(name));
  return sortByName(namedEntries).map((entry, index) => {
    const { phone, otherPhones } = pickPhone(entry.phones, countryCode);
    const name = Array.from(getCellText(entry.name)).slice(0, MAX_NAME_LENGTH).join('').trim();
    const values = { name, phone, notes: appendPhonesToNotes(null, otherPhones) };
    const searchText = normalizeSearchText([name, phone, ...entry.phones].join(' '));
    return { entryId: entry.id, searchText, rowNumber: index + 1, values, error: null };
  });
}
