import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** Returns `describePoints(points)`, which gives "1 point" or "1,620 points". */
export function usePointsText() {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatters();

  return function describePoints(points) {
    return t('points', { count: Number(points), points: formatNumber(points) });
  };
}
