import { useBusinessStore } from './useBusinessStore';
import { useSessionActions } from './useSessionActions';

/** `syncNow` never rejects. `retryChange` and `discardChange` take the id of a failed change. */
export function useSyncActions() {
  const { syncNow } = useSessionActions();
  const { retryChange, discardChange, discardUnreadableChanges } = useBusinessStore();
  return { syncNow, retryChange, discardChange, discardUnreadableChanges };
}
