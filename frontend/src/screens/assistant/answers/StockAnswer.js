import { useTranslation } from 'react-i18next';

import { listMatches } from '../../../domain/chatActionDraft';
import { getProductStock } from '../../../domain/stock';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import MatchesCard from './MatchesCard';
import StockRow from './StockRow';

export default function StockAnswer({ query }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();

  function renderProduct(product) {
    const stock = getProductStock(records, product, today);
    const title = t('inStock', { unitCount: stock.onHandCount });
    return (
      <StockRow key={product.id} stock={stock} overline={product.name} title={title} chevron="forward" />
    );
  }

  return (
    <MatchesCard matches={listMatches(records, 'product', query.productIds)} renderMatch={renderProduct} />
  );
}
