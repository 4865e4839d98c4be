import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import StockBadges from '../shared/StockBadges';
import ProductCardFrame from './ProductCardFrame';
import UnitFigure from './UnitFigure';

/** @param {import('../../domain/stock').ProductStock} props.stock */
function ProductCard({ stock }) {
  const { t } = useTranslation('inventory');
  const { formatCurrency, formatShortDate } = useFormatters();
  const { product, onHandCount, nextExpiry } = stock;
  const expiryText =
    nextExpiry && preventLineBreaks(t('list.expiresOn', { date: formatShortDate(nextExpiry.date) }));

  return (
    <ProductCardFrame
      product={product}
      subtitle={joinDetails([formatCurrency(product.price), expiryText])}
      trailing={<UnitFigure unitCount={onHandCount} caption={t('list.inStock', { count: onHandCount })} />}
    >
      <StockBadges stock={stock} />
    </ProductCardFrame>
  );
}

export default memo(ProductCard);
