import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ListRow } from '../../components';
import { computeTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { isPositiveDecimal } from '../../utils/decimal';
import ContactAvatar from '../shared/ContactAvatar';
import { useSaleSummary } from '../shared/useSaleSummary';

/** `contact` is undefined for a deleted contact. */
function SaleRow({ sale, contact, owedAmount }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, formatShortCurrency } = useFormatters();
  const navigation = useNavigation();
  const describeSale = useSaleSummary();

  return (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={contact?.name ?? t('common:deletedContact')}
      titleColor={contact ? 'text' : 'textSecondary'}
      subtitle={describeSale(sale)}
      trailing={formatCurrency(computeTotals(sale.lines).amount)}
      onPress={() => navigation.navigate('SaleDetail', { id: sale.id })}
    >
      {isPositiveDecimal(owedAmount) && (
        <Badge
          tone={contact ? 'amber' : 'gray'}
          label={t('unpaidAmount', { amount: formatShortCurrency(owedAmount) })}
          style={styles.badge}
        />
      )}
    </ListRow>
  );
}

export default memo(SaleRow);

const styles = StyleSheet.create({
  badge: { marginTop: 2 },
});
