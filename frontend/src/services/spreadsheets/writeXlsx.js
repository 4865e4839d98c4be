import { strToU8, unzipSync, zipSync } from 'fflate';
// The other entry points need a Worker or Node streams, which Hermes lacks.
import writeXlsxFile from 'write-excel-file/universal-single-thread';

const COLUMN_WIDTHS_BY_TYPE = { text: 26, number: 19, date: 14 };

const CELL_BUILDERS_BY_TYPE = {
  // A string cell is never evaluated, and the Text format "@" keeps it so when it is edited.
  text: (text) => ({ type: String, value: text, format: '@' }),
  number: (value) => ({ type: Number, value: Number(value) }),
  date: (date) => ({ type: Date, value: new Date(`${date}T00:00:00Z`), format: 'yyyy-mm-dd' }),
};

function buildSheet({ name, columns, rows }) {
  const headerCells = columns.map(({ header }) => ({ value: header, fontWeight: 'bold' }));
  const buildCell = (value, columnIndex) =>
    value === null ? null : CELL_BUILDERS_BY_TYPE[columns[columnIndex].type](value);
  return {
    sheet: name,
    data: [headerCells, ...rows.map((values) => values.map(buildCell))],
    columns: columns.map(({ type }) => ({ width: COLUMN_WIDTHS_BY_TYPE[type] })),
    stickyRowsCount: 1,
  };
}

/** Returns a write-excel-file feature that moves each worksheet from the library's archive to `filesByPath`. */
function createWorksheetExtractor(filesByPath) {
  function extractWorksheet(xml, _sheetOptions, { sheetId }) {
    filesByPath[`xl/worksheets/sheet${sheetId}.xml`] = strToU8(xml);
    return '';
  }
  return { files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform: extractWorksheet } } } };
}

/**
 * Returns an uncompressed .xlsx workbook with one worksheet for each of `sheets`.
 *
 * Without a JIT, deflating the worksheets takes twice as long as generating them. write-excel-file has no
 * compression option, so they bypass its archive.
 *
 * @param {{name: string, columns: {header: string, type: 'text' | 'number' | 'date'}[], rows: Array[]}[]} sheets
 * @returns {Promise<Uint8Array>}
 */
export async function writeXlsx(sheets) {
  const worksheetsByPath = {};
  const features = [createWorksheetExtractor(worksheetsByPath)];
  const archive = await writeXlsxFile(sheets.map(buildSheet), { features }).toArrayBuffer();
  return zipSync({ ...unzipSync(new Uint8Array(archive)), ...worksheetsByPath }, { level: 0 });
}
