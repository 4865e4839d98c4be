import { useTranslation } from 'react-i18next';

import { buildStatusEdits } from '../../domain/agendaEdits';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';

/** Returns `changeStatus(entity, record, status)`, which saves an agenda item's status and offers Undo. */
export function useChangeStatus() {
  const { t } = useTranslation('calendar');
  const saveWithFeedback = useSaveWithFeedback();

  return function changeStatus(entity, record, status) {
    const { edits, undoEdits } = buildStatusEdits(entity, record, status);
    return saveWithFeedback(edits, { message: t(`statusChanged.${status}`), undoEdits });
  };
}
