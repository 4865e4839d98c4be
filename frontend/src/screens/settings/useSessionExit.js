import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useRequestWithSnackbar } from '../shared/useRequestWithSnackbar';

/**
 * Returns `{send, isPending}`. `send` syncs, asks for confirmation with the count of changes still unsent, and
 * then runs a session action. `isPending` is false while the dialog is open.
 * @param {'signOut'|'leaveBusiness'|'deleteAccount'} actionName Also the key of the action's texts.
 */
export function useSessionExit(actionName) {
  const { t } = useTranslation('settings', { keyPrefix: actionName });
  const actions = useSessionActions();
  const businessStore = useBusinessStore();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmExit() {
    const { pendingChangeCount, failedChangeCount, unsentPhotoCount } = businessStore.getState();
    const count = pendingChangeCount + failedChangeCount + unsentPhotoCount;
    setIsDialogOpen(true);
    return confirm({
      title: t('title'),
      message: t('message', { count }),
      confirmLabel: t('label'),
      isDestructive: true,
    }).finally(() => setIsDialogOpen(false));
  }

  const { send, isPending } = useRequestWithSnackbar(async () => {
    if (businessStore.getState().pendingChangeCount > 0) {
      await actions.syncNow();
    }
    if (await confirmExit()) {
      await actions[actionName]();
      showSnackbar({ message: t('done') });
    }
  });

  return { send, isPending: isPending && !isDialogOpen };
}
