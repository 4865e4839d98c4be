import { useTranslation } from 'react-i18next';

import { buildDelete } from '../domain/edits';
import { useConfirm } from './useConfirm';
import { useSaveWithFeedback } from './useSaveWithFeedback';

/**
 * Returns `deleteRecord({entity, id, title, message, deletedMessage})`, which asks with `title` and `message`
 * and resolves to whether the record was deleted.
 */
export function useConfirmedDelete() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const saveWithFeedback = useSaveWithFeedback();

  return async function deleteRecord({ entity, id, title, message, deletedMessage }) {
    const isConfirmed = await confirm({ title, message, confirmLabel: t('delete'), isDestructive: true });
    return isConfirmed && saveWithFeedback([buildDelete(entity, id)], { message: deletedMessage });
  };
}
