import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { URGENT_EXPIRY_WARNING_DAYS } from '../../domain/stock';
import { useUnitText } from '../shared/useUnitText';

/** "3 expire in 6 days". `daysToExpiry` is 0 or more. */
export default function ExpiryBadge({ unitCount, daysToExpiry, style }) {
  const { t } = useTranslation('inventory');
  const getUnitText = useUnitText();
  const relativeDay = t('badges.relativeDay', { count: daysToExpiry });

  return (
    <Badge
      icon="time"
      tone={daysToExpiry <= URGENT_EXPIRY_WARNING_DAYS ? 'red' : 'amber'}
      label={getUnitText('badges.expiring', unitCount, { relativeDay })}
      style={style}
    />
  );
}
