import { parsePhoneNumberFromString } from 'libphonenumber-js';

// Address books and chat apps wrap copied numbers in invisible direction marks.
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const PARENTHESIZED_CALLING_CODE_PATTERN = /^\((\+\d{1,3})\)/;

// Mexico retired these prefixes in 2019. They are still common in address books, and libphonenumber-js rejects them.
const RETIRED_MEXICAN_PREFIX_PATTERN = /^\+52(?:1|521|01|044|045)(\d{10})$/;

/**
 * Returns `text` in E.164, or null when it is not one complete phone number.
 * `countryCode` (ISO 3166-1 alpha-2, optional) applies to a number without a calling code.
 */
export function normalizePhone(text, countryCode) {
  const plainText = text
    .replace(DIRECTION_MARK_PATTERN, '')
    .trim()
    .replace(PARENTHESIZED_CALLING_CODE_PATTERN, '$1');
  const phoneNumber = parsePhoneNumberFromString(plainText, { defaultCountry: countryCode, extract: false });
  if (!phoneNumber) {
    return null;
  }
  if (RETIRED_MEXICAN_PREFIX_PATTERN.test(phoneNumber.number)) {
    return phoneNumber.number.replace(RETIRED_MEXICAN_PREFIX_PATTERN, '+52$1');
  }
  // isPossible checks only the length, so ranges assigned after this release still work.
  return phoneNumber.isPossible() ? phoneNumber.number : null;
}

/** Returns a stored `phone` for display, as in +52 55 5550 0142. Text that is not an international number is unchanged. */
export function formatPhone(phone) {
  const normalizedPhone = normalizePhone(phone);
  return normalizedPhone ? parsePhoneNumberFromString(normalizedPhone).formatInternational() : phone;
}
