import { useTranslation } from 'react-i18next';

import { buildArchiveEdits } from '../../domain/productEdits';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import { useServices } from '../../hooks/useServices';
import { toIsoString } from '../../utils/dates';

/** Returns `archiveProduct` and `restoreProduct`. Both offer Undo. */
export function useArchiveActions(product) {
  const { t } = useTranslation('inventory');
  const { clock } = useServices();
  const saveWithFeedback = useSaveWithFeedback();

  function saveArchivedAt(archivedAt, message) {
    const { edits, undoEdits } = buildArchiveEdits(product, archivedAt);
    return saveWithFeedback(edits, { message, undoEdits });
  }

  return {
    archiveProduct: () => saveArchivedAt(toIsoString(clock.getTime()), t('archive.archived')),
    restoreProduct: () => saveArchivedAt(null, t('archive.restored')),
  };
}
