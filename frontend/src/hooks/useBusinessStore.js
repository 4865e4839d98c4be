import { useSession } from './useSession';

/** Returns the open business's store, to read `getState().records` in a handler without subscribing. */
export function useBusinessStore() {
  return useSession((session) => session.businessStore);
}
