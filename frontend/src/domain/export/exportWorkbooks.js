/** Divides an export into workbooks that the importer accepts. */
import { groupBy, sumBy } from '../../utils/collections';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../import/importLimits';

// Upper bounds for the XML inside an .xlsx file. A workbook stores each distinct text once.
const WORKBOOK_BYTE_COUNT = 32 * 1024;
const ROW_BYTE_COUNT = 24;
const CELL_BYTE_COUNT = 48;
const TEXT_BYTE_COUNT = 40;
const CHARACTER_BYTE_COUNT = '_x0000_'.length;

const createWorkbook = () => ({ rowsBySheet: new Map(), texts: new Set(), byteCount: WORKBOOK_BYTE_COUNT });

/** Returns what `rows` would add to `workbook`. */
function measureRows(rows, workbook) {
  const values = rows.flat().filter((value) => value !== null);
  const texts = new Set(values.filter((value) => typeof value === 'string' && !workbook.texts.has(value)));
  const textByteCount = sumBy(texts, (text) => TEXT_BYTE_COUNT + text.length * CHARACTER_BYTE_COUNT);
  return { texts, byteCount: rows.length * ROW_BYTE_COUNT + values.length * CELL_BYTE_COUNT + textByteCount };
}

function hasCapacity(workbook, sheet, rows, maxByteCount) {
  const rowCount = (workbook.rowsBySheet.get(sheet)?.length ?? 0) + rows.length;
  return (
    rowCount <= MAX_ROW_COUNT && workbook.byteCount + measureRows(rows, workbook).byteCount <= maxByteCount
  );
}

function appendRows(workbook, sheet, rows) {
  const { texts, byteCount } = measureRows(rows, workbook);
  const sheetRows = workbook.rowsBySheet.get(sheet) ?? [];
  rows.forEach((row) => sheetRows.push(row));
  texts.forEach((text) => workbook.texts.add(text));
  workbook.rowsBySheet.set(sheet, sheetRows);
  workbook.byteCount += byteCount;
}

/**
 * Rows with the same first value stay in one workbook: if a day's sales were divided, an import would take the
 * second of two equal lines for a duplicate. A sheet without rows is one empty group.
 */
function listRowGroups({ rows }) {
  return rows.length > 0 ? [...groupBy(rows, ([firstValue]) => firstValue).values()] : [[]];
}

/**
 * Returns the sheets of each workbook.
 *
 * @param {object[]} sheets From buildExportSheet.
 * @param {number} [maxByteCount] The limit for a workbook's decompressed content.
 */
export function splitIntoWorkbooks(sheets, maxByteCount = MAX_FILE_BYTES) {
  const workbooks = [];
  for (const sheet of sheets) {
    for (const rows of listRowGroups(sheet)) {
      if (workbooks.length === 0 || !hasCapacity(workbooks.at(-1), sheet, rows, maxByteCount)) {
        workbooks.push(createWorkbook());
      }
      appendRows(workbooks.at(-1), sheet, rows);
    }
  }
  return workbooks.map(({ rowsBySheet }) => [...rowsBySheet].map(([sheet, rows]) => ({ ...sheet, rows })));
}
