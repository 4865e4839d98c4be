const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WHITESPACE = /\s+/g;

/** Lowercases `text`, removes its accents and collapses its whitespace: ' Inés  Peña' becomes 'ines pena'. */
export function normalizeSearchText(text) {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '').replace(WHITESPACE, ' ').trim();
}

/**
 * Returns a predicate that accepts a normalized text containing every word of `query`, in any order.
 * A blank `query` accepts every text.
 *
 * @returns {(normalizedText: string) => boolean}
 */
export function createSearchMatcher(query) {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
