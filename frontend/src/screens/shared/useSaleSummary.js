import { useTranslation } from 'react-i18next';

import { getRecord, listRecords } from '../../domain/records';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';

/** Returns `describeSale(sale)`, which gives a text such as "2 Vanilla Shake, 1 more". */
export function useSaleSummary() {
  const { t } = useTranslation('sales');
  const { formatNumber } = useFormatters();
  const businessStore = useBusinessStore();
  // Subscribing only to products keeps other saves from rendering every sale row again.
  useRecords((records) => listRecords(records, 'product'));

  return function describeSale({ lines: [firstLine, ...otherLines] }) {
    const product = getRecord(businessStore.getState().records, 'product', firstLine.productId);
    return t('summary', {
      qty: formatNumber(firstLine.qty),
      name: product?.name ?? t('unknownProduct'),
      count: otherLines.length,
    });
  };
}
