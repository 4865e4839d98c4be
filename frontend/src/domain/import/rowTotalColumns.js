/** A sales column named just "Price", "Cost" or "Points" can hold the value of one unit or of the whole row. */
import { MAX_FRACTION_DIGITS } from '../../constants/limits';
import {
  compareDecimals,
  divideDecimals,
  isZeroDecimal,
  multiplyDecimals,
  roundDecimal,
} from '../../utils/decimal';

/**
 * @typedef {object} RowTotalQuestion A column whose reading the user should confirm.
 * @property {string} fieldName
 * @property {{value: string, qty: number, productName: string}} example
 * @property {boolean} isRowTotal
 */

const PRODUCT_FIELDS_BY_SALE_FIELD = { unitPrice: 'price', unitCost: 'cost', points: 'points' };
const PER_UNIT_HEADER_PATTERN = /unit|unidad|each|\b[cp][./ ]*u\b/i;
// Allows for discounts and for older, lower prices.
const MIN_ROW_TOTAL_FRACTION = 0.7;

export function divideByQuantity(total, qty) {
  return roundDecimal(divideDecimals(total, qty), MAX_FRACTION_DIGITS);
}

/** Returns the fields whose header leaves that open. A price beside a total column is always per unit. */
export function listPossibleTotalFields(kind, headers, mapping) {
  if (kind !== 'sales') {
    return [];
  }
  return Object.keys(PRODUCT_FIELDS_BY_SALE_FIELD)
    .filter((fieldName) => mapping[fieldName].some((index) => !PER_UNIT_HEADER_PATTERN.test(headers[index])))
    .filter((fieldName) => fieldName !== 'unitPrice' || mapping.lineTotal.length === 0);
}

/** Only a row of several units, whose product has a value to compare with, tells the two readings apart. */
function listSamples(items, fieldName) {
  const productField = PRODUCT_FIELDS_BY_SALE_FIELD[fieldName];
  return items
    .filter(({ row }) => row.values.qty > 1 && row.values[fieldName] !== null)
    .filter(({ product }) => !isZeroDecimal(product[productField]))
    .map(({ row: { values }, product }) => ({
      value: values[fieldName],
      qty: values.qty,
      productName: product.name,
      expectedTotal: multiplyDecimals(product[productField], values.qty),
    }));
}

const isNearTotal = ({ value, expectedTotal }) =>
  Number(value) >= Number(expectedTotal) * MIN_ROW_TOTAL_FRACTION;
const isExactTotal = ({ value, expectedTotal }) => compareDecimals(value, expectedTotal) === 0;
const isTrueForMajority = (samples, predicate) => samples.filter(predicate).length > samples.length / 2;

/**
 * Asks about each column whose values are mostly near the quantity times the product's value. Until the user
 * answers, it is read as row totals only when most of them are exactly that.
 *
 * @param {{row: object, product: object}[]} items
 * @param {Record<string, boolean>} options.rowTotalAnswers The user's `isRowTotal`, by field name.
 * @returns {RowTotalQuestion[]}
 */
export function listRowTotalQuestions(items, { possibleTotalFields = [], rowTotalAnswers = {} }) {
  return possibleTotalFields
    .map((fieldName) => ({ fieldName, samples: listSamples(items, fieldName) }))
    .filter(({ samples }) => isTrueForMajority(samples, isNearTotal))
    .map(({ fieldName, samples }) => ({
      fieldName,
      example: samples.find(isNearTotal),
      isRowTotal: rowTotalAnswers[fieldName] ?? isTrueForMajority(samples, isExactTotal),
    }));
}

/** Returns `row` with a value per unit in each field that `questions` mark as a row total. */
export function convertRowTotals(row, questions) {
  const unitEntries = questions
    .filter(({ fieldName, isRowTotal }) => isRowTotal && row.values[fieldName] !== null)
    .map(({ fieldName }) => [fieldName, divideByQuantity(row.values[fieldName], row.values.qty)]);
  return { ...row, values: { ...row.values, ...Object.fromEntries(unitEntries) } };
}
