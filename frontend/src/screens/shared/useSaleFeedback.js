import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getRecord } from '../../domain/records';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useConvertToClient } from './useConvertToClient';

/**
 * Returns `getSaleFeedback({id, original, fields})`, which gives the options of saveWithFeedback. A sale to
 * a prospect offers Convert to client, and any other new sale offers View.
 */
export function useSaleFeedback() {
  const { t } = useTranslation('sales');
  const navigation = useNavigation();
  const businessStore = useBusinessStore();
  const convertToClient = useConvertToClient();

  return function getSaleFeedback({ id, original, fields }) {
    const contact = getRecord(businessStore.getState().records, 'contact', fields.contactId);
    const actions = [];
    if (contact?.type === 'prospect') {
      actions.push({ label: t('contacts:convert.action'), onPress: () => convertToClient(contact) });
    } else if (!original) {
      actions.push({ label: t('view'), onPress: () => navigation.navigate('SaleDetail', { id }) });
    }
    return { message: t('saved'), actions };
  };
}
