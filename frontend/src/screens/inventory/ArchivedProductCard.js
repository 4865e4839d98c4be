import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import ProductCardFrame from './ProductCardFrame';
import { useArchiveActions } from './useArchiveActions';

/** @param {import('../../domain/stock').ProductStock} props.stock */
function ArchivedProductCard({ stock: { product, onHandCount } }) {
  const { t } = useTranslation('inventory');
  const { restoreProduct } = useArchiveActions(product);

  return (
    <ProductCardFrame
      product={product}
      subtitle={t('common:inStock', { unitCount: onHandCount })}
      action={
        <Button
          variant="text"
          label={t('archive.restore')}
          accessibilityLabel={t('archive.restoreProduct', { name: product.name })}
          onPress={restoreProduct}
        />
      }
    />
  );
}

export default memo(ArchivedProductCard);
