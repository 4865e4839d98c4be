import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** Returns `getCountText(key, count)`, a plural translation with the count in the device's number format. */
export function useCountText() {
  const { t } = useTranslation('importExport');
  const { formatNumber } = useFormatters();
  return (key, count) => t(key, { count, countText: formatNumber(count) });
}
