import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, ListRow } from '../../components';
import ExpiryBadge from '../shared/ExpiryBadge';
import UnitFigure from './UnitFigure';
import { useLotTexts } from './useLotTexts';

function selectLotTone({ remainingCount, isExpired }) {
  if (remainingCount === 0) {
    return 'gray';
  }
  return isExpired ? 'red' : 'teal';
}

/** @param {import('../../domain/stock').LotStatus} props.lotStatus */
function LotRow({ lotStatus, onOpenMenu }) {
  const { t } = useTranslation('inventory');
  const { describeExpiry, describeReceipt } = useLotTexts();
  const { lot, remainingCount, daysToExpiry, isExpiring } = lotStatus;

  return (
    <ListRow
      leading={<IconTile icon="layers-outline" tone={selectLotTone(lotStatus)} />}
      title={describeExpiry(lotStatus)}
      subtitle={describeReceipt(lotStatus)}
      trailing={<UnitFigure unitCount={remainingCount} caption={t('lot.left', { count: remainingCount })} />}
      chevron="forward"
      onPress={() => onOpenMenu(lot.id)}
    >
      {isExpiring && <ExpiryBadge daysToExpiry={daysToExpiry} style={styles.badge} />}
    </ListRow>
  );
}

export default memo(LotRow);

const styles = StyleSheet.create({
  badge: { marginTop: 2 },
});
