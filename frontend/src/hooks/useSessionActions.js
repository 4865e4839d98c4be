import { useContext } from 'react';

import { SessionContext } from '../providers/SessionProvider';

/** Returns the actions of sync/sessionController.js. Their identity never changes. */
export function useSessionActions() {
  return useContext(SessionContext).actions;
}
