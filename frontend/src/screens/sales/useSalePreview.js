import { useWatch } from 'react-hook-form';

import { getBusiness, getRecord } from '../../domain/records';
import { listValidLines } from '../../domain/saleDraft';
import { computeAmountDue } from '../../domain/salePayment';
import { countAvailableUnits, listStockShortages } from '../../domain/stock';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

/** Returns what follows from the values typed so far. A line with an invalid field is not in `lines`. */
export function useSalePreview({ control, id }) {
  const { localeTag } = useFormatters();
  const records = useRecords();
  const today = useToday();
  const [lineValues, deductsStock] = useWatch({ control, name: ['lines', 'deductsStock'] });
  const lines = listValidLines(lineValues, localeTag);
  // Also finds a new sale once it is saved, so that its own units show no shortage while the form closes.
  const savedSale = getRecord(records, 'sale', id);
  const shortages = listStockShortages(records, { lines, deductsStock }, today, savedSale);
  const shortageProductIds = shortages.map(({ productId }) => productId);

  /** Returns null when the sale does not use stock. */
  function getStockStatus(product) {
    if (!deductsStock) {
      return null;
    }
    return {
      availableCount: countAvailableUnits(records, product, today, savedSale),
      hasShortage: shortageProductIds.includes(product.id),
    };
  }

  return {
    lines,
    amountDue: computeAmountDue(lines, getBusiness(records).currency),
    shortageProductIds,
    getStockStatus,
  };
}
