import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useBusinessStore } from './useBusinessStore';

/** Selects from the state in store/businessStore.js. The result is compared shallowly. */
export function useSyncStatus(selector) {
  return useStore(useBusinessStore(), useShallow(selector));
}
