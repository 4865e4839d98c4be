import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { URGENT_EXPIRY_WARNING_DAYS } from '../../domain/stock';
import { capitalizeText } from '../../utils/text';

/** "3 expire in 6 days", or "In 6 days" without `unitCount`. `daysToExpiry` is 0 or more. */
export default function ExpiryBadge({ unitCount, daysToExpiry, style }) {
  const { t } = useTranslation('inventory');
  const relativeDay = t('badges.relativeDay', { count: daysToExpiry });

  return (
    <Badge
      icon="time"
      tone={daysToExpiry <= URGENT_EXPIRY_WARNING_DAYS ? 'red' : 'amber'}
      label={
        unitCount ? t('badges.expiring', { count: unitCount, relativeDay }) : capitalizeText(relativeDay)
      }
      style={style}
    />
  );
}
