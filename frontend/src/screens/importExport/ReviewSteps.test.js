import { screen } from '@testing-library/react-native';

import { buildProduct } from '../../../test/factories';
import { CONTACTS, previewFile, SALES } from '../../../test/flows/importExport';
import { pressButton, runAndFlush } from '../../../test/screenActions';
import { buildUpdate } from '../../domain/edits';

const LONG_LIST = ['Name', ...Array.from({ length: 1200 }, (_, index) => `Person ${index}`)].join('\n');

describe('undo of a synced import', () => {
  async function importTwoSales() {
    const phone = await previewFile(SALES, 'Date,Client,Product\n2027-01-15,Ana,Tea\n2027-01-15,Luz,Tea', {
      records: { product: [buildProduct({ name: 'Tea' })] },
    });
    await pressButton('Import 2 rows');
    return phone;
  }

  async function undoImport() {
    await pressButton('Undo import');
    await pressButton('Undo');
  }

  test('removes the sales from the server', async () => {
    const phone = await importTwoSales();

    await undoImport();

    expect(phone.listServerRecords('sale')).toEqual([]);
  });

  test('keeps the contact that a co-owner edited', async () => {
    const phone = await importTwoSales();
    const [ana] = phone.listServerRecords('contact');
    await phone.saveRemoteEdits([buildUpdate('contact', ana.id, { notes: 'Met today' })]);

    await undoImport();

    expect(screen.getByText('We kept 1 record that was edited or used after the import.')).toBeOnTheScreen();
    expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Ana' }]);
  });

  test('leads back to the file’s columns', async () => {
    await importTwoSales();
    await undoImport();

    await pressButton('Make changes and try again');

    expect(screen.getByText('Step 2 of 4 · Columns')).toBeOnTheScreen();
  });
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
