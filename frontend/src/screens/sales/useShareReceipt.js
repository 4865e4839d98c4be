import { useTranslation } from 'react-i18next';

import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useShareText } from '../shared/useShareText';
import { buildReceiptText } from './receiptText';

/** Returns `shareReceipt(sale)`, which opens the system share sheet. */
export function useShareReceipt() {
  const { t } = useTranslation('sales');
  const formatters = useFormatters();
  const businessStore = useBusinessStore();
  const shareText = useShareText();

  return function shareReceipt(sale) {
    const text = buildReceiptText(businessStore.getState().records, sale, { t, formatters });
    return shareText(text, t('detail.shareFailed'));
  };
}
