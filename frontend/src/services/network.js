import { addEventListener, configure } from '@react-native-community/netinfo';

/** Reports whether the device has a connection. The sync engine determines whether the server answers. */
export function createNetwork(baseUrl) {
  // The default reachabilityUrl is a third party's address, which iOS would poll.
  configure({ reachabilityUrl: `${baseUrl}/healthz` });

  return {
    /**
     * Also calls `listener` after a switch between Wi-Fi and mobile data, which breaks open sockets. netinfo's
     * other reports, such as a new signal strength, are skipped.
     */
    subscribe(listener) {
      let previousState = null;
      return addEventListener((state) => {
        if (state.isConnected !== previousState?.isConnected || state.type !== previousState.type) {
          previousState = state;
          listener(state.isConnected !== false);
        }
      });
    },
  };
}
