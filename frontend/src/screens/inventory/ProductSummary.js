import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import ProductTile from '../shared/ProductTile';

/** Names the product of a form in which it cannot be changed. */
export default function ProductSummary({ stock: { product, onHandCount } }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        leading={<ProductTile product={product} />}
        title={product.name}
        subtitle={t('inStock', { unitCount: onHandCount })}
      />
    </RowGroup>
  );
}
