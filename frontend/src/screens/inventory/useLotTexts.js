import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** Returns the two functions that name a LotStatus: "Expires Mar 16" and "10 received Jan 4". */
export function useLotTexts() {
  const { t } = useTranslation('inventory');
  const { formatShortDate } = useFormatters();

  return {
    describeExpiry({ lot, isExpired }) {
      if (!lot.expiresOn) {
        return t('lot.noExpiry');
      }
      return t(isExpired ? 'lot.expiredOn' : 'lot.expiresOn', { date: formatShortDate(lot.expiresOn) });
    },
    describeReceipt: ({ lot }) =>
      t('lot.receipt', { count: lot.quantity, date: formatShortDate(lot.receivedOn) }),
  };
}
