import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components';
import { parsePointsDrafts } from '../../domain/pointsDrafts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import { useServices } from '../../hooks/useServices';

/**
 * Saves every draft of `draftStore` and closes the screen. While drafts exist, leaving asks for confirmation.
 * @param {(draft: object) => void} props.onInvalidDraft Called, in place of saving, with the first invalid draft.
 */
export default function SavePointsButton({ draftStore, onInvalidDraft }) {
  const { t } = useTranslation('team');
  const { localeTag } = useFormatters();
  const { generateId } = useServices();
  const saveWithFeedback = useSaveWithFeedback();
  const records = useRecords();
  const draftCount = useStore(draftStore, (state) => state.drafts.size);
  const isSaving = useStore(draftStore, (state) => state.isSaving);
  const closeScreen = useDiscardConfirmation(draftCount > 0);

  async function saveDrafts() {
    const state = draftStore.getState();
    // The second tap of a double tap can arrive before the button renders as busy.
    if (state.isSaving) {
      return;
    }
    const drafts = [...state.drafts.values()];
    const { edits, invalidDraft } = parsePointsDrafts(records, drafts, { localeTag, generateId });
    if (invalidDraft) {
      onInvalidDraft(invalidDraft);
      return;
    }

    state.setIsSaving(true);
    if (await saveWithFeedback(edits, { message: t('teamPoints.saved') })) {
      closeScreen();
    } else {
      state.setIsSaving(false);
    }
  }

  return (
    <Button
      label={t('teamPoints.save', { count: draftCount })}
      isDisabled={draftCount === 0}
      isLoading={isSaving}
      onPress={saveDrafts}
    />
  );
}
