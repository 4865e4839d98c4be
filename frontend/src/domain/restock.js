import { weakMapMemoize } from 'reselect';

import { MAX_DATE } from '../constants/limits';
import { compareValues } from '../utils/collections';
import { fromEpochDay, toEpochDay } from '../utils/dates';
import { listRecords } from './records';

const MAX_RESTOCK_DAY = toEpochDay(MAX_DATE);

/**
 * @typedef {object} Supply The units of one product that a person last received.
 * @property {object} product
 * @property {string} date The date of the sale or intake.
 * @property {number} qty
 * @property {number} startDay `date` as an epoch day.
 * @property {number} restockDay The epoch day on which the units run out: `date + qty * daysPerUnit`.
 */

/**
 * @typedef {object} SupplyStatus A supply as of one day.
 * @property {object} product
 * @property {string} date
 * @property {number} qty
 * @property {string} restockDate
 * @property {number} daysLeft 0 on `restockDate` and negative after it.
 * @property {number} remainingRatio From 1 on `date` to 0 on `restockDate`.
 */

// To order looks up a product for each of tens of thousands of sale lines, for which getRecord is too slow.
const getProductsById = weakMapMemoize(
  (products) => new Map(products.map((product) => [product.id, product])),
);

function createSupply(product, { date, qty }) {
  const startDay = toEpochDay(date);
  // The largest valid qty and daysPerUnit exceed the range of Date.
  const restockDay = Math.min(startDay + qty * product.daysPerUnit, MAX_RESTOCK_DAY);
  return { product, date, qty, startDay, restockDay };
}

/**
 * Returns one supply for each product, from the entries of its latest date summed. A product whose
 * `daysPerUnit` is 0 has no supply.
 *
 * @param {{productId: string, date: string, qty: number}[]} entries Sale lines or consumption records.
 * @returns {Supply[]} In no defined order.
 */
export function computeSupplies(records, entries) {
  const latestByProductId = new Map();
  for (const { productId, date, qty } of entries) {
    const latest = latestByProductId.get(productId);
    if (!latest || date > latest.date) {
      latestByProductId.set(productId, { productId, date, qty });
    } else if (date === latest.date) {
      latest.qty += qty;
    }
  }

  const productsById = getProductsById(listRecords(records, 'product'));
  const supplies = [];
  for (const latest of latestByProductId.values()) {
    // During a paged pull, a sale can arrive before its product.
    const product = productsById.get(latest.productId);
    if (product && product.daysPerUnit > 0) {
      supplies.push(createSupply(product, latest));
    }
  }
  return supplies;
}

/** Orders supplies by restock date, soonest first. */
export function compareSupplies(left, right) {
  return left.restockDay - right.restockDay || compareValues(left.product.id, right.product.id);
}

/** Returns the epoch day on which `supply` becomes due, which is never before the supply started. */
export function getDueDay(supply, restockLeadDays) {
  return Math.max(supply.startDay, supply.restockDay - restockLeadDays);
}

/** @returns {SupplyStatus} */
export function getSupplyStatus({ product, date, qty, startDay, restockDay }, today) {
  const daysLeft = restockDay - toEpochDay(today);
  const remainingRatio = Math.min(1, Math.max(0, daysLeft / (restockDay - startDay)));
  return { product, date, qty, restockDate: fromEpochDay(restockDay), daysLeft, remainingRatio };
}
