import { useTranslation } from 'react-i18next';

import { getBalance } from '../../domain/balances';
import { listRecordsBy } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { isPositiveDecimal } from '../../utils/decimal';

/** Returns the dialog text that states the effect of the store's `discardChange` on a failed change. */
export function useDiscardMessage({ entity, op, payload }) {
  const { t } = useTranslation('sync', { keyPrefix: 'discard.messages' });
  const { formatCurrency } = useFormatters();
  const records = useRecords();
  const isNewContact = entity === 'contact' && op === 'create';

  if (!isNewContact || listRecordsBy(records, 'sale', 'contactId', payload.id).length === 0) {
    return t(op);
  }
  const { owedAmount } = getBalance(records, payload.id);
  return isPositiveDecimal(owedAmount)
    ? t('contactWithBalance', { amount: formatCurrency(owedAmount) })
    : t('contactWithSales');
}
