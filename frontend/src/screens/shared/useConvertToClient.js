import { useTranslation } from 'react-i18next';

import { buildConvertToClientEdits } from '../../domain/contactEdits';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';

/** Returns `convertToClient(contact)`, which saves the change and offers Undo. */
export function useConvertToClient() {
  const { t } = useTranslation('contacts');
  const saveWithFeedback = useSaveWithFeedback();

  return function convertToClient(contact) {
    const { edits, undoEdits } = buildConvertToClientEdits(contact);
    return saveWithFeedback(edits, { message: t('convert.saved', { name: contact.name }), undoEdits });
  };
}
