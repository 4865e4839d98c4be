import { useTranslation } from 'react-i18next';

import { computeTotals } from '../../domain/saleTotals';
import { useFormatters } from '../../hooks/useFormatters';

/**
 * The points and profit of `sale`, as the children of a tile row.
 * @param {ElementType} props.as HeaderTile or StatTile.
 */
export default function SaleFigures({ as: Tile, sale }) {
  const { t } = useTranslation('sales');
  const { formatCurrency, formatNumber } = useFormatters();
  const { points, profit } = computeTotals(sale.lines);

  return (
    <>
      <Tile label={t('points')} value={formatNumber(points)} />
      <Tile label={t('profit')} value={formatCurrency(profit)} />
    </>
  );
}
