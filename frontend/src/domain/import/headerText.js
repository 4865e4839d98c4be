import { normalizeSearchText } from '../../utils/searchText';
import { HEADER_PATTERNS } from './headerPatterns';

const CAMEL_CASE_BOUNDARY = /([a-z])([A-Z])/g;
const BRACKETED_TEXT = /\(.*?\)|\[.*?\]/g;
const FILLER_WORDS = /\b(de|del|la|el|al|en|of|the|usd|eur|mxn|cop|clp|ars|pen)\b/g;
const MAX_HEADER_LENGTH = 100;
const ALL_PATTERNS = Object.values(HEADER_PATTERNS).flat();

function normalizeWords(text) {
  return normalizeSearchText(text.replace(CAMEL_CASE_BOUNDARY, '$1 $2'))
    .replace(/#$/, ' number')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(FILLER_WORDS, '')
    .replace(/ +/g, ' ')
    .trim();
}

/**
 * 'unitPrice' becomes 'unit price'. Bracketed words stay only where they form a known header:
 * 'Precio (distribuidor)' becomes 'precio distribuidor', and 'Precio (con IVA)' becomes 'precio'.
 */
export function normalizeHeader(header) {
  const text = header.slice(0, MAX_HEADER_LENGTH);
  const allWords = normalizeWords(text);
  const unbracketedText = text.replace(BRACKETED_TEXT, '');
  if (unbracketedText === text || ALL_PATTERNS.some((pattern) => pattern.test(allWords))) {
    return allWords;
  }
  return normalizeWords(unbracketedText);
}
