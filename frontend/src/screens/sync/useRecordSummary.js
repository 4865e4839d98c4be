import { useTranslation } from 'react-i18next';

import { getRecord } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import { useSaleSummary } from '../shared/useSaleSummary';

/** Returns one line that identifies `record`, such as "Ana Robles · 2 Vanilla Shake". `record` may be null. */
export function useRecordSummary(entity, record) {
  const { t } = useTranslation();
  const { formatCurrency, formatMonth, formatNumber } = useFormatters();
  const records = useRecords();
  const describeSale = useSaleSummary();

  const getContactName = (id) => id && (getRecord(records, 'contact', id)?.name ?? t('deletedContact'));
  const getProductName = (id) => getRecord(records, 'product', id)?.name;
  const formatUnits = (count) => t('sync:unitCount', { count });

  function listDetails() {
    switch (entity) {
      case 'sale':
        return [describeSale(record)];
      case 'payment':
        return [formatCurrency(record.amount)];
      case 'stockLot':
        return [getProductName(record.productId), formatUnits(record.quantity)];
      case 'stockAdjustment':
        return [
          getProductName(getRecord(records, 'stockLot', record.lotId)?.productId),
          formatUnits(record.qty),
        ];
      case 'consumption':
        return [getProductName(record.productId), formatUnits(record.qty)];
      case 'interaction':
        return [t(`contacts:interaction.kinds.${record.kind}`), record.text];
      case 'partnerPoints':
        return [formatMonth(record.month), formatNumber(record.points)];
      default:
        return [record.name ?? record.title ?? record.text];
    }
  }

  return record ? joinDetails([getContactName(record.contactId), ...listDetails()]) : '';
}
