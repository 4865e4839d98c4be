import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function createTestPicker() {
  const deleteFile = jest.fn();
  const image = { saveAsync: async () => ({ uri: 'resized.jpg' }) };
  ImageManipulator.manipulate.mockReturnValue({ resize: () => ({ renderAsync: async () => image }) });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'cropped.jpg' }] });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  return { ...createPhotoPicker({ readBytes: async (uri) => `bytes of ${uri}`, deleteFile }), deleteFile };
}

test('resolves to the bytes of the resized photo', async () => {
  const picker = createTestPicker();

  expect(await picker.choosePhoto()).toEqual({ status: 'picked', bytes: 'bytes of resized.jpg' });
});

test('deletes its temporary files', async () => {
  const picker = createTestPicker();

  await picker.choosePhoto();

  expect(picker.deleteFile.mock.calls).toEqual([['resized.jpg'], ['cropped.jpg']]);
});

test('reports a cancelled picker', async () => {
  const picker = createTestPicker();
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.takePhoto()).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  const picker = createTestPicker();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.takePhoto()).toEqual({ status: 'denied' });
});

test('reports a storage permission that was denied when the camera launched', async () => {
  const picker = createTestPicker();
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await picker.takePhoto()).toEqual({ status: 'denied' });
});
