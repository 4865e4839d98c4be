import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useBusinessStore } from './useBusinessStore';

const toPhotoChange = (photo) => ({ ...photo, op: 'photo', editedAt: photo.record.editedAt });

/**
 * Returns the unsent changes, oldest first, each with its `record` and, when it failed, its `error`. Unsent
 * photos follow them, with the `op` 'photo'.
 */
export function useQueuedChanges() {
  const businessStore = useBusinessStore();
  const changes = useStore(businessStore, businessStore.listQueuedChanges);
  const unsentPhotos = useStore(businessStore, useShallow(businessStore.photos.listUnsent));
  return [...changes, ...unsentPhotos.map(toPhotoChange)];
}
