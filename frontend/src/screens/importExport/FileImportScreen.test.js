import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct } from '../../../test/factories';
import { buildPickedFile } from '../../../test/fakes/filePicker';
import { renderApp } from '../../../test/renderApp';
import {
  openMoreScreen,
  pressButton,
  pressElement,
  runAndFlush,
  selectChip,
} from '../../../test/screenActions';
import { buildUpdate } from '../../domain/edits';
import { writeXlsx } from '../../services/spreadsheets/writeXlsx';

const CONTACTS = 'Contacts';
const PRODUCTS = 'Products and stock';
const SALES = 'Past sales';
const TEA_RECORDS = { product: [buildProduct({ name: 'Tea' })] };
const LONG_LIST = ['Name', ...Array.from({ length: 1200 }, (_, index) => `Person ${index}`)].join('\n');

async function pickFile(kindName, content, options) {
  const phone = await renderApp(options);
  const file = { ...buildPickedFile('list.csv', content), deleteCopy: jest.fn() };
  phone.services.filePicker.setNextFile(file);
  await openMoreScreen('Import and export');
  await pressButton(kindName);
  await pressButton('Choose a file');
  return { ...phone, file };
}

async function previewFile(kindName, content, options) {
  const phone = await pickFile(kindName, content, options);
  await pressButton('Continue');
  return phone;
}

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
  expect(screen.getByRole('radio', { name: 'Duplicates, 1' })).toBeOnTheScreen();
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

test('lets the user switch the reading of an ambiguous date', async () => {
  const phone = await previewFile(SALES, 'Date,Client,Product\n01/02/2027,Ana,Tea', { records: TEA_RECORDS });
  expect(screen.getByRole('radio', { name: 'Jan 2' })).toBeChecked();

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

test('records a downline report’s points in the month of its title', async () => {
  const phone = await previewFile('Downline report', 'December 2026\nName,Rank,PPV\nWill,Bronze,215.5');

  await pressButton('Import 1 row');

  expect(phone.listServerRecords('partnerPoints')).toMatchObject([{ month: '2026-12', points: '215.5' }]);
});

test('undoes a synced import, and keeps the contact that a co-owner edited', async () => {
  const phone = await previewFile(SALES, 'Date,Client,Product\n2027-01-15,Ana,Tea\n2027-01-15,Luz,Tea', {
    records: TEA_RECORDS,
  });
  await pressButton('Import 2 rows');
  const [ana] = phone.listServerRecords('contact');
  await phone.saveRemoteEdits([buildUpdate('contact', ana.id, { notes: 'Met today' })]);

  await pressButton('Undo import');
  await pressButton('Undo');

  expect(screen.getByText('We kept 1 record that was edited or used since.')).toBeOnTheScreen();
  expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Ana' }]);
  expect(phone.listServerRecords('sale')).toEqual([]);
});

test('sends an offline import after a restart', async () => {
  const phone = await previewFile(CONTACTS, 'Name\nAna');
  await phone.setConnected(false);
  await pressButton('Import 1 contact');

  await phone.restartApp();
  await phone.setConnected(true);

  expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Ana' }]);
});

test('shows progress, and no way back, while it saves', async () => {
  const phone = await previewFile(CONTACTS, LONG_LIST);
  let finishWrite;
  const pendingWrite = new Promise((resolve) => {
    finishWrite = resolve;
  });
  jest.spyOn(phone.services.keyValueStorage, 'setItem').mockReturnValue(pendingWrite);

  await pressButton('Import 1,200 contacts');

  expect(screen.getByText('0 of 1,200')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  await runAndFlush(finishWrite);
});

test('completes a stopped import when the user retries', async () => {
  const phone = await previewFile(CONTACTS, LONG_LIST);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.services.keyValueStorage.failWrites();
  await pressButton('Import 1,200 contacts');
  expect(screen.getByText('The import stopped')).toBeOnTheScreen();

  phone.services.keyValueStorage.restoreWrites();
  await pressButton('Retry');

  expect(screen.getByText('1,200 contacts added')).toBeOnTheScreen();
});
