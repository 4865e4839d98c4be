import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListRow, RowGroup, StatTile, TileRow } from '../../components';
import { spacing } from '../../constants/theme';
import { getReceivables } from '../../domain/balances';
import { getMonthTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { isNegativeDecimal } from '../../utils/decimal';

/** The totals of `month` when it has sales, and the link to Owed to you when anyone owes. */
export default function MonthSummary({ month }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, formatNumber, formatShortCurrency } = useFormatters();
  const navigation = useNavigation();
  const records = useRecords();
  const { amount, points, profit, saleCount } = getMonthTotals(records, month);
  const { totalAmount: owedAmount, debtors } = getReceivables(records);

  return (
    <View style={styles.summary}>
      {saleCount > 0 && (
        <TileRow>
          <StatTile label={t('list.saleCount', { count: saleCount })} value={formatShortCurrency(amount)} />
          <StatTile label={t('points')} value={formatNumber(points)} />
          <StatTile
            label={t('profit')}
            value={formatShortCurrency(profit)}
            valueColor={isNegativeDecimal(profit) ? 'error' : 'success'}
          />
        </TileRow>
      )}
      {debtors.length > 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="wallet-outline" tone="amber" />}
            title={t('payments:receivables.title')}
            subtitle={t('payments:receivables.debtorCount', { count: debtors.length })}
            trailing={formatCurrency(owedAmount)}
            chevron="forward"
            onPress={() => navigation.navigate('Receivables')}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.cardGap },
});
