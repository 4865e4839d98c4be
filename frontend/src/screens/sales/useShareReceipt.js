import { useTranslation } from 'react-i18next';

import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { buildReceiptText } from './receiptText';

/** Returns `shareReceipt(sale)`, which opens the system share sheet. */
export function useShareReceipt() {
  const { t } = useTranslation('sales');
  const { textSharing } = useServices();
  const formatters = useFormatters();
  const businessStore = useBusinessStore();
  const showSnackbar = useSnackbar();

  return async function shareReceipt(sale) {
    const text = buildReceiptText(businessStore.getState().records, sale, { t, formatters });
    try {
      await textSharing.shareText(text);
    } catch (error) {
      console.warn('shareText failed', error);
      showSnackbar({ message: t('detail.shareFailed') });
    }
  };
}
