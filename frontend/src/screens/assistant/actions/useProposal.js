import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildActionDraft } from '../../../domain/chatActionDraft';
import { buildActionStatusEdits, buildSelectionEdits, parseAction } from '../../../domain/chatActions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { useSaveWithFeedback } from '../../../hooks/useSaveWithFeedback';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { useValidationText } from '../../../hooks/useValidationText';
import { ACTION_TYPES } from './actionTypes';

/**
 * The state and handlers of an unconfirmed action card. As in a form, errors appear after the first Confirm.
 *
 * @param {(submission: object) => object} getFeedback Returns the options of saveWithFeedback.
 */
export function useProposal(message, getFeedback) {
  const { t } = useTranslation('assistant');
  const { localeTag } = useFormatters();
  const { generateId } = useServices();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const saveWithFeedback = useSaveWithFeedback();
  const getValidationText = useValidationText();
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Stays true after a success, because a second tap can arrive before the card is replaced.
  const isLockedRef = useRef(false);

  const action = message.proposedAction;
  const draft = buildActionDraft(records, action);
  const parseMessage = () => parseAction(records, message, { localeTag, today, generateId });
  const errors = isSubmitted ? parseMessage().errors : {};

  function getFieldProps(fieldName) {
    return {
      error: errors[fieldName] && getValidationText(errors[fieldName]),
      onChange: (value) => saveWithFeedback(buildSelectionEdits(message, fieldName, value)),
    };
  }

  async function saveOnce(edits, feedback) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    isLockedRef.current = await saveWithFeedback(edits, feedback);
  }

  async function confirmAction() {
    const { submission, edits } = parseMessage();
    setIsSubmitted(true);
    if (edits) {
      await saveOnce(edits, getFeedback(submission));
    }
  }

  function editAction() {
    const extraEdits = buildActionStatusEdits(message, 'confirmed');
    navigation.navigate(ACTION_TYPES[action.type].routeName, { draft, newId: message.id, extraEdits });
  }

  function discardAction() {
    const undoEdits = buildActionStatusEdits(message, 'proposed');
    return saveOnce(buildActionStatusEdits(message, 'discarded'), {
      message: t('action.discarded'),
      undoEdits,
    });
  }

  const hasErrors = Object.keys(errors).length > 0;
  return { action, draft, hasErrors, getFieldProps, confirmAction, editAction, discardAction };
}
