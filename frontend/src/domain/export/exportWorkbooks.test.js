import { unzipSync } from 'fflate';

import { writeXlsx } from '../../services/spreadsheets/writeXlsx';
import { sumBy } from '../../utils/collections';
import { splitIntoWorkbooks } from './exportWorkbooks';

const buildRows = (rowCount, buildRow) => Array.from({ length: rowCount }, (_, index) => buildRow(index));
const listRowCounts = (workbooks) => workbooks.map((sheets) => sheets.map(({ rows }) => rows.length));

async function measureDecompressedSize(sheets) {
  return sumBy(Object.values(unzipSync(await writeXlsx(sheets))), ({ length }) => length);
}

test('keeps a small business in one workbook', () => {
  const sheets = [
    { name: 'Contacts', rows: [['Ana'], ['Luz']] },
    { name: 'Sales', rows: [] },
  ];

  expect(splitIntoWorkbooks(sheets)).toEqual([sheets]);
});

test('divides 60,000 rows at the importer’s row limit', () => {
  const workbooks = splitIntoWorkbooks([{ rows: buildRows(60_000, (index) => [index]) }]);

  expect(listRowCounts(workbooks)).toEqual([[50_000], [10_000]]);
});

test('keeps the sales of one day in one workbook', () => {
  const rows = [...buildRows(49_999, () => ['2027-01-04']), ['2027-01-05'], ['2027-01-05']];

  expect(listRowCounts(splitIntoWorkbooks([{ rows }]))).toEqual([[49_999], [2]]);
});

test.each([
  ['one repeated text', 'text', () => 'Vanilla Shake'],
  ['texts that XML escapes', 'text', (index) => `${'&€\u0001'.repeat(30)} ${index}`],
  ['the longest amount', 'number', () => '-999999999999.9999'],
])('keeps workbooks of %s within the size limit after decompression', async (_, type, buildValue) => {
  const maxByteCount = 200_000;
  const columns = [{ header: 'Row', type: 'number' }, ...Array(9).fill({ header: 'Value', type })];
  const rows = buildRows(600, (index) => [index, ...Array(9).fill(buildValue(index))]);

  const [firstWorkbook] = splitIntoWorkbooks([{ name: 'Sales', columns, rows }], maxByteCount);

  expect(await measureDecompressedSize(firstWorkbook)).toBeLessThanOrEqual(maxByteCount);
});
