import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, IconTile, ListRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecord';
import { joinDetails } from '../../utils/text';
import { MOVEMENT_STYLES } from './movementStyles';

const ROUTE_NAMES_BY_ENTITY = {
  sale: 'SaleDetail',
  consumption: 'ConsumptionForm',
  stockAdjustment: 'AdjustmentForm',
};
const PREFIXES_BY_SIGN = { '-1': '−', 0: '', 1: '+' };

/** Opens the record behind a StockMovement, whose fields are the props, so that it can be corrected. */
function MovementRow({ entity, record, date, unitChange, onOpenLotMenu }) {
  const { t } = useTranslation('inventory');
  const { formatNumber, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const contact = useRecord('contact', record.contactId);
  const kind = entity === 'stockAdjustment' ? record.reason : entity;

  function getTitle() {
    switch (kind) {
      case 'sale':
        return contact?.name ?? t('common:deletedContact');
      case 'stockLot':
        return t('history.received');
      case 'consumption':
        return t('history.consumption');
      case 'count':
        return t('history.count', { count: record.qty });
      default:
        return t(`removal.reasons.${kind}`);
    }
  }

  function handlePress() {
    if (entity === 'stockLot') {
      onOpenLotMenu(record.id);
    } else {
      navigation.navigate(ROUTE_NAMES_BY_ENTITY[entity], { id: record.id });
    }
  }

  return (
    <ListRow
      leading={<IconTile {...MOVEMENT_STYLES[kind]} />}
      title={getTitle()}
      subtitle={joinDetails([formatShortDate(date), kind === 'sale' && t('history.sale')])}
      trailing={
        <AppText variant="section" color={unitChange > 0 ? 'success' : 'text'}>
          {PREFIXES_BY_SIGN[Math.sign(unitChange)] + formatNumber(Math.abs(unitChange))}
        </AppText>
      }
      onPress={handlePress}
    />
  );
}

export default memo(MovementRow);
