import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { getSaleOwedAmount } from '../../../domain/balances';
import { computeTotals } from '../../../domain/saleTotals';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecords } from '../../../hooks/useRecords';
import { isPositiveDecimal } from '../../../utils/decimal';
import { joinDetails } from '../../../utils/text';
import { useSaleSummary } from '../../shared/useSaleSummary';

export default function SaleRow({ record: sale }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const describeSale = useSaleSummary();
  const owedAmount = useRecords((records) => getSaleOwedAmount(records, sale));
  const unpaidText =
    isPositiveDecimal(owedAmount) && t('unpaidAmount', { amount: formatCurrency(owedAmount) });

  return (
    <ListRow
      leading={<IconTile icon="bag-handle-outline" tone="teal" />}
      title={describeSale(sale)}
      subtitle={joinDetails([formatShortDate(sale.date), unpaidText])}
      trailing={formatCurrency(computeTotals(sale.lines).amount)}
      onPress={() => navigation.navigate('SaleDetail', { id: sale.id })}
    />
  );
}
