import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildReminder } from '../../../test/factories';
import { renderSignedOutApp, signIn, signOut } from '../../../test/flows/auth';
import { renderApp } from '../../../test/renderApp';
import { openMoreScreen, pressButton, pressElement } from '../../../test/screenActions';
import { readXlsx } from '../../services/spreadsheets/readXlsx';

const RECORDS = { contact: [buildContact()], product: [buildProduct()], reminder: [buildReminder()] };

async function openExport(records) {
  const phone = await renderApp({ records });
  await openMoreScreen('Import and export');
  await pressButton('Export my data');
  return phone;
}

function rejectSharing(phone) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(phone.services.fileSharing, 'shareWorkbook').mockRejectedValue(new Error('disk is full'));
}

test('shares a workbook with a sheet for each selected list', async () => {
  const phone = await openExport(RECORDS);

  await pressElement(screen.getByRole('checkbox', { name: 'Calendar' }));
  await pressButton('Share Excel file');

  const [{ fileName, bytes }] = phone.services.fileSharing.sharedWorkbooks;
  expect(fileName).toBe('holadia-2027-03-10.xlsx');
  expect(await readXlsx(bytes)).toMatchObject([{ name: 'Contacts' }, { name: 'Products and lots' }]);
});

describe('an export that one file cannot hold', () => {
  async function openFileList() {
    const contact = Array.from({ length: 650 }, (_, index) =>
      buildContact({ name: `Person ${index}`, notes: String(index).padEnd(5000, '.') }),
    );
    const phone = await openExport({ contact });
    await pressButton('Share Excel file');
    return phone;
  }

  test('shares the selected file', async () => {
    const phone = await openFileList();

    await pressButton('File 2');

    expect(phone.services.fileSharing.sharedWorkbooks).toMatchObject([
      { fileName: 'holadia-2027-03-10_2.xlsx' },
    ]);
  });

  test('lets the user retry a file that failed', async () => {
    const phone = await openFileList();
    rejectSharing(phone);

    await pressButton('File 2');

    expect(screen.getByRole('button', { name: 'File 2' })).toBeEnabled();
  });
});

test('deletes the phone’s copy of an export on sign-out', async () => {
  const phone = await openExport(RECORDS);
  await pressButton('Share Excel file');
  await phone.restartApp();

  await signOut();

  expect(phone.services.fileSharing.sharedWorkbooks).toEqual([]);
});

test('says when the file cannot be shared', async () => {
  const phone = await openExport(RECORDS);
  rejectSharing(phone);

  await pressButton('Share Excel file');

  expect(screen.getByText(/Couldn’t create the file/)).toBeOnTheScreen();
});

test('has nothing to export in a new business', async () => {
  await openExport();

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

test('does not call a business empty during its first sync', async () => {
  const phone = await renderSignedOutApp();
  phone.server.seedBusiness({ records: RECORDS });
  jest.spyOn(phone.services.api, 'pullChanges').mockReturnValue(new Promise(() => {}));
  await signIn(phone);

  await openMoreScreen('Import and export');
  await pressButton('Export my data');

  expect(screen.queryByText('Nothing to export yet')).not.toBeOnTheScreen();
});
