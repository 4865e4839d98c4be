import { compareValues, sumBy } from '../utils/collections';
import { getMonth, toEpochDay } from '../utils/dates';
import { createMemoCache } from '../utils/memoCache';
import { isRecentSupply } from './contactSupply';
import { sortByName, sortNewestFirst } from './ordering';
import { listRecords, listRecordsBy } from './records';
import { computeSupplies, getSupplyStatus } from './restock';

/**
 * @typedef {object} ConsumptionSummary Keeps its identity when another product's records change.
 * @property {object} product
 * @property {number} usedCount All units logged.
 * @property {string} lastIntakeDate
 * @property {import('./restock').SupplyStatus | null} supply Null when `daysPerUnit` is 0.
 * @property {boolean} isRestockPending False without a supply, and for one that ran out long ago.
 * @property {object[]} history The product's consumption records, newest first.
 */

const memoizeSummary = createMemoCache();

const listProductConsumptions = (records, product) =>
  listRecordsBy(records, 'consumption', 'productId', product.id);

function summarizeProduct(records, product, today) {
  const consumptions = listProductConsumptions(records, product);
  return memoizeSummary(product, [consumptions, today], () => {
    const history = sortNewestFirst(consumptions);
    const [supply] = computeSupplies(records, history);
    return {
      product,
      usedCount: sumBy(history, (consumption) => consumption.qty),
      lastIntakeDate: history[0].date,
      supply: supply ? getSupplyStatus(supply, today) : null,
      isRestockPending: Boolean(supply) && isRecentSupply(supply, toEpochDay(today)),
      history,
    };
  });
}

/** @returns {ConsumptionSummary[]} One for each product that the user has logged, soonest pending restock first. */
export function listConsumptionSummaries(records, today) {
  const isUsed = (product) => listProductConsumptions(records, product).length > 0;
  const getDaysLeft = (summary) => (summary.isRestockPending ? summary.supply.daysLeft : Infinity);
  return sortByName(listRecords(records, 'product').filter(isUsed))
    .map((product) => summarizeProduct(records, product, today))
    .sort((left, right) => compareValues(getDaysLeft(left), getDaysLeft(right)));
}

/** Returns the consumption records of every product in `summaries`, newest first. */
export function listConsumptionHistory(summaries) {
  return sortNewestFirst(summaries.flatMap((summary) => summary.history));
}

export function countUnitsUsedInMonth(consumptions, month) {
  return sumBy(consumptions, ({ date, qty }) => (getMonth(date) === month ? qty : 0));
}

/** Returns a supply for each product that the user has logged, from its last intake. */
export function listOwnSupplies(records) {
  return computeSupplies(records, listRecords(records, 'consumption'));
}
