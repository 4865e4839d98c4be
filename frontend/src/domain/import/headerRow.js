/** Finds the header among a sheet's top rows, or guesses the columns of a sheet that has none. */
import { getCellText, isBlankCell } from './cellText';
import { listMappedFields, matchColumns } from './columnMapping';
import { HEADER_SEARCH_ROW_COUNT } from './importLimits';
import { parseNumberCell } from './numberCells';

const PHONE_LIKE_PATTERN = /^[+(]*\d[\d\s().-]{6,}$/;

const isNumberCell = (cell) => parseNumberCell(cell, '.') !== null || parseNumberCell(cell, ',') !== null;
const isPhoneCell = (cell) => PHONE_LIKE_PATTERN.test(getCellText(cell));
const isWordCell = (cell) => !isBlankCell(cell) && !isNumberCell(cell) && !isPhoneCell(cell);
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
export function guessMapping(kind, cells) {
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

/** Whether `row` is a lone word such as "Clients". */
export function isTitleRow(kind, row) {
  return listFilledCells(row).length === 1 && countMatchedFields(kind, row) === 1;
}
