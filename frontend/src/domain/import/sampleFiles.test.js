/** The samples are invented, and their expected results are model-labelled. */
import iconv from 'iconv-lite';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import SAMPLES from '../../../test/fixtures/import/expected.json';
import { readImportFile } from '../../../test/importHelpers';
import { decodeText } from '../../services/spreadsheets/decodeText';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/import');
const DELIMITERS_BY_FILE = { 'price-list-es.csv': ';', 'downline.tsv': '\t' };

const saveAsText = (encoding, options) => (rows) =>
  iconv.encode(Papa.unparse(rows, options), encoding, { addBOM: true });
const saveAsWorkbook = (rows) =>
  writeXlsxFile(rows.map((cells) => cells.map((cell) => cell || null))).toArrayBuffer();

describe.each(SAMPLES)('$file', ({ file, kind, locale, rows: expectedValues, errorRowNumbers }) => {
  const bytes = readFileSync(path.join(SAMPLE_DIRECTORY, file));
  const { data: rows } = Papa.parse(decodeText(bytes), { delimiter: DELIMITERS_BY_FILE[file] ?? ',' });

  test.each([
    ['as it is', () => bytes],
    ['with commas, all quoted, in UTF-8', saveAsText('utf8', { quotes: true })],
    ['with semicolons in Windows-1252', saveAsText('win1252', { delimiter: ';' })],
    ['with tabs in UTF-16LE', saveAsText('utf16le', { delimiter: '\t' })],
    ['with old Mac line ends in UTF-16BE', saveAsText('utf16be', { newline: '\r' })],
    ['as a workbook', saveAsWorkbook],
  ])('gives its expected rows %s', async (_, saveRows) => {
    const { values, errors } = await readImportFile(kind, await saveRows(rows), locale);

    expect(values).toMatchObject(expectedValues);
    expect(errors.map(({ rowNumber }) => rowNumber)).toEqual(errorRowNumbers);
  });
});
