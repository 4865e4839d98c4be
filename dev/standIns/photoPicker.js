import { createPhotoPicker } from 'frontend/src/services/photoPicker';

import { photoFiles } from './photoFiles';

const CAMERA_ACCESS_KEY = 'standIn.cameraAccess';

const { choosePhoto, takePhoto } = createPhotoPicker(photoFiles);

/** The app's picker on the browser's files. Set CAMERA_ACCESS_KEY in localStorage to 'denied' to see that state. */
export const photoPicker = {
  choosePhoto,
  takePhoto: async () =>
    localStorage.getItem(CAMERA_ACCESS_KEY) === 'denied' ? { status: 'denied' } : takePhoto(),
};
