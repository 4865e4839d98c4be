import { generateTestId } from '../factories';
import { createFakeAppState } from './appState';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeNetwork } from './network';
import { createFakePhotoFiles } from './photoFiles';
import { createFakeTokenStorage } from './tokenStorage';

/** Returns the services that the store and the sync engine of one device need. */
export function createFakeSyncServices({ server, clock }) {
  const network = createFakeNetwork();
  return {
    api: server.createApi({ network }),
    appState: createFakeAppState(),
    clock,
    generateId: generateTestId,
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    photoFiles: createFakePhotoFiles(),
    tokenStorage: createFakeTokenStorage(),
  };
}
