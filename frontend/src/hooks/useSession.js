import { useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SessionContext } from '../providers/SessionProvider';

/** Selects from the state in store/sessionStore.js. The result is compared shallowly. */
export function useSession(selector) {
  return useStore(useContext(SessionContext).store, useShallow(selector));
}
