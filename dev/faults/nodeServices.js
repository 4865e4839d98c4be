import { randomUUID } from 'node:crypto';

import { createApi } from 'frontend/src/services/api/createApi';
import { clock } from 'frontend/src/services/clock';
import { createFakeAppState } from 'frontend/test/fakes/appState';
import { createFakeKeyValueStorage } from 'frontend/test/fakes/keyValueStorage';
import { createFakeNetwork } from 'frontend/test/fakes/network';
import { createFakePhotoFiles } from 'frontend/test/fakes/photoFiles';
import { createFakeTokenStorage } from 'frontend/test/fakes/tokenStorage';
import { WebSocket } from 'ws';

// Node 20 has no global WebSocket. Unlike the standard one, `ws` throws an error event that has no listener.
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => this.terminate());
  }
};

/** Returns the services of a phone that runs in Node: the app's real API client, with in-memory hardware. */
export function createNodeServices(apiUrl) {
  return {
    api: createApi(apiUrl),
    appState: createFakeAppState(),
    clock,
    generateId: randomUUID,
    keyValueStorage: createFakeKeyValueStorage(),
    network: createFakeNetwork(),
    photoFiles: createFakePhotoFiles(),
    tokenStorage: createFakeTokenStorage(),
  };
}
