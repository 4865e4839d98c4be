import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a second export with the same name shares the new bytes', async () => {
  await fileSharing.shareWorkbook({ fileName: 'holadia.xlsx', bytes: Uint8Array.of(1, 2, 3) });

  await fileSharing.shareWorkbook({ fileName: 'holadia.xlsx', bytes: Uint8Array.of(4) });

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(await new File(sharedUri).bytes()).toEqual(Uint8Array.of(4));
});
