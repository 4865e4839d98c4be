import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components';
import { joinDetails } from '../../utils/text';
import { useUnitText } from '../shared/useUnitText';
import ProductCardFrame from './ProductCardFrame';
import UnitFigure from './UnitFigure';

/** The props are the fields of an OrderItem, so an unchanged card skips rendering. */
function OrderCard({ product, clientUnitCount, ownUnitCount, onHandCount, orderCount }) {
  const { t } = useTranslation('inventory');
  const getUnitText = useUnitText();

  return (
    <ProductCardFrame
      product={product}
      subtitle={joinDetails([
        clientUnitCount > 0 && getUnitText('order.forClients', clientUnitCount),
        ownUnitCount > 0 && getUnitText('order.forYou', ownUnitCount),
      ])}
      trailing={<UnitFigure unitCount={orderCount} caption={t('order.toOrder')} />}
    >
      <AppText variant="caption" color="textSecondary">
        {getUnitText('common:inStock', onHandCount)}
      </AppText>
    </ProductCardFrame>
  );
}

export default memo(OrderCard);
