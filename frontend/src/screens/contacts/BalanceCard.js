import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, ListRow, RowGroup } from '../../components';
import { getBalance } from '../../domain/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { isZeroDecimal } from '../../utils/decimal';
import { useContactActions } from '../shared/useContactActions';

/** What `contact` owes or has overpaid. A settled balance has no card. */
export default function BalanceCard({ contact }) {
  const { t } = useTranslation('contacts');
  const { formatCurrency, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const records = useRecords();
  const { messageContact } = useContactActions();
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
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('balance.recordPayment')}
          onPress={() => navigation.navigate('PaymentForm', { draft: { contactId: contact.id } })}
          style={styles.action}
        />
        {hasDebt && (
          <Button
            variant="text"
            label={t('balance.sendReminder')}
            onPress={() => messageContact(contact, { reason: 'unpaidBalance', amount: owedAmount })}
            style={styles.action}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
