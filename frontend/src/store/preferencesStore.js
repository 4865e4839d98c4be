import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEFAULT_PREFERENCES = {
  /** 'system', 'en' or 'es' */
  language: 'system',
  /** 'system', 'light' or 'dark' */
  appearance: 'system',
  /** 'whatsapp', 'sms', or null until the first message */
  messageChannel: null,
  /** Whether the user hid Get started above My Day's cards */
  hasHiddenFirstSteps: false,
};

/**
 * Holds the settings that belong to this phone and are not synced. `persist.rehydrate()` loads them, and
 * `setState` returns the promise of its write.
 */
export function createPreferencesStore({ keyValueStorage }) {
  return createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => keyValueStorage),
      skipHydration: true,
    }),
  );
}
