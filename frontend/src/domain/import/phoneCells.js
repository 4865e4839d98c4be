import { normalizePhone, sortMobileFirst } from '../../utils/phone';

// Google Contacts joins the numbers of one label with ":::".
const PHONE_SEPARATOR = /:::|[/;,|\n]| (?:o|y|or) /;
const SURROUNDING_WORDS = /^[^\d+(]+|\D+$/g;
const LETTER = /[a-z]/i;

/**
 * Returns a function from a row's cells to its phone cells, mobile first. Google Contacts says which number is
 * the mobile in another column: "Phone 1 - Label", or "Phone 1 - Type", describes "Phone 1 - Value".
 */
export function createPhoneCellSelector(headers, columnIndexes) {
  const describedHeaders = headers.map((header) =>
    header
      .toLowerCase()
      .match(/^(.*)(label|type)$/)?.[1]
      .concat('value'),
  );
  const columns = columnIndexes.map((index) => ({
    index,
    labelIndex: describedHeaders.indexOf(headers[index].toLowerCase()),
  }));
  return (cells) => {
    const phones = columns.map(({ index, labelIndex }) => ({ cell: cells[index], label: cells[labelIndex] }));
    return sortMobileFirst(phones).map(({ cell }) => cell);
  };
}

/**
 * Picks the first valid number in `texts`, each of which can hold several.
 *
 * @returns {{phone: string | null, otherPhones: string[]}} `otherPhones` keeps the rest as written, and
 *   also the picked number when it has a remark or an extension.
 */
export function pickPhone(texts, countryCode) {
  const candidates = texts
    .flatMap((text) => text.split(PHONE_SEPARATOR))
    .map((text) => text.trim())
    .filter((text) => /\d/.test(text))
    .map((text) => ({ text, phone: normalizePhone(text.replace(SURROUNDING_WORDS, ''), countryCode) }));
  const phone = candidates.find((candidate) => candidate.phone)?.phone ?? null;
  const others = candidates.filter(
    (candidate) => phone === null || candidate.phone !== phone || LETTER.test(candidate.text),
  );
  return { phone, otherPhones: [...new Set(others.map(({ text }) => text))] };
}

/** A contact has one phone, so further numbers are kept in its notes. Returns null when there is no text. */
export function appendPhonesToNotes(notes, otherPhones) {
  return [notes, ...otherPhones].filter(Boolean).join('\n') || null;
}
