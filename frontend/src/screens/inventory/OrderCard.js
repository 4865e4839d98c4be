import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components';
import { joinDetails } from '../../utils/text';
import ProductCardFrame from './ProductCardFrame';
import UnitFigure from './UnitFigure';

/** The props are the fields of an OrderItem, so an unchanged card skips rendering. */
function OrderCard({ product, clientUnitCount, ownUnitCount, onHandCount, orderCount }) {
  const { t } = useTranslation('inventory');

  return (
    <ProductCardFrame
      product={product}
      subtitle={joinDetails([
        clientUnitCount > 0 && t('order.forClients', { count: clientUnitCount }),
        ownUnitCount > 0 && t('order.forYou', { count: ownUnitCount }),
      ])}
      trailing={<UnitFigure unitCount={orderCount} caption={t('order.toOrder')} />}
    >
      <AppText variant="caption" color="textSecondary">
        {t('common:inStock', { unitCount: onHandCount })}
      </AppText>
    </ProductCardFrame>
  );
}

export default memo(OrderCard);
