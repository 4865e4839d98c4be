import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { findLotToCount, findLotToWriteOff } from '../../domain/stock';
import { useArchiveActions } from './useArchiveActions';
import { useStockActions } from './useStockActions';

/** A banner for each state of a product that needs attention, with the action that resolves it. */
export default function StockNotices({ stock }) {
  const { t } = useTranslation('inventory');
  const { product, oversoldCount, expiredCount } = stock;
  const { restoreProduct } = useArchiveActions(product);
  const { buildAddStockAction, buildCountAction, buildWriteOffAction } = useStockActions();

  const lotToCount = findLotToCount(stock);
  const lotToWriteOff = findLotToWriteOff(stock);
  const oversoldAction = lotToCount ? buildCountAction(lotToCount) : buildAddStockAction(product.id);
  const writeOffAction = lotToWriteOff && buildWriteOffAction(lotToWriteOff);

  return (
    <>
      {product.archivedAt && (
        <Banner
          tone="blue"
          icon="archive"
          text={t('archive.notice')}
          actionLabel={t('archive.restore')}
          onPress={restoreProduct}
        />
      )}
      {oversoldCount > 0 && (
        <Banner
          icon="warning"
          text={t('detail.oversoldNotice', { count: oversoldCount })}
          actionLabel={t(lotToCount ? 'count.action' : 'detail.addStock')}
          onPress={oversoldAction.onPress}
        />
      )}
      {writeOffAction && (
        <Banner
          tone="red"
          icon="alert-circle"
          text={t('detail.expiredNotice', { count: expiredCount })}
          actionLabel={writeOffAction.label}
          onPress={writeOffAction.onPress}
        />
      )}
    </>
  );
}
