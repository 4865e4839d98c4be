import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { readImportFile } from '../../../test/importHelpers';
import { MAX_FILE_BYTES } from '../../domain/import/importLimits';
import { readTables } from './readTables';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const buildWorkbook = async (content) => new Uint8Array(await writeXlsxFile(content).toArrayBuffer());

async function buildEditedWorkbook(editSheetXml) {
  const files = unzipSync(await buildWorkbook([['Name'], ['Ana']]));
  return zipSync(
    { ...files, [SHEET_PATH]: strToU8(editSheetXml(strFromU8(files[SHEET_PATH]))) },
    { level: 1 },
  );
}

describe('delimited text', () => {
  test('runs with the phone’s TextDecoder, which supports only UTF-8', () => {
    expect(() => new TextDecoder('windows-1252')).toThrow('Unknown encoding');
  });

  test.each(['win1252', 'utf8', 'utf16le'])('reads "Té de limón;12,50" saved as %s', async (encoding) => {
    const bytes = iconv.encode('Té de limón;12,50', encoding, { addBOM: true });

    const { values } = await readImportFile('products', bytes, 'es-ES');

    expect(values).toMatchObject([{ name: 'Té de limón', price: '12.5' }]);
  });

  test('detects Windows-1252 when the first accent is far into the file', async () => {
    const bytes = iconv.encode(`Name\n${'Ana Robles\n'.repeat(5000)}Inés Peña`, 'win1252');

    const { values } = await readImportFile('contacts', bytes);

    expect(values.at(-1).name).toBe('Inés Peña');
  });

  test('keeps the comma as delimiter when every note has semicolons', async () => {
    const { values } = await readImportFile(
      'contacts',
      'Name,Notes\nAna,tea; shake; aloe\nLuz,bars; tea; aloe',
    );

    expect(values[0]).toMatchObject({ name: 'Ana', notes: 'tea; shake; aloe' });
  });

  test('does not number the sep= line, which Excel hides', async () => {
    const { rows } = await readImportFile('contacts', 'sep=;\nName;Phone\nAna;');

    expect(rows[0].rowNumber).toBe(2);
  });

  test('reports the row number of an unbalanced quote', async () => {
    await expect(readImportFile('contacts', 'Name\nAna\n"Luz\nGreg')).rejects.toMatchObject({
      code: 'unbalancedQuote',
      rowNumber: 3,
    });
  });
});

describe('workbooks', () => {
  test('reads number and date cells whatever the locale and time zone', async () => {
    setTimeZone('America/Mexico_City');
    const expiryCell = { value: new Date('2035-03-01T00:00:00Z'), format: 'mm/dd/yyyy' };
    const bytes = await buildWorkbook([
      ['Producto', 'Precio', 'Vence'],
      ['Té', 1.125, expiryCell],
    ]);

    const { values, ambiguities } = await readImportFile('products', bytes, 'es-ES');

    expect(values).toMatchObject([{ price: '1.125', expiresOn: '2035-03-01' }]);
    expect(ambiguities).toEqual([]);
  });

  test('starts with the sheet whose headers match best', async () => {
    const bytes = await buildWorkbook([
      {
        sheet: 'Sheet1',
        data: [
          ['Name', 'Phone'],
          ['Ana', '202 555 0143'],
        ],
      },
      {
        sheet: 'Sheet2',
        data: [
          ['Name', 'Price'],
          ['Tea', 28],
        ],
      },
    ]);

    const { table } = await readImportFile('products', bytes);

    expect(table.sheetName).toBe('Sheet2');
  });

  test('prefers the sheet named Clientes to a sales sheet with more contact columns', async () => {
    const bytes = await buildWorkbook([
      {
        sheet: 'Ventas',
        data: [
          ['Cliente', 'Producto', 'Notas'],
          ['Ana', 'Té', 'Pagado'],
        ],
      },
      { sheet: 'Clientes', data: [['Nombre'], ['Ana']] },
    ]);

    const { table } = await readImportFile('contacts', bytes);

    expect(table.sheetName).toBe('Clientes');
  });

  test('takes a report’s month from the name of its sheet', async () => {
    const bytes = await buildWorkbook([{ sheet: 'Diciembre 2026', data: [['Nombre'], ['Ana']] }]);

    const { table } = await readImportFile('partners', bytes);

    expect(table.titleMonth).toBe('2026-12');
  });

  test('reports an error cell', async () => {
    const errorRow = '<row r="3"><c r="A3" t="e"><f>NA()</f><v>#N/A</v></c></row>';
    const bytes = await buildEditedWorkbook((xml) => xml.replace('</sheetData>', `${errorRow}$&`));

    const { errors } = await readImportFile('contacts', bytes);

    expect(errors).toEqual([{ rowNumber: 3, field: 'name', code: 'formulaError', text: '#N/A' }]);
  });

  test('reads a sheet above 512 kB, which the library would inflate in a Worker', async () => {
    const bytes = await buildEditedWorkbook((xml) => xml.replace('<sheetData>', `${' '.repeat(600_000)}$&`));

    const { values } = await readImportFile('contacts', bytes);

    expect(values).toMatchObject([{ name: 'Ana' }]);
  });
});

describe('refused files', () => {
  test('refuses a file above 20 MB without reading it', async () => {
    const file = { size: MAX_FILE_BYTES + 1, readBytes: jest.fn() };

    await expect(readTables('contacts', file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses a workbook that decompresses to more than 20 MB', async () => {
    const bytes = zipSync({ [SHEET_PATH]: new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 });

    await expect(readImportFile('contacts', bytes)).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('refuses a small workbook with a value in its last cell', async () => {
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const bytes = await buildEditedWorkbook((xml) => xml.replace('</sheetData>', `${lastRow}$&`));

    await expect(readImportFile('contacts', bytes)).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('accepts exactly 50,000 rows', async () => {
    const { rows } = await readImportFile('contacts', `Name\n${'Ana\n'.repeat(50_000)}`);

    expect(rows).toHaveLength(50_000);
  });

  test.each([
    ['50,001 rows', 'tooManyRows', `Name\n${'Ana\n'.repeat(50_001)}`],
    ['501 columns', 'tooManyColumns', `Name${',x'.repeat(500)}\nAna`],
    ['an empty file', 'empty', ''],
    ['a header alone', 'empty', 'Name,Phone\n,\n'],
    ['a PDF', 'unsupported', '%PDF-1.7'],
    ['a JPEG', 'unsupported', [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46, 0x49, 0x46, 0x00, 0x01]],
    ['a truncated workbook', 'unsupported', [0x50, 0x4b, 0x03, 0x04, 0x14]],
  ])('refuses %s as %s', async (_, code, content) => {
    await expect(readImportFile('contacts', content)).rejects.toMatchObject({ code });
  });
});
