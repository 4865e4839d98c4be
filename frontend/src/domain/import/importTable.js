import { findMax } from '../../utils/collections';
import { getCellText } from './cellText';
import { listMissingFields, suggestMapping } from './columnMapping';
import { findMonthInTitle } from './dateCells';
import { findHeader, guessMapping, isTitleRow } from './headerRow';
import { ImportFileError } from './ImportFileError';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './importLimits';

/**
 * @typedef {{rowNumber: number, cells: Array}} SheetRow `rowNumber` is the row that a spreadsheet shows.
 * @typedef {{name: string | null, rows: SheetRow[]}} Sheet Holds only non-empty rows. A CSV file has no name.
 *
 * @typedef {object} ImportTable
 * @property {string | null} sheetName
 * @property {string[]} headers Empty strings when the sheet has no header.
 * @property {SheetRow[]} rows The rows below the header.
 * @property {string | null} titleMonth The month named above the header, or in the sheet's name.
 * @property {number} matchedFieldCount 0 when no header was recognized.
 * @property {object} suggestedMapping
 */

const EXAMPLE_SEARCH_ROW_COUNT = 200;
const SHEET_NAME_PATTERNS_BY_KIND = {
  contacts: /contact|client|customer|prospect|directori/i,
  products: /product|invent|stock|price|precio|cat[aá]log/i,
  sales: /\b(sale|order|venta|pedido)/i,
  partners: /partner|downline|team|soci[oa]|equipo|\bred\b/i,
};

const findWidestRow = (rows) => findMax(rows, (left, right) => left.cells.length - right.cells.length);

function buildTableWithoutHeader(kind, sheet) {
  const widestRow = findWidestRow(sheet.rows);
  return {
    sheetName: sheet.name,
    headers: widestRow.cells.map(() => ''),
    rows: sheet.rows.slice(isTitleRow(kind, sheet.rows[0]) ? 1 : 0),
    titleMonth: null,
    matchedFieldCount: 0,
    suggestedMapping: guessMapping(kind, widestRow.cells),
  };
}

function buildTable(kind, sheet) {
  if (findWidestRow(sheet.rows).cells.length > MAX_COLUMN_COUNT) {
    throw new ImportFileError('tooManyColumns', `column count exceeds ${MAX_COLUMN_COUNT}`);
  }
  const { rowIndex, matchedFieldCount } = findHeader(kind, sheet.rows);
  if (matchedFieldCount === 0) {
    return buildTableWithoutHeader(kind, sheet);
  }
  const { cells: widestCells } = findWidestRow(sheet.rows.slice(0, rowIndex + 1));
  const headers = widestCells.map((_, index) => getCellText(sheet.rows[rowIndex].cells[index]));
  const titles = sheet.rows.slice(0, rowIndex).map((row) => row.cells.map(getCellText).join(' '));
  // A report of several pages repeats its header on each.
  const isRepeatedHeader = (row) =>
    headers.every((header, index) => header === getCellText(row.cells[index]));
  const rows = sheet.rows.slice(rowIndex + 1).filter((row) => !isRepeatedHeader(row));
  return {
    sheetName: sheet.name,
    headers,
    rows,
    titleMonth: [...titles, sheet.name ?? ''].map(findMonthInTitle).find(Boolean) ?? null,
    matchedFieldCount,
    suggestedMapping: suggestMapping(kind, headers, rows),
  };
}

/** A sales sheet can have more contact or product columns than the sheet that lists those. */
function isNamedForKind(kind, { sheetName, suggestedMapping }) {
  return (
    SHEET_NAME_PATTERNS_BY_KIND[kind].test(sheetName) &&
    listMissingFields(kind, suggestedMapping).length === 0
  );
}

/**
 * Returns a table for each sheet that has data, with the best match for `kind` first.
 *
 * @param {Sheet[]} sheets
 * @returns {ImportTable[]}
 * @throws {ImportFileError}
 */
export function buildTables(kind, sheets) {
  const tables = sheets
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => buildTable(kind, sheet))
    .filter((table) => table.rows.length > 0);
  if (tables.length === 0) {
    throw new ImportFileError('empty', 'file has no data rows');
  }
  if (tables.some((table) => table.rows.length > MAX_ROW_COUNT)) {
    throw new ImportFileError('tooManyRows', `row count exceeds ${MAX_ROW_COUNT}`);
  }
  return tables.sort(
    (left, right) =>
      Number(isNamedForKind(kind, right)) - Number(isNamedForKind(kind, left)) ||
      right.matchedFieldCount - left.matchedFieldCount,
  );
}

/** Returns `table` with its first row as the header, for a header that was not recognized. */
export function promoteFirstRow(table) {
  const [firstRow, ...rows] = table.rows;
  return { ...table, headers: table.headers.map((_, index) => getCellText(firstRow.cells[index])), rows };
}

/** Returns the text of these columns in the first row that has any, or an empty string. */
export function findExampleText(table, columnIndexes) {
  const listTexts = (row) => columnIndexes.map((index) => getCellText(row.cells[index])).filter(Boolean);
  const exampleRow = table.rows.slice(0, EXAMPLE_SEARCH_ROW_COUNT).find((row) => listTexts(row).length > 0);
  return exampleRow ? listTexts(exampleRow).join(' ').replace(/\s+/g, ' ') : '';
}
