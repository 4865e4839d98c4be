import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildAdjustmentSchema } from '../../domain/validation/adjustmentSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecord';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useToday';
import { useProductStock } from './useProductStock';

/**
 * Returns the result of useRecordForm, with the product's `stock` and the `lotStatus` of the chosen lot.
 * `lotStatus` is undefined when the adjustment or its lot has been deleted.
 */
export function useAdjustmentForm({ id, draft = {} }) {
  const { t } = useTranslation('inventory');
  const { formatInput, localeTag } = useFormatters();
  const today = useToday();
  const savedAdjustment = useRecord('stockAdjustment', id);
  const initialLot = useRecord('stockLot', (savedAdjustment ?? draft).lotId);
  const stock = useProductStock(initialLot?.productId);
  const lots = stock?.lots ?? [];

  const form = useRecordForm({
    entity: 'stockAdjustment',
    schema: buildAdjustmentSchema({ localeTag, today, lots, savedAdjustment }),
    getDefaultValues: ({ lotId, reason, qty, date = today } = draft) => ({
      lotId,
      reason,
      qty: formatInput(qty),
      date,
    }),
    getFeedback: () => ({ message: t('adjustment.saved') }),
  });
  const lotId = useWatch({ control: form.control, name: 'lotId' });
  return { ...form, stock, lotStatus: lots.find((status) => status.lot.id === lotId) };
}
