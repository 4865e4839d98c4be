import { useStore } from 'zustand';

import { useBusinessStore } from './useBusinessStore';

/** Returns the unsent changes, oldest first, each with its `record` and, when it failed, its `error`. */
export function useQueuedChanges() {
  const businessStore = useBusinessStore();
  return useStore(businessStore, businessStore.listQueuedChanges);
}
