import { useBusinessState } from './useBusinessState';

const selectAll = (records) => records;

/**
 * Returns the snapshot that domain functions take, or `selector(snapshot)`, which must keep its identity for
 * one snapshot.
 */
export function useRecords(selector = selectAll) {
  return useBusinessState((state) => selector(state.records));
}
