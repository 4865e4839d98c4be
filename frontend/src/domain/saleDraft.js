/**
 * A draft is a saved sale or any part of one: `{contactId, date, source, lines: [{productId, qty, unitPrice}]}`.
 * The form and the chat both turn a draft into form values, and those into fields with one schema.
 */
import { formatAmountInput } from '../utils/currency';
import { getBusiness, getRecord } from './records';
import { getSalePayment } from './salePayment';
import { buildSaleLineSchema, buildSaleSchema } from './validation/saleSchema';

/** A saved line keeps its copied price, cost and points. A new line copies them from its product. */
export function buildLineValues(records, line, { localeTag, generateId }) {
  const product = getRecord(records, 'product', line.productId);
  const unitPrice = line.unitPrice ?? product?.price;
  return {
    // useFieldArray reserves the name `id`.
    lineId: line.id ?? generateId(),
    productId: product?.id ?? null,
    qty: String(line.qty ?? 1),
    unitPrice: unitPrice ? formatAmountInput(unitPrice, getBusiness(records).currency, localeTag) : '',
    unitCost: line.unitCost ?? product?.cost,
    points: line.points ?? product?.points,
  };
}

/**
 * Returns the form values of `draft`. By default a sale is dated today, paid in full and taken from stock.
 *
 * @param {{localeTag: string, today: string, generateId: () => string}} options
 */
export function buildSaleValues(records, draft, options) {
  const { currency } = getBusiness(records);
  const { paymentStatus, paidAmount } = getSalePayment(draft, currency);
  return {
    contactId: draft.contactId ?? null,
    date: draft.date ?? options.today,
    source: draft.source ?? 'manual',
    lines: (draft.lines ?? []).map((line) => buildLineValues(records, line, options)),
    deductsStock: draft.deductsStock ?? true,
    paymentStatus,
    paidAmount: paidAmount ? formatAmountInput(paidAmount, currency, options.localeTag) : '',
  };
}

/**
 * Validates `draft` as the form does, including the stock check.
 *
 * @param {{localeTag: string, today: string, generateId: () => string}} options
 * @returns {{fields?: object, issues: {path: Array<string | number>, message: string}[]}} `fields` is present
 *   when there are no issues.
 */
export function parseSaleDraft(records, draft, options) {
  const { data, error } = buildSaleSchema(records, options).safeParse(
    buildSaleValues(records, draft, options),
  );
  return { fields: data, issues: error?.issues ?? [] };
}

/** Returns the sale lines of those `lineValues` that are valid so far, for live totals. */
export function listValidLines(lineValues, localeTag) {
  const schema = buildSaleLineSchema(localeTag);
  return lineValues.flatMap((values) => schema.safeParse(values).data ?? []);
}
