import { MAX_FRACTION_DIGITS } from '../../constants/limits';
import { divideDecimals, roundDecimal } from '../../utils/decimal';
import { freeTextField } from '../validation/fields';
import { getCellText, isBlankCell } from './cellText';
import { createFieldReader, validateValue } from './fieldReaders';
import { FIELDS_BY_KIND } from './importFields';
import { appendPhonesToNotes } from './phoneCells';

/**
 * @typedef {object} ImportRow
 * @property {number} rowNumber
 * @property {object} values Every field of the kind; null when it is blank, unmapped or invalid.
 * @property {{field: string | null, code: string, limit?: number, text?: string} | null} error The first fault.
 */

const TOTAL_LABEL_PATTERN = /^(grand |gran |sub ?)?total(s|es| general)?:?$/i;

function findLayoutError(row, table) {
  // An unquoted delimiter inside a value moves every later value into the wrong column.
  if (!row.cells.slice(table.headers.length).every(isBlankCell)) {
    return { field: null, code: 'tooManyCells' };
  }
  const isTotalRow =
    row === table.rows.at(-1) && TOTAL_LABEL_PATTERN.test(row.cells.map(getCellText).find(Boolean));
  return isTotalRow ? { field: null, code: 'totalRow' } : null;
}

function completePerson(readings) {
  const { otherPhones = [] } = readings.phone;
  if (otherPhones.length === 0 || readings.notes?.error) {
    return readings;
  }
  return {
    ...readings,
    notes: validateValue(freeTextField, appendPhonesToNotes(readings.notes?.value, otherPhones)),
  };
}

function completeProduct(readings, today) {
  const { quantity, expiresOn } = readings;
  const isExpiredLot = quantity.value > 0 && expiresOn.value && expiresOn.value < today;
  return isExpiredLot ? { ...readings, expiresOn: { error: { code: 'pastDate' } } } : readings;
}

/** The line total is used, and so validated, only in a row without a unit price. */
function completeSale({ lineTotal, ...readings }) {
  const qty = readings.qty.value === null ? { value: 1 } : readings.qty;
  if (readings.unitPrice.value !== null || lineTotal.value === null) {
    return { ...readings, qty };
  }
  if (qty.error || lineTotal.error) {
    return { ...readings, qty, lineTotal };
  }
  const unitPrice = roundDecimal(divideDecimals(lineTotal.value, qty.value), MAX_FRACTION_DIGITS);
  return { ...readings, qty, unitPrice: { value: unitPrice } };
}

/** The rules that involve several fields of a row. */
const COMPLETERS_BY_KIND = {
  contacts: completePerson,
  partners: completePerson,
  products: completeProduct,
  sales: completeSale,
};

/**
 * Returns a function from a row of `table` to an ImportRow.
 *
 * @param {object} options `formats` comes from detectColumnFormats; `countryCode` applies to national phones.
 */
export function createRowReader({ kind, table, mapping, formats, countryCode, today }) {
  const fieldReaders = FIELDS_BY_KIND[kind].map((field) => {
    const isUsed = field.isRequired || mapping[field.name].length > 0;
    const readCells = createFieldReader(field, { format: formats[field.name], countryCode, today });
    return [field.name, isUsed ? readCells : () => ({ value: null })];
  });

  return (row) => {
    const listCells = (fieldName) => (mapping[fieldName] ?? []).map((columnIndex) => row.cells[columnIndex]);
    const readings = {};
    for (const [fieldName, readCells] of fieldReaders) {
      readings[fieldName] = readCells(listCells(fieldName));
    }

    const values = {};
    let error = findLayoutError(row, table);
    for (const [fieldName, reading] of Object.entries(COMPLETERS_BY_KIND[kind](readings, today))) {
      values[fieldName] = reading.value ?? null;
      if (reading.error && !error) {
        error = {
          field: fieldName,
          ...reading.error,
          text: listCells(fieldName).map(getCellText).join(' ').trim(),
        };
      }
    }
    return { rowNumber: row.rowNumber, values, error };
  };
}
