import { getCellText, isBlankCell } from './cellText';
import { createFieldReader } from './fieldReaders';
import { FIELDS_BY_KIND } from './importFields';
import { createPhoneCellSelector } from './phoneCells';
import { fillRepeatedCells } from './repeatedCells';
import { applyRowRules } from './rowRules';
import { isSummaryRow } from './summaryRows';

/**
 * @typedef {object} ImportRow
 * @property {number} rowNumber
 * @property {object} values Every field of the kind; null when it is blank, unmapped or invalid.
 * @property {{field: string | null, code: string, limit?: number, text?: string} | null} error The first fault.
 */

function findLayoutError(row, table) {
  // An unquoted delimiter inside a value moves every later value into the wrong column.
  if (!row.cells.slice(table.headers.length).every(isBlankCell)) {
    return { field: null, code: 'tooManyCells' };
  }
  return isSummaryRow(row) ? { field: null, code: 'summaryRow' } : null;
}

/** Returns `selectCells(row, fieldName)`, which gives the cells that a field is read from. */
function createCellSelector({ kind, table, mapping }) {
  const filledCellsByRowNumber = kind === 'sales' ? fillRepeatedCells(table.rows, mapping) : new Map();
  const selectPhoneCells = createPhoneCellSelector(table.headers, mapping.phone ?? []);
  return (row, fieldName) => {
    const cells = filledCellsByRowNumber.get(row.rowNumber) ?? row.cells;
    return fieldName === 'phone'
      ? selectPhoneCells(cells)
      : (mapping[fieldName] ?? []).map((index) => cells[index]);
  };
}

/**
 * Returns a function from a row of `table` to an ImportRow.
 *
 * @param {object} options `formats` comes from detectColumnFormats; `countryCode` applies to national phones.
 */
export function createRowReader({ kind, table, mapping, formats, countryCode, today }) {
  const selectCells = createCellSelector({ kind, table, mapping });
  const fieldReaders = FIELDS_BY_KIND[kind].map((field) => {
    const isUsed = field.isRequired || mapping[field.name].length > 0;
    const readCells = createFieldReader(field, { format: formats[field.name], countryCode, today });
    return [field.name, isUsed ? readCells : () => ({ value: null })];
  });

  return (row) => {
    const readings = {};
    for (const [fieldName, readCells] of fieldReaders) {
      readings[fieldName] = readCells(selectCells(row, fieldName));
    }

    const values = {};
    let error = findLayoutError(row, table);
    for (const [fieldName, reading] of Object.entries(applyRowRules(kind, readings, { mapping, today }))) {
      values[fieldName] = reading.value ?? null;
      if (reading.error && !error) {
        const text = selectCells(row, fieldName).map(getCellText).join(' ').trim();
        error = { field: fieldName, ...reading.error, text };
      }
    }
    return { rowNumber: row.rowNumber, values, error };
  };
}
