/** The rules that involve several fields of a row. `readings` has a FieldReading for each field name. */
import { compareDecimals } from '../../utils/decimal';
import { freeTextField } from '../validation/fields';
import { validateValue } from './fieldReaders';
import { appendPhonesToNotes } from './phoneCells';
import { divideByQuantity } from './rowTotalColumns';

const UNPRICED_DISCOUNT = { discount: { error: { code: 'unpricedDiscount' } } };

function applyPersonRules(readings) {
  const { otherPhones = [] } = readings.phone;
  if (otherPhones.length === 0 || readings.notes?.error) {
    return readings;
  }
  return {
    ...readings,
    notes: validateValue(freeTextField, appendPhonesToNotes(readings.notes?.value, otherPhones)),
  };
}

function applyProductRules(readings, { today }) {
  const { quantity, expiresOn } = readings;
  const isExpiredLot = quantity.value > 0 && expiresOn.value && expiresOn.value < today;
  return isExpiredLot ? { ...readings, expiresOn: { error: { code: 'pastDate' } } } : readings;
}

/** The row total is used, and so validated, only where the unit price is missing or discounted. */
function readPaidPrice({ qty, unitPrice, lineTotal, discount }, mapping) {
  const hasPrice = unitPrice.value !== null;
  if (qty.error || unitPrice.error || (hasPrice && !discount.value)) {
    return { unitPrice };
  }
  if (lineTotal.error) {
    return { lineTotal };
  }
  if (lineTotal.value !== null) {
    const paidPrice = divideByQuantity(lineTotal.value, qty.value);
    // A total above the list price includes tax, shipping or other rows.
    const isAbovePrice = hasPrice && compareDecimals(paidPrice, unitPrice.value) > 0;
    return isAbovePrice ? UNPRICED_DISCOUNT : { unitPrice: { value: paidPrice } };
  }
  if (discount.value) {
    return UNPRICED_DISCOUNT;
  }
  // Another row's total may include this product, so its list price could count it twice.
  const hasOnlyTotals = mapping.lineTotal.length > 0 && mapping.unitPrice.length === 0;
  return hasOnlyTotals ? { lineTotal: { error: { code: 'required' } } } : { unitPrice };
}

function applySaleRules({ lineTotal, ...readings }, { mapping }) {
  const qty = readings.qty.value === null ? { value: 1 } : readings.qty;
  return { ...readings, qty, ...readPaidPrice({ ...readings, qty, lineTotal }, mapping) };
}

const RULES_BY_KIND = {
  contacts: applyPersonRules,
  partners: applyPersonRules,
  products: applyProductRules,
  sales: applySaleRules,
};

/** @param {{mapping: object, today: string}} context */
export function applyRowRules(kind, readings, context) {
  return RULES_BY_KIND[kind](readings, context);
}
