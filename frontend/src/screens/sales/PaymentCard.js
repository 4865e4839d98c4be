import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, RowGroup } from '../../components';
import { getSaleBalance } from '../../domain/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { isPositiveDecimal, isZeroDecimal } from '../../utils/decimal';

/** What is still owed for `sale`. `contact` is undefined for a deleted contact, whose debt is written off. */
export default function PaymentCard({ sale, contact }) {
  const { t } = useTranslation('sales');
  const { formatCurrency } = useFormatters();
  const navigation = useNavigation();
  const { paidAmount, owedAmount } = getSaleBalance(useRecords(), sale);

  if (isZeroDecimal(owedAmount)) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon="checkmark-circle-outline" tone="teal" />}
          overline={t('payment')}
          title={t('paymentStatus.paid')}
        />
      </RowGroup>
    );
  }

  const paidText = isPositiveDecimal(paidAmount)
    ? t('detail.paidSoFar', { amount: formatCurrency(paidAmount) })
    : t('paymentStatus.unpaid');
  return (
    <RowGroup dividerInset="none">
      <ListRow
        leading={<IconTile icon="wallet-outline" tone={contact ? 'amber' : 'gray'} />}
        title={t(contact ? 'detail.stillOwed' : 'unpaidAmount', { amount: formatCurrency(owedAmount) })}
        subtitle={contact ? paidText : t('detail.writtenOff')}
      />
      {contact && (
        <Button
          variant="text"
          label={t('payments:recordPayment')}
          onPress={() => navigation.navigate('PaymentForm', { draft: { contactId: contact.id } })}
        />
      )}
    </RowGroup>
  );
}
