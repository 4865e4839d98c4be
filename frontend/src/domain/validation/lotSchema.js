import { z } from 'zod';

import { buildPastDateField, buildQuantityField, dateField, selectionField } from './fields';

// An expiry value is a date, null for a lot that does not expire, or '' until the user has chosen.
const expiryDateField = z.string().min(1, 'inventory:validation.expiryRequired').pipe(dateField);

function buildNewExpiryField(today) {
  return expiryDateField.refine((date) => date >= today, 'pastDate').nullable();
}

/** Only a new lot refuses a past expiry date, so that the date of a saved lot can be corrected. */
export function buildLotSchema({ localeTag, today, isNew }) {
  return z
    .object({
      productId: selectionField,
      quantity: buildQuantityField(localeTag),
      expiresOn: isNew ? buildNewExpiryField(today) : expiryDateField.nullable(),
      receivedOn: buildPastDateField(today),
    })
    .refine(({ expiresOn, receivedOn }) => !expiresOn || expiresOn >= receivedOn, {
      path: ['expiresOn'],
      message: 'inventory:validation.expiryBeforeReceipt',
    });
}

/** Yields the fields of a lot received `today`, or null when `quantity` is blank or 0. */
export function buildFirstLotSchema({ localeTag, today }) {
  const lotSchema = z
    .object({ quantity: buildQuantityField(localeTag), expiresOn: buildNewExpiryField(today) })
    .transform((lot) => ({ ...lot, receivedOn: today }));
  return z.preprocess((values) => (Number(values.quantity) === 0 ? null : values), lotSchema.nullable());
}
