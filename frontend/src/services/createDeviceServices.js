import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { addressBook } from './addressBook';
import { createApi } from './api/createApi';
import { appState } from './appState';
import { clock } from './clock';
import DateTimePicker from './DateTimePicker';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { linking } from './linking';
import { localization } from './localization';
import { createNetwork } from './network';
import { photoFiles } from './photoFiles';
import { createPhotoPicker } from './photoPicker';
import { createPushService } from './pushService';
import { systemAppearance } from './systemAppearance';
import { textSharing } from './textSharing';
import { tokenStorage } from './tokenStorage';

/** Returns the `services` prop of App on a phone. */
export function createDeviceServices({ apiUrl }) {
  return {
    addressBook,
    api: createApi(apiUrl),
    appState,
    clock,
    DateTimePicker,
    filePicker,
    fileSharing,
    generateId: randomUUID,
    haptics,
    keyValueStorage: AsyncStorage,
    linking,
    localization,
    network: createNetwork(apiUrl),
    photoFiles,
    photoPicker: createPhotoPicker(photoFiles),
    push: createPushService(),
    systemAppearance,
    textSharing,
    tokenStorage,
  };
}
