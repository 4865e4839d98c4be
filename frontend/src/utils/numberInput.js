import { weakMapMemoize } from 'reselect';

const SIGN_PATTERN = /^[-−+]\s*/;
const SPACE_OR_APOSTROPHE_PATTERN = /[\s'’´]/g;

// A grouped integer has no leading zero and ends in three digits: 1,250,000 or, in India, 12,50,000.
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/** Returns '.' or ','. Formats a sample, because Hermes on iOS has no NumberFormat.formatToParts. */
export const getDecimalSeparator = weakMapMemoize((localeTag) =>
  new Intl.NumberFormat(localeTag).format(1.5).includes(',') ? ',' : '.',
);

function getOtherSeparator(separator) {
  return separator === '.' ? ',' : '.';
}

/**
 * Reads `text` with exactly this `decimalSeparator`. Returns a decimal string without grouping or
 * redundant zeros, or null when `text` is not a number in that convention.
 */
export function parseNumberStrictly(text, decimalSeparator) {
  const trimmedText = text.trim();
  const unsignedText = trimmedText
    .replace(SIGN_PATTERN, '')
    .replace(SPACE_OR_APOSTROPHE_PATTERN, getOtherSeparator(decimalSeparator));
  const match = NUMBER_PATTERNS[decimalSeparator].exec(unsignedText);
  if (!match || !/\d/.test(unsignedText)) {
    return null;
  }

  const [, integerText, fractionText = ''] = match;
  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = fractionText.replace(/0+$/, '');
  const magnitude = fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
  const isNegative = /^[-−]/.test(trimmedText) && magnitude !== '0';
  return isNegative ? `-${magnitude}` : magnitude;
}

/**
 * Returns the typed `text` as a decimal string such as "18.75" or "-3", or null when it is not a number.
 * `localeTag` decides only the values that are valid with both decimal separators, such as 32.990.
 */
export function parseNumberInput(text, localeTag) {
  const decimalSeparator = getDecimalSeparator(localeTag);
  return (
    parseNumberStrictly(text, decimalSeparator) ??
    parseNumberStrictly(text, getOtherSeparator(decimalSeparator))
  );
}

/** Returns `decimal` as editable text, without grouping, that parseNumberInput reads back unchanged. */
export function formatNumberInput(decimal, localeTag) {
  return String(decimal).replace('.', getDecimalSeparator(localeTag));
}
