import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct } from '../../../test/factories';
import { CONTACTS, pickFile, previewFile, PRODUCTS, SALES } from '../../../test/flows/importExport';
import { pressButton, pressElement, selectChip } from '../../../test/screenActions';
import { writeXlsx } from '../../services/spreadsheets/writeXlsx';

const TEA_RECORDS = { product: [buildProduct({ name: 'Tea' })] };

test('imports contacts with the chosen type', async () => {
  const phone = await pickFile(CONTACTS, 'Nombre;Celular\nInés Peña;202 555 0143');

  await selectChip('Prospect');
  await pressButton('Continue');
  await pressButton('Import 1 contact');

  expect(screen.getByText('1 contact added')).toBeOnTheScreen();
  expect(phone.listServerRecords('contact')).toMatchObject([
    { name: 'Inés Peña', phone: '+12025550143', type: 'prospect' },
  ]);
});

test('says why a file is refused', async () => {
  await pickFile(CONTACTS, 'Name\n"Ana');

  expect(screen.getByRole('alert')).toHaveTextContent(/Row 2 has a stray quotation mark/);
});

test('deletes the picker’s copy of a refused file', async () => {
  const { file } = await pickFile(CONTACTS, '%PDF-1.7');

  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test('does not continue without a required column', async () => {
  await pickFile(PRODUCTS, 'Product,Sticker\nTea,28');

  expect(screen.getByText('Choose a column for: Price.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('reads a column that the user chose', async () => {
  const phone = await pickFile(PRODUCTS, 'Product,Sticker\nTea,28');

  await pressButton('Choose a column');
  await selectChip('Sticker');
  await pressButton('Continue');
  await pressButton('Import 1 row');

  expect(phone.listServerRecords('product')).toMatchObject([{ name: 'Tea', price: '28' }]);
});

test('leaves out an unrecognized header once the user marks it', async () => {
  await pickFile(CONTACTS, 'Who\nAna');

  await pressElement(screen.getByRole('switch', { name: 'The first row has the column names' }));
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Import 1 contact' })).toBeEnabled();
});

test('counts new, duplicate and invalid rows', async () => {
  const records = { contact: [buildContact({ name: 'Ana' })] };

  await previewFile(CONTACTS, 'Name,Phone\nAna,\nLuz,\nGreg,\nOmar,555', { records });

  expect(screen.getByRole('radio', { name: 'New, 2' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Duplicate, 1' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Invalid, 1' })).toBeChecked();
});

test('gives the number and cause of an invalid row', async () => {
  await previewFile(SALES, 'Date,Client,Product\n\n2027-01-15,Ana,Cream');

  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(
    screen.getByText('Product: “Cream” isn’t one of your products. Import products first.'),
  ).toBeOnTheScreen();
});

test('returns to the start when there is nothing new to import', async () => {
  await previewFile(CONTACTS, 'Name\nAna Robles', { records: { contact: [buildContact()] } });

  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Import and export' })).toBeOnTheScreen();
});

test('reads an ambiguous date in the order of the locale', async () => {
  await previewFile(SALES, 'Date,Client,Product\n01/02/2027,Ana,Tea', { records: TEA_RECORDS });

  expect(screen.getByRole('radio', { name: 'Jan 2' })).toBeChecked();
});

test('lets the user switch the reading of an ambiguous date', async () => {
  const phone = await previewFile(SALES, 'Date,Client,Product\n01/02/2027,Ana,Tea', { records: TEA_RECORDS });

  await selectChip('Feb 1');
  await pressButton('Import 1 row');

  expect(phone.listServerRecords('sale')).toMatchObject([{ date: '2027-02-01', deductsStock: false }]);
});

test('lets the user say that a price is for the whole row', async () => {
  const phone = await previewFile(SALES, 'Date,Client,Product,Qty,Price\n2027-01-15,Ana,Tea,3,54', {
    records: TEA_RECORDS,
  });

  await selectChip('All units');
  await pressButton('Import 1 row');

  expect(phone.listServerRecords('sale')).toMatchObject([{ lines: [{ unitPrice: '18' }] }]);
});

test('continues with the next sheet of the same layout', async () => {
  const columns = [{ header: 'Name', type: 'text' }];
  const workbook = await writeXlsx([
    { name: 'January', columns, rows: [['Ana']] },
    { name: 'February', columns, rows: [['Luz']] },
  ]);
  const phone = await previewFile(CONTACTS, workbook);
  await pressButton('Import 1 contact');

  await pressButton('Import the next sheet, “February”');
  await pressButton('Continue');
  await pressButton('Import 1 contact');

  expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Ana' }, { name: 'Luz' }]);
});

test('adds a person with a shared phone when the user says it is someone else', async () => {
  const records = { contact: [buildContact({ phone: '+12025550143' })] };
  const phone = await previewFile(CONTACTS, 'Name,Phone\nLuis Robles,202 555 0143', { records });

  await pressButton('Same as Ana Robles');
  await selectChip('Someone else');
  await pressButton('Import 1 contact');

  expect(phone.listServerRecords('contact')).toHaveLength(2);
});

test('keeps the answer about a person when the user switches the reading of a date', async () => {
  const records = { ...TEA_RECORDS, contact: [buildContact({ name: 'Ana Robles' })] };
  await previewFile(SALES, 'Date,Client,Product\n01/02/2027,Ana,Tea', { records });
  await pressButton('Same as Ana Robles');
  await selectChip('Someone else');

  await selectChip('Feb 1');

  expect(screen.getByText('Add as a new contact')).toBeOnTheScreen();
});

test('records a downline report’s points in the month of its title', async () => {
  const phone = await previewFile('Downline report', 'December 2026\nName,Rank,PPV\nWill,Bronze,215.5');

  await pressButton('Import 1 row');

  expect(phone.listServerRecords('partnerPoints')).toMatchObject([{ month: '2026-12', points: '215.5' }]);
});
