import { z } from 'zod';

import { buildPastDateField, buildQuantityField, selectionField } from './fields';

export function buildConsumptionSchema({ localeTag, today }) {
  return z.object({
    productId: selectionField,
    qty: buildQuantityField(localeTag),
    date: buildPastDateField(today),
  });
}
