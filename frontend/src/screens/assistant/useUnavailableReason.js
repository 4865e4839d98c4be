import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Returns why no message can be sent, 'expired' or 'offline', or null when one can. */
export function useUnavailableReason() {
  const isExpired = useSession((session) => session.isExpired);
  const isOffline = useSyncStatus((status) => status.isOffline);

  if (isExpired) {
    return 'expired';
  }
  return isOffline ? 'offline' : null;
}
