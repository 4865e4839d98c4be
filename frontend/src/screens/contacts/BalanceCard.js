import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '../../components';
import { getBalance } from '../../domain/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { isZeroDecimal } from '../../utils/decimal';
import BalanceActions from '../shared/BalanceActions';

/** What `contact` owes or has overpaid. A settled balance has no card. */
export default function BalanceCard({ contact }) {
  const { t } = useTranslation('contacts');
  const { formatCurrency, formatShortDate } = useFormatters();
  const records = useRecords();
  const { owedAmount, creditAmount, unpaidSales } = getBalance(records, contact.id);
  const hasDebt = unpaidSales.length > 0;

  if (!hasDebt && isZeroDecimal(creditAmount)) {
    return null;
  }
  return (
    <RowGroup dividerInset="none">
      {hasDebt ? (
        <ListRow
          leading={<IconTile icon="wallet-outline" tone="amber" />}
          title={t('owesAmount', { amount: formatCurrency(owedAmount) })}
          subtitle={t('balance.unpaidSales', {
            count: unpaidSales.length,
            date: formatShortDate(unpaidSales[0].sale.date),
          })}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="wallet-outline" tone="teal" />}
          title={t('balance.credit', { amount: formatCurrency(creditAmount) })}
          subtitle={t('balance.creditHint')}
        />
      )}
      <BalanceActions contact={contact} owedAmount={owedAmount} />
    </RowGroup>
  );
}
