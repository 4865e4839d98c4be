import { compareValues, sumBy } from '../utils/collections';
import { sortByName, sortNewestFirst } from './ordering';
import { listRecords, listRecordsBy } from './records';
import { computeSupplies, getSupplyStatus } from './restock';

/**
 * @typedef {object} ConsumptionSummary
 * @property {object} product
 * @property {number} usedCount All units logged.
 * @property {string} lastIntakeDate
 * @property {import('./restock').SupplyStatus | null} supply Null when `daysPerUnit` is 0.
 * @property {object[]} history The product's consumption records, newest first.
 */

function summarizeProduct(records, product, today) {
  const history = sortNewestFirst(listRecordsBy(records, 'consumption', 'productId', product.id));
  const [supply] = computeSupplies(records, history);
  return {
    product,
    usedCount: sumBy(history, (consumption) => consumption.qty),
    lastIntakeDate: history[0].date,
    supply: supply ? getSupplyStatus(supply, today) : null,
    history,
  };
}

/** @returns {ConsumptionSummary[]} One for each product that the user has logged, soonest restock first. */
export function listConsumptionSummaries(records, today) {
  const isUsed = (product) => listRecordsBy(records, 'consumption', 'productId', product.id).length > 0;
  const getDaysLeft = (summary) => summary.supply?.daysLeft ?? Infinity;
  return sortByName(listRecords(records, 'product').filter(isUsed))
    .map((product) => summarizeProduct(records, product, today))
    .sort((left, right) => compareValues(getDaysLeft(left), getDaysLeft(right)));
}

/** Returns a supply for each product that the user has logged, from its last intake. */
export function listOwnSupplies(records) {
  return computeSupplies(records, listRecords(records, 'consumption'));
}
