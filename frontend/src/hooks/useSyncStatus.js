import { useShallow } from 'zustand/react/shallow';

import { useBusinessState } from './useBusinessState';

/** Selects from the state in store/businessStore.js. The result is compared shallowly. */
export function useSyncStatus(selector) {
  return useBusinessState(useShallow(selector));
}
