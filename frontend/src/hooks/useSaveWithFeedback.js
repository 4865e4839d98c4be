import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveEdits } from './useSaveEdits';
import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';

/**
 * Returns `saveWithFeedback(edits, {message?, actions?, undoEdits?})`, which resolves to whether `edits` were
 * stored. It tells the user of a failure. After a success it shows `message` with `actions`, and Undo when
 * `undoEdits` is given.
 */
export function useSaveWithFeedback() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const saveEdits = useSaveEdits();
  const showSnackbar = useSnackbar();

  return useCallback(
    async function saveWithFeedback(edits, { message, actions = [], undoEdits } = {}) {
      try {
        await saveEdits(edits);
      } catch (error) {
        console.warn('saveEdits failed', error);
        showSnackbar({ message: t('saveFailed') });
        return false;
      }
      haptics.notifySuccess();
      if (message) {
        const undoActions = undoEdits
          ? [{ label: t('undo'), onPress: () => saveWithFeedback(undoEdits) }]
          : [];
        showSnackbar({ message, actions: [...actions, ...undoActions] });
      }
      return true;
    },
    [haptics, saveEdits, showSnackbar, t],
  );
}
