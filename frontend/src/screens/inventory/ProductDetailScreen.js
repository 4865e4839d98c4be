import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import DeletedRecordScreen from '../shared/DeletedRecordScreen';
import EditedBy from '../shared/EditedBy';
import ProductHeader from './ProductHeader';
import ProductOverview from './ProductOverview';
import StockList from './StockList';
import { useProductStock } from './useProductStock';

/** Route params: `id`. */
export default function ProductDetailScreen({ route }) {
  const { t } = useTranslation('inventory');
  const stock = useProductStock(route.params.id);

  if (!stock) {
    return <DeletedRecordScreen title={t('product')} />;
  }
  return (
    <Screen>
      <ProductHeader stock={stock} />
      <StockList
        stock={stock}
        header={<ProductOverview stock={stock} />}
        ListFooterComponent={<EditedBy record={stock.product} />}
      />
    </Screen>
  );
}
