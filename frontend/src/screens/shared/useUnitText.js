import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/**
 * Returns `getUnitText(key, count, values?)`, which translates a text about `count` units. It selects the
 * plural form and fills `{{unitCount}}` with the formatted number. The default namespace is `inventory`.
 */
export function useUnitText() {
  const { t } = useTranslation('inventory');
  const { formatNumber } = useFormatters();

  return function getUnitText(key, count, values) {
    return t(key, { count, unitCount: formatNumber(count), ...values });
  };
}
