import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, DetailRow } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { isNegativeDecimal, subtractDecimals } from '../../utils/decimal';

export default function ProductFigures({ product: { price, cost, points, daysPerUnit } }) {
  const { t } = useTranslation('inventory');
  const { formatCurrency, formatNumber } = useFormatters();
  const unitProfit = subtractDecimals(price, cost);

  return (
    <Card style={styles.card}>
      <DetailRow label={t('fields.price')} value={formatCurrency(price)} />
      <DetailRow label={t('fields.cost')} value={formatCurrency(cost)} />
      <DetailRow
        label={t('detail.unitProfit')}
        value={formatCurrency(unitProfit)}
        valueColor={isNegativeDecimal(unitProfit) ? 'error' : 'success'}
      />
      <DetailRow label={t('fields.points')} value={formatNumber(points)} />
      <DetailRow
        label={t('detail.unitDuration')}
        value={daysPerUnit === 0 ? t('detail.noRestock') : t('common:dayCount', { count: daysPerUnit })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
