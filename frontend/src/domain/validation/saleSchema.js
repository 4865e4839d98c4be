import { z } from 'zod';

import { MAX_INTEGER_DIGITS, MAX_SALE_LINE_COUNT } from '../../constants/limits';
import { compareDecimals, isNegativeDecimal } from '../../utils/decimal';
import { getBusiness } from '../records';
import { computeAmountDue, computeUnpaidAmount } from '../salePayment';
import { listStockShortages } from '../stock';
import { buildDecimalField, buildPastDateField, buildQuantityField, selectionField } from './fields';

const AMOUNT_LIMIT = 10 ** MAX_INTEGER_DIGITS;

/** `unitCost` and `points` are not typed: a line keeps the values that it copied from its product. */
export function buildSaleLineSchema(localeTag) {
  return z
    .object({
      lineId: z.string(),
      productId: selectionField,
      qty: buildQuantityField(localeTag),
      unitPrice: buildDecimalField(localeTag),
      unitCost: z.string('selectionRequired'),
      points: z.string('selectionRequired'),
    })
    .transform(({ lineId, ...line }) => ({ id: lineId, ...line }));
}

function listStockIssues(records, sale, today, savedSale) {
  return listStockShortages(records, sale, today, savedSale).map(({ productId, availableCount }) => ({
    path: ['stock', productId],
    message: `sales:validation.onlyInStock:${availableCount}`,
  }));
}

function listPaymentIssues({ unpaidAmount }) {
  if (isNegativeDecimal(unpaidAmount)) {
    return [{ path: ['paidAmount'], message: 'sales:validation.paidExceedsTotal' }];
  }
  if (compareDecimals(unpaidAmount, AMOUNT_LIMIT) >= 0) {
    return [{ path: ['paymentStatus'], message: 'sales:validation.unpaidTooLarge' }];
  }
  return [];
}

/**
 * Turns the result of buildSaleValues into the fields of a sale. A stock shortage has the path
 * `['stock', productId]`, and is reported once every field is valid.
 *
 * @param {object} [options.savedSale] The stored version of an edited sale, whose units count as available.
 */
export function buildSaleSchema(records, { localeTag, today, savedSale }) {
  const schema = z.object({
    contactId: z.string('sales:validation.clientRequired'),
    date: buildPastDateField(today),
    source: z.enum(['manual', 'assistant']),
    lines: z
      .array(buildSaleLineSchema(localeTag))
      .min(1, 'sales:validation.linesRequired')
      .max(MAX_SALE_LINE_COUNT, `sales:validation.tooManyLines:${MAX_SALE_LINE_COUNT}`),
    deductsStock: z.boolean(),
  });

  function buildFields({ paymentStatus, paidAmount, ...values }, context) {
    const amountDue = computeAmountDue(values.lines, getBusiness(records).currency);
    const sale = { ...values, unpaidAmount: computeUnpaidAmount(amountDue, { paymentStatus, paidAmount }) };
    for (const issue of [...listStockIssues(records, sale, today, savedSale), ...listPaymentIssues(sale)]) {
      context.addIssue({ code: 'custom', ...issue });
    }
    return sale;
  }

  return z
    .discriminatedUnion('paymentStatus', [
      schema.extend({ paymentStatus: z.enum(['paid', 'unpaid']) }),
      schema.extend({ paymentStatus: z.literal('partial'), paidAmount: buildDecimalField(localeTag) }),
    ])
    .transform(buildFields);
}
