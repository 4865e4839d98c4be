import { normalizePhone } from '../../utils/phone';

// Google Contacts joins the numbers of one label with ":::".
const PHONE_SEPARATOR = /:::|[/;,|\n]| (?:o|y|or) /;

/**
 * Picks the first valid number in `texts`, each of which can hold several.
 *
 * @returns {{phone: string | null, otherPhones: string[]}} `otherPhones` keeps the rest as written.
 */
export function pickPhone(texts, countryCode) {
  const candidates = texts
    .flatMap((text) => text.split(PHONE_SEPARATOR))
    .map((text) => text.trim())
    .filter((text) => /\d/.test(text))
    .map((text) => ({ text, phone: normalizePhone(text, countryCode) }));
  const phone = candidates.find((candidate) => candidate.phone)?.phone ?? null;
  const others = candidates.filter((candidate) => phone === null || candidate.phone !== phone);
  return { phone, otherPhones: [...new Set(others.map(({ text }) => text))] };
}

/** A contact has one phone, so further numbers are kept in its notes. Returns null when there is no text. */
export function appendPhonesToNotes(notes, otherPhones) {
  return [notes, ...otherPhones].filter(Boolean).join('\n') || null;
}
