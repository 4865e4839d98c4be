import { useTranslation } from 'react-i18next';

import { getContactSummary } from '../../domain/contactSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { isPositiveDecimal } from '../../utils/decimal';

/**
 * A contact's total bought, balance and last contact, as the children of a tile row.
 * @param {ElementType} props.as HeaderTile or StatTile.
 */
export default function ContactFigures({ as: Tile, contact }) {
  const { t } = useTranslation('contacts');
  const { formatShortCurrency } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const summary = getContactSummary(records, contact.id, today);

  function describeLastContact(dayCount) {
    if (dayCount === null) {
      return t('figures.never');
    }
    return dayCount === 0 ? t('common:today') : t('common:dayCount', { count: dayCount });
  }

  return (
    <>
      <Tile label={t('figures.bought')} value={formatShortCurrency(summary.boughtAmount)} />
      {isPositiveDecimal(summary.creditAmount) ? (
        <Tile label={t('figures.credit')} value={formatShortCurrency(summary.creditAmount)} />
      ) : (
        <Tile label={t('figures.owes')} value={formatShortCurrency(summary.owedAmount)} />
      )}
      <Tile label={t('figures.lastContact')} value={describeLastContact(summary.daysSinceContact)} />
    </>
  );
}
