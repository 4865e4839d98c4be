import { createStore } from 'zustand/vanilla';

export const getDraftKey = ({ contactId, month }) => `${month}:${contactId}`;

/**
 * Creates the form state of Team points. `drafts` holds a PointsDraft for each changed input, in any month. It
 * is outside the rows, so that a draft outlives its recycled row and a keystroke renders only that row.
 */
export function createPointsDraftStore() {
  return createStore((set, get) => ({
    drafts: new Map(),
    /** The contact whose input takes the focus as soon as its row is mounted. */
    focusTargetId: null,
    isSaving: false,

    setDraft: (draft) => set({ drafts: new Map(get().drafts).set(getDraftKey(draft), draft) }),
    removeDraft(draft) {
      const drafts = new Map(get().drafts);
      drafts.delete(getDraftKey(draft));
      set({ drafts });
    },
    setFocusTarget: (contactId) => set({ focusTargetId: contactId }),
    setIsSaving: (isSaving) => set({ isSaving }),
  }));
}
