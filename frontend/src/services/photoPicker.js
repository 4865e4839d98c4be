import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };
const PHOTO_WIDTH_PX = 512;

/**
 * `takePhoto` and `choosePhoto` resolve to `{status: 'picked', bytes}` with a cropped and resized JPEG, or to
 * `{status: 'cancelled' | 'denied'}`.
 */
export function createPhotoPicker(photoFiles) {
  async function readResizedBytes(uri) {
    const image = await ImageManipulator.manipulate(uri).resize({ width: PHOTO_WIDTH_PX }).renderAsync();
    const resizedFile = await image.saveAsync(SAVE_OPTIONS);
    return photoFiles.readBytes(resizedFile.uri).finally(() => photoFiles.deleteFile(resizedFile.uri));
  }

  async function pickPhoto(launchPicker) {
    const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
    if (canceled) {
      return { status: 'cancelled' };
    }
    // `uri` is a copy in the app's cache, never the user's original.
    const [{ uri }] = assets;
    const bytes = await readResizedBytes(uri).finally(() => photoFiles.deleteFile(uri));
    return { status: 'picked', bytes };
  }

  async function takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'denied' };
    }
    try {
      return await pickPhoto(launchCameraAsync);
    } catch (error) {
      // Before Android 10, launchCameraAsync also requests the storage permission.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') {
        return { status: 'denied' };
      }
      throw error;
    }
  }

  // The system's library picker needs no permission.
  return { takePhoto, choosePhoto: () => pickPhoto(launchImageLibraryAsync) };
}
