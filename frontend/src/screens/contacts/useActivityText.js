import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/dates';
import { usePointsText } from '../shared/usePointsText';

const PURCHASE_KEYS_BY_DAY_COUNT = { 0: 'boughtToday', 1: 'boughtYesterday' };

/** Returns the fact that a Contacts row shows: a partner's points, a client's last sale, or the last contact. */
export function useActivityText(type, { monthlyPoints, lastSaleDate, daysSinceContact }) {
  const { t } = useTranslation('contacts', { keyPrefix: 'activity' });
  const { formatShortDate } = useFormatters();
  const describePoints = usePointsText();
  const today = useToday();

  if (type === 'partner' && monthlyPoints !== null) {
    return describePoints(monthlyPoints);
  }
  if (type === 'client' && lastSaleDate !== null) {
    const key = PURCHASE_KEYS_BY_DAY_COUNT[countDaysBetween(lastSaleDate, today)] ?? 'boughtOn';
    return t(key, { date: formatShortDate(lastSaleDate) });
  }
  return daysSinceContact === null ? t('neverContacted') : t('contacted', { count: daysSinceContact });
}
