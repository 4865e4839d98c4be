import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { computeTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecord';
import ProductTile from '../shared/ProductTile';

export default function LineRow({ line }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, formatNumber } = useFormatters();
  const product = useRecord('product', line.productId);

  return (
    <ListRow
      leading={<ProductTile product={product} />}
      title={product?.name ?? t('unknownProduct')}
      subtitle={`${formatNumber(line.qty)} × ${formatCurrency(line.unitPrice)}`}
      trailing={formatCurrency(computeTotals([line]).amount)}
    />
  );
}
