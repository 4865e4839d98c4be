import Papa from 'papaparse';

import { isBlankCell } from '../../domain/import/cellText';
import { findHeader } from '../../domain/import/headerRow';
import { ImportFileError } from '../../domain/import/ImportFileError';
import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from '../../domain/import/importLimits';
import { decodeText } from './decodeText';

// In order of preference: a comma is the most likely of these to be part of a value.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64 * 1024;
// Excel hides this first line, so it has no row number.
const DELIMITER_HINT_PATTERN = /^sep=.\n/i;
const BINARY_CONTENT_PATTERN = /^%PDF|^[^]{0,512}[\u0001-\u0008]/;

/** Papa Parse's own guess needs rows of equal width, which a title above the header breaks. */
function chooseDelimiter(kind, text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, SAMPLE_LENGTH), { delimiter, skipEmptyLines: 'greedy' });
    const rows = data.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => ({ cells }));
    const splitRowCount = rows.filter(({ cells }) => cells.length > 1).length;
    const { matchedFieldCount } = findHeader(kind, rows);
    // A whole line can match one field whatever the delimiter is.
    return { delimiter, splitRowCount, matchedFieldCount: matchedFieldCount > 1 ? matchedFieldCount : 0 };
  });
  candidates.sort(
    (left, right) =>
      right.matchedFieldCount - left.matchedFieldCount || right.splitRowCount - left.splitRowCount,
  );
  return candidates[0].delimiter;
}

/**
 * Reads delimited text as one sheet. The headers of `kind` help to choose the delimiter.
 *
 * @returns {import('../../domain/import/importTable').Sheet}
 * @throws {ImportFileError}
 */
export function readCsv(kind, bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(DELIMITER_HINT_PATTERN, '');
  if (BINARY_CONTENT_PATTERN.test(text)) {
    throw new ImportFileError('unsupported', 'file is neither delimited text nor an .xlsx workbook');
  }

  const rows = [];
  let rowNumber = 0;
  function appendRow({ data: cells, errors }) {
    rowNumber += 1;
    // An unbalanced quote makes the following rows part of one cell.
    if (errors.length > 0) {
      throw new ImportFileError('unbalancedQuote', `row ${rowNumber} has an unbalanced quote`, { rowNumber });
    }
    if (!cells.every(isBlankCell)) {
      rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
      throw new ImportFileError('tooManyRows', `row count exceeds ${MAX_ROW_COUNT}`);
    }
  }
  // Fast mode splits the whole text before the first row, so it could not stop at the row limit.
  Papa.parse(text, {
    delimiter: chooseDelimiter(kind, text),
    newline: '\n',
    fastMode: false,
    step: appendRow,
  });
  return { name: null, rows };
}
