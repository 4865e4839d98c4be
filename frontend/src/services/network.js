import { addEventListener, configure } from '@react-native-community/netinfo';

/** Reports whether the device has a connection. The sync engine determines whether the server answers. */
export function createNetwork(baseUrl) {
  // The default reachabilityUrl is a third party's address, which iOS would poll.
  configure({ reachabilityUrl: `${baseUrl}/healthz` });

  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
