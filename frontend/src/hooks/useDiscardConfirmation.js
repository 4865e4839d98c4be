import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Asks before the screen closes while `hasChanges`. Returns `closeScreen`, which closes it without asking. */
export function useDiscardConfirmation(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isClosingRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t('discardDialog.title'),
      message: t('discardDialog.message'),
      confirmLabel: t('discardDialog.confirm'),
      cancelLabel: t('discardDialog.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    isClosingRef.current = true;
    navigation.goBack();
  };
}
