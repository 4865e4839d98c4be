import { addressBook } from './addressBook';
import DateTimePicker from './DateTimePicker';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { linking } from './linking';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { push } from './push';
import { systemAppearance } from './systemAppearance';
import { textSharing } from './textSharing';
import { tokenStorage } from './tokenStorage';

/** Replacements for the device services that do not work in a browser. */
export const browserStandIns = {
  addressBook,
  DateTimePicker,
  filePicker,
  fileSharing,
  linking,
  photoFiles,
  photoPicker,
  push,
  systemAppearance,
  textSharing,
  tokenStorage,
};
