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
  const [firstWord, ...otherWords] = normalizeSearchText(query).split(' ');
  // Most texts lack the first word, and testing it alone allocates nothing.
  return (normalizedText) =>
    normalizedText.includes(firstWord) && otherWords.every((word) => normalizedText.includes(word));
}
