import { strFromU8, unzipSync } from 'fflate';

import { readXlsx } from './readXlsx';
import { writeXlsx } from './writeXlsx';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const buildSheet = (type, value, name = 'Sales') => ({
  name,
  columns: [{ header: 'Value', type }],
  rows: [[value]],
});

async function writeSheetXml(sheet) {
  return strFromU8(unzipSync(await writeXlsx([sheet]))[SHEET_PATH]);
}

test('writes the rows of each sheet under its name', async () => {
  const bytes = await writeXlsx([
    buildSheet('text', 'Inés', 'Contacts'),
    buildSheet('text', 'Té', 'Products'),
  ]);

  expect(await readXlsx(bytes)).toMatchObject([
    { name: 'Contacts', rows: [{ cells: ['Value'] }, { cells: ['Inés'] }] },
    { name: 'Products', rows: [{ cells: ['Value'] }, { cells: ['Té'] }] },
  ]);
});

test.each([
  ['text', '0105', '0105'],
  ['number', '23.95', 23.95],
  ['date', '2027-03-01', '2027-03-01'],
])('writes the %s value %j as the cell %j west of UTC', async (type, value, expected) => {
  setTimeZone('America/Mexico_City');

  const [{ rows }] = await readXlsx(await writeXlsx([buildSheet(type, value)]));

  expect(rows[1].cells).toEqual([expected]);
});

test.each(['=1+1', '+34 tea', '-tea', '@Ana'])('writes %s as a string without a formula', async (text) => {
  expect(await writeSheetXml(buildSheet('text', text))).toMatch(/<c r="A2"[^>]* t="s"><v>/);
});

test('freezes the header row', async () => {
  expect(await writeSheetXml(buildSheet('text', 'Ana'))).toMatch(/<pane ySplit="1"[^>]* state="frozen"/);
});

test('stores a worksheet uncompressed', async () => {
  const bytes = await writeXlsx([buildSheet('text', 'Ana')]);

  const storedFiles = unzipSync(bytes, { filter: ({ compression }) => compression === 0 });

  expect(Object.keys(storedFiles)).toContain(SHEET_PATH);
});
