import { parsePhoneNumberFromString } from 'libphonenumber-js';

// Address books and chat apps wrap copied numbers in invisible direction marks.
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const PARENTHESIZED_CALLING_CODE_PATTERN = /^\((\+\d{1,3})\)/;

// Mexico retired these prefixes in 2019. They are still common in address books, and libphonenumber-js rejects them.
const RETIRED_MEXICAN_PREFIX_PATTERN = /^\+52(?:1|521|01|044|045)(\d{10})$/;

const MOBILE_LABEL_PATTERN = /mobile|m[oó]vil|cel|iphone|whatsapp/i;
const FAX_LABEL_PATTERN = /fax/i;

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

function getLabelRank({ label }) {
  if (MOBILE_LABEL_PATTERN.test(label ?? '')) {
    return 0;
  }
  return FAX_LABEL_PATTERN.test(label ?? '') ? 2 : 1;
}

/** Returns a copy of `phones` ordered by their optional `label`: mobiles first and faxes last. */
export function sortMobileFirst(phones) {
  return [...phones].sort((left, right) => getLabelRank(left) - getLabelRank(right));
}
