/** Sales sheets often state a date or a client once, and leave the cells below it blank or merged. */
import { getCellText } from './cellText';

const BLANK_OR_DITTO_PATTERN = /^(["“”]*|ditto|[ií]dem)$/i;
// Fewer undated rows than this are more likely to be omissions than the sheet's convention.
const MIN_UNDATED_ROW_COUNT = 2;
const MIN_UNDATED_ROW_FRACTION = 0.25;

/**
 * A product without a date and a client continues the sale directly above it. A row that lacks only its date
 * takes the one above when the sheet omits dates as a rule. A dated row never takes another row's client.
 *
 * @param {import('./importTable').SheetRow[]} rows
 * @returns {Map<number, Array>} The cells of every row, by row number.
 */
export function fillRepeatedCells(rows, mapping) {
  const isOmitted = (row, fieldName) =>
    mapping[fieldName].every((index) => BLANK_OR_DITTO_PATTERN.test(getCellText(row.cells[index])));
  const undatedRows = rows.filter((row) => isOmitted(row, 'date') && !isOmitted(row, 'productName'));
  const isDateStatedOnce =
    undatedRows.length >= Math.max(MIN_UNDATED_ROW_COUNT, rows.length * MIN_UNDATED_ROW_FRACTION);

  function listRepeatedFields(row) {
    if (isOmitted(row, 'contactName')) {
      return ['date', 'contactName', 'phone'].filter((fieldName) => isOmitted(row, fieldName));
    }
    return isDateStatedOnce ? ['date'] : [];
  }

  const cellsByRowNumber = new Map(rows.map(({ rowNumber, cells }) => [rowNumber, cells]));
  for (const row of undatedRows) {
    const previousCells = cellsByRowNumber.get(row.rowNumber - 1) ?? [];
    const cells = [...row.cells];
    for (const index of listRepeatedFields(row).flatMap((fieldName) => mapping[fieldName])) {
      cells[index] = previousCells[index];
    }
    cellsByRowNumber.set(row.rowNumber, cells);
  }
  return cellsByRowNumber;
}
