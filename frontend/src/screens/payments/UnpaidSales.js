import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, GroupLabel, IconTile, ListRow, RowGroup } from '../../components';
import { spacing } from '../../constants/theme';
import { findOwedAmount } from '../../domain/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { isZeroDecimal } from '../../utils/decimal';
import { useSaleSummary } from '../shared/useSaleSummary';

const MAX_ROW_COUNT = 10;

/** The sales that are unpaid in the balance `before` a payment, and what is left of each in the one `after`. */
export default function UnpaidSales({ before, after }) {
  const { t } = useTranslation('payments');
  const { formatShortCurrency, formatShortDate } = useFormatters();
  const describeSale = useSaleSummary();
  const saleCount = before.unpaidSales.length;

  function renderBadge(sale) {
    const remainingAmount = findOwedAmount(after, sale);
    if (isZeroDecimal(remainingAmount)) {
      return <Badge tone="teal" icon="checkmark" label={t('form.covered')} />;
    }
    return (
      <Badge tone="amber" label={t('form.remaining', { amount: formatShortCurrency(remainingAmount) })} />
    );
  }

  return (
    <View style={styles.section}>
      <GroupLabel label={t('form.unpaidSales')} detail={saleCount > 1 && t('form.oldestFirst')} />
      <RowGroup>
        {before.unpaidSales.slice(0, MAX_ROW_COUNT).map(({ sale }) => (
          <ListRow
            key={sale.id}
            leading={<IconTile icon="bag-handle-outline" tone="teal" />}
            title={t('form.saleOfDate', { date: formatShortDate(sale.date) })}
            subtitle={describeSale(sale)}
            trailing={renderBadge(sale)}
          />
        ))}
        {saleCount > MAX_ROW_COUNT && (
          <ListRow
            leading={<IconTile icon="ellipsis-horizontal" tone="gray" />}
            title={t('form.moreSales', { count: saleCount - MAX_ROW_COUNT })}
            titleColor="textSecondary"
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
});
