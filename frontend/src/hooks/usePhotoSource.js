import { useStore } from 'zustand';

import { useBusinessStore } from './useBusinessStore';

/** Returns the Image source of a photo, or undefined while its file is not on this device. It does no I/O. */
export function usePhotoSource(photoId) {
  const businessStore = useBusinessStore();
  const uri = useStore(businessStore, () => businessStore.photos.getUri(photoId));
  return uri && { uri };
}
