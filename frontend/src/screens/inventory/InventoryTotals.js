import { useTranslation } from 'react-i18next';

import { getInventoryTotals } from '../../domain/inventory';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

/**
 * The units, cost and expiring lots of all stock, as the children of a tile row.
 * @param {ElementType} props.as HeaderTile or StatTile.
 */
export default function InventoryTotals({ as: Tile }) {
  const { t } = useTranslation('inventory');
  const { formatNumber, formatShortCurrency } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const { unitCount, costValue, expiringLotCount } = getInventoryTotals(records, today);

  return (
    <>
      <Tile label={t('totals.units')} value={formatNumber(unitCount)} />
      <Tile label={t('totals.costValue')} value={formatShortCurrency(costValue)} />
      <Tile label={t('filters.expiring')} value={t('totals.lotCount', { count: expiringLotCount })} />
    </>
  );
}
