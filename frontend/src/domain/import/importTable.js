import { findMax } from '../../utils/collections';
import { getCellText, isBlankCell } from './cellText';
import { listMappedFields, matchColumns } from './columnMapping';
import { findMonthInTitle } from './dateCells';
import { ImportFileError } from './ImportFileError';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './importLimits';
import { parseNumberCell } from './numberCells';

/**
 * @typedef {{rowNumber: number, cells: Array}} SheetRow `rowNumber` is the row that a spreadsheet shows.
 * @typedef {{name: string | null, rows: SheetRow[]}} Sheet Holds only non-empty rows. A CSV file has no name.
 *
 * @typedef {object} ImportTable
 * @property {string | null} sheetName
 * @property {string[]} headers Empty strings when the sheet has no header.
 * @property {SheetRow[]} rows The rows below the header.
 * @property {string | null} titleMonth The month named above the header.
 * @property {number} matchedFieldCount 0 when no header was recognized.
 * @property {object} suggestedMapping
 */

const EXAMPLE_SEARCH_ROW_COUNT = 200;
const PHONE_LIKE_PATTERN = /^[+(]*\d[\d\s().-]{6,}$/;

const isNumberCell = (cell) => parseNumberCell(cell, '.') !== null || parseNumberCell(cell, ',') !== null;
const isPhoneCell = (cell) => PHONE_LIKE_PATTERN.test(getCellText(cell));
const isWordCell = (cell) => !isBlankCell(cell) && !isNumberCell(cell) && !isPhoneCell(cell);
const findWidestRow = (rows) => findMax(rows, (left, right) => left.cells.length - right.cells.length);

const listFilledCells = (row) => row.cells.filter((cell) => !isBlankCell(cell));

function countMatchedFields(kind, row) {
  return listMappedFields(kind, matchColumns(kind, row.cells.map(getCellText))).length;
}

/** One match is weak evidence: "Clients" is also a title, and "Client" a value in a type column. */
function isTitleOrData(kind, row, nextRow = { cells: [] }) {
  const filledCells = listFilledCells(row);
  const isAboveTable = listFilledCells(nextRow).length > 1 || countMatchedFields(kind, nextRow) > 0;
  return (filledCells.length === 1 && isAboveTable) || !filledCells.every(isWordCell);
}

/** Returns the first of the top rows that names the most fields of `kind`. `rowIndex` is -1 when none names any. */
export function findHeader(kind, rows) {
  let header = { rowIndex: -1, matchedFieldCount: 0 };
  for (const [rowIndex, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const matchedFieldCount = countMatchedFields(kind, row);
    const isFalseMatch = matchedFieldCount === 1 && isTitleOrData(kind, row, rows[rowIndex + 1]);
    if (matchedFieldCount > header.matchedFieldCount && !isFalseMatch) {
      header = { rowIndex, matchedFieldCount };
    }
  }
  return header;
}

/** Without a header, only a name and the phone or price after it can be told from the values. */
function guessMapping(kind, cells) {
  const nameIndex = cells.findIndex(isWordCell);
  const guessedIndexes = {
    name: nameIndex,
    phone: cells.findIndex((cell, index) => index > nameIndex && isPhoneCell(cell)),
    price: cells.findIndex((cell, index) => index > nameIndex && isNumberCell(cell)),
  };
  const mapping = matchColumns(kind, []);
  for (const [fieldName, columnIndex] of Object.entries(guessedIndexes)) {
    if (fieldName in mapping && columnIndex >= 0) {
      mapping[fieldName] = [columnIndex];
    }
  }
  return mapping;
}

function buildTableWithoutHeader(kind, sheet) {
  const widestRow = findWidestRow(sheet.rows);
  const [firstRow] = sheet.rows;
  const hasTitle = listFilledCells(firstRow).length === 1 && countMatchedFields(kind, firstRow) === 1;
  return {
    sheetName: sheet.name,
    headers: widestRow.cells.map(() => ''),
    rows: sheet.rows.slice(hasTitle ? 1 : 0),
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
  return {
    sheetName: sheet.name,
    headers,
    rows: sheet.rows.slice(rowIndex + 1).filter((row) => !isRepeatedHeader(row)),
    titleMonth: titles.map(findMonthInTitle).find(Boolean) ?? null,
    matchedFieldCount,
    suggestedMapping: matchColumns(kind, headers),
  };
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
  return tables.sort((left, right) => right.matchedFieldCount - left.matchedFieldCount);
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
