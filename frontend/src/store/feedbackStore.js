import { createStore } from 'zustand/vanilla';

/** Creates the state behind the snackbar and the confirmation dialog. At most one of each is shown. */
export function createFeedbackStore() {
  let lastSnackbarId = 0;

  return createStore((set, get) => {
    function addEntry(listName, entry) {
      set((state) => ({ [listName]: [...state[listName], entry] }));
      return () => set((state) => ({ [listName]: state[listName].filter((other) => other !== entry) }));
    }

    return {
      snackbar: null,
      confirmation: null,
      hostIds: [],
      bottomBars: [],

      showSnackbar({ message, actions = [] }) {
        lastSnackbarId += 1;
        set({ snackbar: { id: lastSnackbarId, message, actions } });
      },
      dismissSnackbar(id) {
        if (get().snackbar?.id === id) {
          set({ snackbar: null });
        }
      },

      confirm(options) {
        get().resolveConfirmation(false);
        return new Promise((resolve) => set({ confirmation: { options, resolve } }));
      },
      resolveConfirmation(isConfirmed) {
        get().confirmation?.resolve(isConfirmed);
        set({ confirmation: null });
      },

      clearFeedback() {
        get().resolveConfirmation(false);
        set({ snackbar: null });
      },

      // Both return the function that removes the registration.
      registerHost(hostId) {
        // The current snackbar belongs to the screen that the new host covers.
        set({ snackbar: null });
        return addEntry('hostIds', hostId);
      },
      registerBottomBar: (height) => addEntry('bottomBars', { height }),
    };
  });
}
