import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { formatDraft } from '../shared/messageDrafts';

const EXAMPLE_DETAILS = { contact: { name: 'Ana' }, amount: '20', time: '16:30' };

/** Returns `formatPreview(templateText)`, which fills the placeholders with example values. */
export function useTemplatePreview() {
  const { t } = useTranslation('messages');
  const formatters = useFormatters();

  return function formatPreview(templateText) {
    return formatDraft(templateText, { ...EXAMPLE_DETAILS, productName: t('exampleProduct') }, formatters);
  };
}
