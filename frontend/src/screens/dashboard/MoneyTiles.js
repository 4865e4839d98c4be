import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatTile, TileRow } from '../../components';
import { getReceivables } from '../../domain/balances';
import { getMonthTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { isNegativeDecimal } from '../../utils/decimal';

/** The profit and sales of `month`, and the amount that is owed now, from any month. */
export default function MoneyTiles({ month }) {
  const { t } = useTranslation('dashboard');
  const { formatShortCurrency } = useFormatters();
  const navigation = useNavigation();
  const records = useRecords();
  const { amount, profit } = getMonthTotals(records, month);
  const openSales = () => navigation.navigate('Sales', { month });

  return (
    <TileRow>
      <StatTile
        label={t('tiles.profit')}
        value={formatShortCurrency(profit)}
        valueColor={isNegativeDecimal(profit) ? 'error' : 'text'}
        onPress={openSales}
      />
      <StatTile label={t('tiles.sales')} value={formatShortCurrency(amount)} onPress={openSales} />
      <StatTile
        label={t('tiles.owed')}
        value={formatShortCurrency(getReceivables(records).totalAmount)}
        onPress={() => navigation.navigate('Receivables')}
      />
    </TileRow>
  );
}
