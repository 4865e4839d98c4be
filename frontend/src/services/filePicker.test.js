import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(65, 110, 97);

/** Makes the system picker return a new copy in the cache, and returns that copy. */
function createPickedCopy() {
  const file = new File(Paths.cache, 'copy.csv');
  file.write(BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'clients.csv', uri: file.uri }] });
  return file;
}

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

test('reports the original name and the size', async () => {
  createPickedCopy();

  expect(await filePicker.pickSpreadsheet()).toMatchObject({ name: 'clients.csv', size: 3 });
});

test('reads the picked bytes', async () => {
  createPickedCopy();

  const { readBytes } = await filePicker.pickSpreadsheet();

  expect(await readBytes()).toEqual(BYTES);
});

test('deletes the picker’s copy', async () => {
  const copy = createPickedCopy();
  const { deleteCopy } = await filePicker.pickSpreadsheet();

  deleteCopy();

  expect(copy.exists).toBe(false);
});
