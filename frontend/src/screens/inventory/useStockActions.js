import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MOVEMENT_STYLES } from './movementStyles';

/**
 * Returns builders of the actions that change stock, as props for an ActionTile or an ActionSheet row.
 * An action on a lot takes its LotStatus, and is disabled without one.
 */
export function useStockActions() {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();

  function buildAdjustmentAction(lotStatus, labelKey, draft) {
    return {
      ...MOVEMENT_STYLES[draft.reason],
      label: t(labelKey),
      isDisabled: !lotStatus,
      onPress: () => navigation.navigate('AdjustmentForm', { draft: { lotId: lotStatus.lot.id, ...draft } }),
    };
  }

  return {
    buildAddStockAction: (productId) => ({
      ...MOVEMENT_STYLES.stockLot,
      label: t('addStock'),
      onPress: () => navigation.navigate('LotForm', { draft: { productId } }),
    }),
    buildCountAction: (lotStatus) => buildAdjustmentAction(lotStatus, 'count.action', { reason: 'count' }),
    buildRemovalAction: (lotStatus) =>
      buildAdjustmentAction(lotStatus, 'removal.action', { reason: 'gift', qty: 1 }),
    buildWriteOffAction: (lotStatus) =>
      buildAdjustmentAction(lotStatus, 'removal.writeOff', {
        reason: 'expired',
        qty: lotStatus.remainingCount,
      }),
  };
}
