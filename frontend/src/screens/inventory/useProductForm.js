import { useTranslation } from 'react-i18next';

import { buildProductEdits } from '../../domain/productEdits';
import { buildProductFormSchema } from '../../domain/validation/productSchema';
import { useBusiness } from '../../hooks/useBusiness';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatAmountInput } from '../../utils/currency';
import { useStockActions } from './useStockActions';

const DEFAULT_DAYS_PER_UNIT = 30;

/** Returns the result of useRecordForm for a product and its first lot. */
export function useProductForm({ newId, draft = {} } = {}) {
  const { t } = useTranslation('inventory');
  const { formatInput, localeTag } = useFormatters();
  const { generateId } = useServices();
  const { currency } = useBusiness();
  const today = useToday();
  const { buildAddStockAction } = useStockActions();
  const formatAmount = (amount) => (amount ? formatAmountInput(amount, currency, localeTag) : '');

  function getFeedback({ id, original, fields }) {
    // A caller that passes `newId` continues with the created product itself.
    const shouldOfferStock = !original && !fields.firstLot && !newId;
    return { message: t('productForm.saved'), actions: shouldOfferStock ? [buildAddStockAction(id)] : [] };
  }

  return useRecordForm({
    entity: 'product',
    schema: buildProductFormSchema({ localeTag, today }),
    getDefaultValues: (product = draft) => ({
      photoId: product.photoId ?? null,
      name: product.name ?? '',
      sku: product.sku ?? '',
      price: formatAmount(product.price),
      cost: formatAmount(product.cost),
      points: formatInput(product.points ?? '0'),
      daysPerUnit: formatInput(product.daysPerUnit ?? DEFAULT_DAYS_PER_UNIT),
      firstLot: { quantity: '0', expiresOn: '' },
    }),
    buildEdits: (submission) => buildProductEdits(submission, generateId()),
    getFeedback,
  });
}
