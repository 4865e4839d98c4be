import { useTranslation } from 'react-i18next';

import { getContactSummary } from '../../domain/contactSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween, getMonth } from '../../utils/dates';
import { isPositiveDecimal } from '../../utils/decimal';

/**
 * A contact's three key figures, as the children of a tile row.
 * @param {ElementType} props.as HeaderTile or StatTile.
 */
export default function ContactFigures({ as: Tile, contact }) {
  const { t } = useTranslation('contacts');
  const { formatNumber, formatShortCurrency, formatShortMonthName } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const summary = getContactSummary(records, contact.id, today);

  function describeDayCount(dayCount) {
    if (dayCount === null) {
      return t('figures.never');
    }
    return dayCount <= 0 ? t('common:today') : t('common:dayCount', { count: dayCount });
  }

  const boughtTile = <Tile label={t('figures.bought')} value={formatShortCurrency(summary.boughtAmount)} />;
  const hasOnlySales = summary.daysSinceContact === null && summary.lastSaleDate !== null;
  const activityTile = hasOnlySales ? (
    <Tile
      label={t('figures.lastSale')}
      value={describeDayCount(countDaysBetween(summary.lastSaleDate, today))}
    />
  ) : (
    <Tile label={t('figures.lastContact')} value={describeDayCount(summary.daysSinceContact)} />
  );

  if (contact.type === 'partner') {
    return (
      <>
        <Tile
          label={t('figures.points', { month: formatShortMonthName(getMonth(today)) })}
          value={formatNumber(summary.monthlyPoints ?? 0)}
        />
        {boughtTile}
        {activityTile}
      </>
    );
  }
  return (
    <>
      {boughtTile}
      {isPositiveDecimal(summary.creditAmount) ? (
        <Tile label={t('figures.credit')} value={formatShortCurrency(summary.creditAmount)} />
      ) : (
        <Tile label={t('figures.owes')} value={formatShortCurrency(summary.owedAmount)} />
      )}
      {activityTile}
    </>
  );
}
