import { sumBy } from '../utils/collections';
import { countDaysBetween } from '../utils/dates';
import { createMemoCache } from '../utils/memoCache';
import { compareChronologically } from './ordering';
import { getRecord, listRecordsBy } from './records';
import { countProductUnits, isSellableOn, replayStock } from './stockReplay';

export const EXPIRY_WARNING_DAYS = 30;
export const URGENT_EXPIRY_WARNING_DAYS = 7;

/**
 * @typedef {object} LotStatus
 * @property {object} lot
 * @property {number} remainingCount
 * @property {number | null} daysToExpiry 0 on the expiry day, negative after it, null without an expiry date.
 * @property {boolean} isSellable Has units, has been received and has not expired.
 * @property {boolean} isExpiring Has units and expires within EXPIRY_WARNING_DAYS.
 * @property {boolean} isExpired
 * @property {boolean} isDeletable Nothing has been deducted from it.
 */

/**
 * @typedef {object} ProductStock Keeps its identity when another product's records change.
 * @property {object} product
 * @property {LotStatus[]} lots Earliest expiry first, including empty lots.
 * @property {number} onHandCount Sellable units.
 * @property {number} expiredCount Expired units that have not been written off.
 * @property {number} oversoldCount Sold units that no lot covers.
 * @property {number} expiringLotCount
 * @property {{date: string, daysToExpiry: number, unitCount: number, isExpiring: boolean} | null} nextExpiry
 *   The unexpired units that expire first.
 * @property {import('./stockReplay').StockMovement[]} history Newest first.
 */

function getLotStatus({ lot, remainingCount, hasDeductions }, today) {
  const hasUnits = remainingCount > 0;
  const hasExpiry = Boolean(lot.expiresOn);
  const daysToExpiry = hasExpiry ? countDaysBetween(today, lot.expiresOn) : null;
  const isExpired = hasExpiry && daysToExpiry < 0;
  return {
    lot,
    remainingCount,
    daysToExpiry,
    isSellable: hasUnits && isSellableOn(lot, today),
    isExpiring: hasUnits && hasExpiry && !isExpired && daysToExpiry <= EXPIRY_WARNING_DAYS,
    isExpired,
    isDeletable: !hasDeductions,
  };
}

function countRemainingUnits(lots, isIncluded) {
  return sumBy(lots.filter(isIncluded), (status) => status.remainingCount);
}

function getNextExpiry(lots) {
  const next = lots.find(
    ({ lot, remainingCount, isExpired }) => lot.expiresOn && remainingCount > 0 && !isExpired,
  );
  if (!next) {
    return null;
  }
  const date = next.lot.expiresOn;
  const unitCount = countRemainingUnits(lots, ({ lot }) => lot.expiresOn === date);
  return { date, daysToExpiry: next.daysToExpiry, unitCount, isExpiring: next.isExpiring };
}

function summarizeReplay(product, { balances, oversoldCount, movements }, today) {
  const lots = balances.map((balance) => getLotStatus(balance, today));
  return {
    product,
    lots,
    onHandCount: countRemainingUnits(lots, (status) => status.isSellable),
    expiredCount: countRemainingUnits(lots, (status) => status.isExpired),
    oversoldCount,
    expiringLotCount: lots.filter((status) => status.isExpiring).length,
    nextExpiry: getNextExpiry(lots),
    history: [...movements].reverse(),
  };
}

const memoizeStock = createMemoCache();

/** @returns {ProductStock} */
export function getProductStock(records, product, today) {
  const productId = product.id;
  const lots = listRecordsBy(records, 'stockLot', 'productId', productId);
  const sales = listRecordsBy(records, 'sale', 'productId', productId);
  const consumptions = listRecordsBy(records, 'consumption', 'productId', productId);
  const adjustmentGroups = lots.map((lot) => listRecordsBy(records, 'stockAdjustment', 'lotId', lot.id));

  return memoizeStock(product, [today, lots, sales, consumptions, ...adjustmentGroups], () => {
    const replay = replayStock({
      productId,
      lots,
      sales,
      consumptions,
      adjustments: adjustmentGroups.flat(),
    });
    return summarizeReplay(product, replay, today);
  });
}

/** @returns {LotStatus | undefined} The lot that the next sale deducts from. */
export function findNextSellableLot(stock) {
  return stock.lots.find((status) => status.isSellable);
}

/** @returns {LotStatus | undefined} An unexpired lot, because units counted into an expired one are not stock. */
export function findLotToCount(stock) {
  return findNextSellableLot(stock) ?? stock.lots.findLast((status) => !status.isExpired);
}

/** @returns {LotStatus | undefined} The first expired lot that still has units. */
export function findLotToWriteOff(stock) {
  return stock.lots.find((status) => status.isExpired && status.remainingCount > 0);
}

/** Returns whether a product of `sale` was counted after it. Removing the sale does not change a counted lot. */
export function hasLaterCount(records, sale) {
  return sale.lines
    .flatMap(({ productId }) => listRecordsBy(records, 'stockLot', 'productId', productId))
    .flatMap((lot) => listRecordsBy(records, 'stockAdjustment', 'lotId', lot.id))
    .some((adjustment) => adjustment.reason === 'count' && compareChronologically(adjustment, sale) > 0);
}

/** Returns today's stock, plus the units of `originalSale` when a saved sale is being edited. */
export function countAvailableUnits(records, product, today, originalSale) {
  const ownCount = originalSale?.deductsStock ? countProductUnits(originalSale.lines, product.id) : 0;
  return getProductStock(records, product, today).onHandCount + ownCount;
}

/**
 * Returns the products of which a sale needs more units than are available. An empty list allows the sale.
 *
 * @param {{lines: {productId: string, qty: number}[], deductsStock: boolean}} sale The values to be saved.
 * @param {object} [originalSale] The saved sale, when it is being edited.
 * @returns {{productId: string, availableCount: number}[]}
 */
export function listStockShortages(records, { lines, deductsStock }, today, originalSale) {
  if (!deductsStock) {
    return [];
  }
  const shortages = [];
  for (const productId of new Set(lines.map((line) => line.productId))) {
    const product = getRecord(records, 'product', productId);
    const availableCount = countAvailableUnits(records, product, today, originalSale);
    if (countProductUnits(lines, productId) > availableCount) {
      shortages.push({ productId, availableCount });
    }
  }
  return shortages;
}
