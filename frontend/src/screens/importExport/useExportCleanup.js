import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** Deletes the app's copies of exported files once nobody is signed in, because they hold the whole business. */
export function useExportCleanup() {
  const { fileSharing } = useServices();
  const isSignedOut = useSession((session) => session.status === 'signedOut');

  useEffect(() => {
    if (isSignedOut) {
      fileSharing.deleteSharedFiles();
    }
  }, [fileSharing, isSignedOut]);
}
