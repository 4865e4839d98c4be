import { useTranslation } from 'react-i18next';

import { parseValidationMessage } from '../domain/validation/fields';
import { useFormatters } from './useFormatters';

/** Returns a function that puts a message of domain/validation into the user's words. */
export function useValidationText() {
  const { t } = useTranslation('validation');
  const { formatNumber } = useFormatters();

  return function getValidationText(message) {
    const { code, limit = 0 } = parseValidationMessage(message);
    return t(code, { limit: formatNumber(limit) });
  };
}
