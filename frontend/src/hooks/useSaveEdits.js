import { useBusinessStore } from './useBusinessStore';

/** Returns `saveEdits(edits)`, which resolves once all edits are stored, or rejects and stores none. */
export function useSaveEdits() {
  return useBusinessStore().saveEdits;
}
