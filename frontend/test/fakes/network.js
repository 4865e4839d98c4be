export function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },

    /** `false` is airplane mode. */
    setConnected(isNowConnected) {
      isConnected = isNowConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
