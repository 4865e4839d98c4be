import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

const READABLE_ACCESS_LEVELS = ['granted', 'limited'];

async function loadState(addressBook, prepareAccess) {
  try {
    await prepareAccess?.();
    const access = await addressBook.getAccess();
    const entries = READABLE_ACCESS_LEVELS.includes(access) ? await addressBook.listEntries() : [];
    return { status: access, entries };
  } catch (error) {
    console.warn('reading the address book failed', error);
    return { status: 'failed', entries: [] };
  }
}

/** Loads the phone's contacts. `status` is 'loading', 'failed', or an access level of the addressBook service. */
export function useAddressBook() {
  const { addressBook, appState } = useServices();
  const [state, setState] = useState({ status: 'loading', entries: [] });
  const reload = useCallback(() => loadState(addressBook).then(setState), [addressBook]);

  // The user can change the permission in the system settings and come back.
  useEffect(() => {
    reload();
    return appState.subscribeToForeground(reload);
  }, [appState, reload]);

  return {
    ...state,
    isReadable: READABLE_ACCESS_LEVELS.includes(state.status),
    reload,
    requestAccess: () => loadState(addressBook, addressBook.requestAccess).then(setState),
    extendLimitedAccess: () => loadState(addressBook, addressBook.extendLimitedAccess).then(setState),
  };
}
