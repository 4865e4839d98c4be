import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_ASSISTANT_TEXT_LENGTH } from '../../constants/limits';
import { chatTextSchema } from '../../domain/validation/chatTextSchema';
import { useValidationText } from '../../hooks/useValidationText';
import { joinDetails } from '../../utils/text';

const MIN_COUNTER_LENGTH = 900;

/** The composer's text. `hint` and `error` are present only near and past the length limit. */
export function useMessageDraft(onSend) {
  const { t } = useTranslation('assistant');
  const getValidationText = useValidationText();
  const [text, setText] = useState('');
  const { success: isValid, data: validText, error } = chatTextSchema.safeParse(text);

  function getLengthFeedback() {
    const characterCount = Array.from(text.trim()).length;
    if (characterCount < MIN_COUNTER_LENGTH) {
      return {};
    }
    const hint = t('composer.characterCount', { characterCount, limit: MAX_ASSISTANT_TEXT_LENGTH });
    return { hint, error: error && joinDetails([hint, getValidationText(error.issues[0].message)]) };
  }

  async function sendText() {
    if (!isValid) {
      return;
    }
    // An action card does not fit above the keyboard.
    Keyboard.dismiss();
    setText('');
    const isStored = await onSend(validText);
    if (!isStored) {
      setText(text);
    }
  }

  return { text, setText, isValid, sendText, ...getLengthFeedback() };
}
