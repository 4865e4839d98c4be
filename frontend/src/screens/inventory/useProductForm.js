import { useTranslation } from 'react-i18next';

import { buildProductEdits } from '../../domain/productEdits';
import { buildProductFormSchema } from '../../domain/validation/productSchema';
import { useBusiness } from '../../hooks/useBusiness';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatAmountInput } from '../../utils/currency';

const DEFAULT_DAYS_PER_UNIT = 30;

/** Returns the result of useRecordForm for a product and its first lot. */
export function useProductForm({ draft = {} } = {}) {
  const { t } = useTranslation('inventory');
  const { formatInput, localeTag } = useFormatters();
  const { generateId } = useServices();
  const { currency } = useBusiness();
  const today = useToday();
  const formatAmount = (amount) => (amount ? formatAmountInput(amount, currency, localeTag) : '');

  return useRecordForm({
    entity: 'product',
    schema: buildProductFormSchema({ localeTag, today }),
    getDefaultValues: (product = draft) => ({
      name: product.name ?? '',
      sku: product.sku ?? '',
      price: formatAmount(product.price),
      cost: formatAmount(product.cost),
      points: formatInput(product.points ?? '0'),
      daysPerUnit: formatInput(product.daysPerUnit ?? DEFAULT_DAYS_PER_UNIT),
      firstLot: { quantity: '0', expiresOn: '' },
    }),
    buildEdits: (submission) => buildProductEdits(submission, generateId()),
    getFeedback: () => ({ message: t('productForm.saved') }),
  });
}
