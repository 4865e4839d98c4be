import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { TextField } from '../../components';
import { spacing } from '../../constants/theme';
import { buildPartnerPointsField } from '../../domain/validation/partnerPointsSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useValidationText } from '../../hooks/useValidationText';
import { getDraftKey } from './pointsDraftStore';

// Fits nine digits at the default text size.
const FIELD_WIDTH = 122;
const MAX_WIDTH_SCALE = 1.25;

/**
 * The input for the points of `contact` in `month`. It shows `savedPoints` until the user types a draft.
 * @param {string} [props.nextContactId] The contact whose input the return key focuses.
 */
export default function PointsInput({ draftStore, contact, month, savedPoints, nextContactId }) {
  const { t } = useTranslation('team');
  const { formatInput, localeTag } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const getValidationText = useValidationText();
  const inputRef = useRef(null);
  const target = { contactId: contact.id, month };
  const draft = useStore(draftStore, (state) => state.drafts.get(getDraftKey(target)));
  const isFocusTarget = useStore(draftStore, (state) => state.focusTargetId === contact.id);
  const { setDraft, removeDraft, setFocusTarget } = draftStore.getState();
  const savedText = formatInput(savedPoints);
  const issue = draft && buildPartnerPointsField(localeTag).safeParse(draft.text).error?.issues[0];

  useEffect(() => {
    if (isFocusTarget) {
      inputRef.current.focus();
      setFocusTarget(null);
    }
  }, [isFocusTarget, setFocusTarget]);

  return (
    <TextField
      ref={inputRef}
      label={t('teamPoints.inputLabel', { name: contact.name })}
      isLabelHidden
      placeholder={t('teamPoints.placeholder')}
      value={draft?.text ?? savedText}
      onChange={(text) => (text === savedText ? removeDraft(target) : setDraft({ ...target, text }))}
      error={issue && getValidationText(issue.message)}
      inputMode="decimal"
      selectTextOnFocus
      enterKeyHint={nextContactId ? 'next' : 'done'}
      submitBehavior={nextContactId ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => setFocusTarget(nextContactId)}
      style={[styles.field, { width: FIELD_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: spacing.cardGap, marginHorizontal: spacing.xs },
});
