import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components';
import ExpiryBadge from './ExpiryBadge';

/** What needs attention in a ProductStock, as the children of a ListRow. */
export default function StockBadges({ stock: { onHandCount, oversoldCount, expiredCount, nextExpiry } }) {
  const { t } = useTranslation('inventory');
  const isOutOfStock = onHandCount === 0 && oversoldCount === 0;

  return (
    <>
      {nextExpiry?.isExpiring && (
        <ExpiryBadge
          unitCount={nextExpiry.unitCount}
          daysToExpiry={nextExpiry.daysToExpiry}
          style={styles.badge}
        />
      )}
      {expiredCount > 0 && (
        <Badge
          tone="red"
          icon="alert-circle"
          label={t('badges.expired', { count: expiredCount })}
          style={styles.badge}
        />
      )}
      {oversoldCount > 0 && (
        <Badge
          tone="amber"
          icon="warning"
          label={t('badges.oversold', { count: oversoldCount })}
          style={styles.badge}
        />
      )}
      {isOutOfStock && <Badge label={t('badges.outOfStock')} style={styles.badge} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: 2 },
});
