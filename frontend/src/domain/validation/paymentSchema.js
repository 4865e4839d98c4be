import { z } from 'zod';

import { isPositiveDecimal } from '../../utils/decimal';
import { buildDecimalField, buildPastDateField } from './fields';

export function buildPaymentSchema({ localeTag, today }) {
  return z.object({
    contactId: z.string('payments:validation.contactRequired'),
    amount: buildDecimalField(localeTag).pipe(z.string().refine(isPositiveDecimal, 'positiveRequired')),
    date: buildPastDateField(today),
  });
}
