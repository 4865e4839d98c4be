/**
 * Remaining units are derived by replaying a product's records. Storing them would lose a deduction whenever
 * two offline devices each overwrote the same quantity.
 */
import { compareValues } from '../utils/collections';

const NO_EXPIRY_DATE = '9999-12-31';

/** @typedef {{lot: object, remainingCount: number, isReceived: boolean, hasDeductions: boolean}} LotBalance */

/**
 * @typedef {object} StockMovement
 * @property {'stockLot' | 'sale' | 'consumption' | 'stockAdjustment'} entity
 * @property {object} record
 * @property {string} date
 * @property {number} unitChange The signed change in the product's remaining units minus its oversold units.
 */

/** A lot is sellable from the day it is received through its expiry day. */
export function isSellableOn(lot, date) {
  return lot.receivedOn <= date && date <= (lot.expiresOn ?? NO_EXPIRY_DATE);
}

/** Sums the `qty` of the sale lines of one product. */
export function countProductUnits(lines, productId) {
  return lines.reduce((sum, line) => (line.productId === productId ? sum + line.qty : sum), 0);
}

function compareByCreation(left, right) {
  return compareValues(left.createdAt, right.createdAt) || compareValues(left.id, right.id);
}

function compareLotsByExpiry(left, right) {
  return (
    compareValues(left.expiresOn ?? NO_EXPIRY_DATE, right.expiresOn ?? NO_EXPIRY_DATE) ||
    compareValues(left.receivedOn, right.receivedOn) ||
    compareByCreation(left, right)
  );
}

/** Within a day, lots that start it come first, earliest expiry first. Other events follow in order of creation. */
function compareEvents(left, right) {
  if (left.date !== right.date) {
    return left.date < right.date ? -1 : 1;
  }
  if (left.isAtDayStart !== right.isAtDayStart) {
    return left.isAtDayStart ? -1 : 1;
  }
  return left.isAtDayStart
    ? compareLotsByExpiry(left.record, right.record)
    : compareByCreation(left.record, right.record);
}

/** Returns the number of units deducted, which is less than `qty` when the lot runs out. */
function deductFromLot(balance, qty) {
  const deductedCount = Math.min(qty, balance.remainingCount);
  if (deductedCount > 0) {
    balance.remainingCount -= deductedCount;
    balance.hasDeductions = true;
  }
  return deductedCount;
}

function deductFromSellableLots(ledger, qty, date) {
  let deductedCount = 0;
  for (const balance of ledger.balances) {
    if (balance.remainingCount > 0 && balance.isReceived && isSellableOn(balance.lot, date)) {
      deductedCount += deductFromLot(balance, qty - deductedCount);
    }
    if (deductedCount === qty) {
      break;
    }
  }
  return deductedCount;
}

function findBalance(ledger, lotId) {
  return ledger.balances.find((balance) => balance.lot.id === lotId);
}

function applyLot(ledger, lot) {
  const balance = findBalance(ledger, lot.id);
  balance.isReceived = true;
  ledger.shortfallCount -= deductFromLot(balance, ledger.shortfallCount);
  return lot.quantity;
}

function applySale(ledger, sale) {
  const qty = countProductUnits(sale.lines, ledger.productId);
  ledger.shortfallCount += qty - deductFromSellableLots(ledger, qty, sale.date);
  return -qty;
}

function applyConsumption(ledger, { qty, date }) {
  // Unary minus would give -0, which number formatters print with its sign.
  return 0 - deductFromSellableLots(ledger, qty, date);
}

/** A count already reflects every earlier sale, so it also clears their shortfall. */
function applyCount(ledger, balance, qty) {
  const unitChange = qty - balance.remainingCount + ledger.shortfallCount;
  balance.hasDeductions ||= qty < balance.remainingCount;
  balance.remainingCount = qty;
  ledger.shortfallCount = 0;
  return unitChange;
}

function applyAdjustment(ledger, { lotId, reason, qty }) {
  const balance = findBalance(ledger, lotId);
  return reason === 'count' ? applyCount(ledger, balance, qty) : 0 - deductFromLot(balance, qty);
}

/** Each handler updates the ledger and returns the event's `unitChange`. */
const HANDLERS_BY_ENTITY = {
  stockLot: applyLot,
  sale: applySale,
  consumption: applyConsumption,
  stockAdjustment: applyAdjustment,
};

/**
 * A lot is received at the start of its day, unless it was entered after that day's count of another lot. The
 * count has settled the sales before it, and they must not be deducted again from the new lot.
 */
function createLotEvent(lot, adjustments) {
  const isAfterCount = adjustments.some(
    ({ lotId, reason, date, createdAt }) =>
      reason === 'count' && lotId !== lot.id && date === lot.receivedOn && createdAt < lot.createdAt,
  );
  return { entity: 'stockLot', record: lot, date: lot.receivedOn, isAtDayStart: !isAfterCount };
}

function listEvents({ lots, sales, consumptions, adjustments }) {
  const createEvent = (entity, record) => ({ entity, record, date: record.date, isAtDayStart: false });
  return [
    ...lots.map((lot) => createLotEvent(lot, adjustments)),
    ...sales.filter((sale) => sale.deductsStock).map((sale) => createEvent('sale', sale)),
    ...consumptions.map((consumption) => createEvent('consumption', consumption)),
    ...adjustments.map((adjustment) => createEvent('stockAdjustment', adjustment)),
  ].sort(compareEvents);
}

/**
 * Replays the records of one product. The result does not depend on the order of the lists. Every adjustment
 * must belong to one of `lots`.
 *
 * @returns {{balances: LotBalance[], oversoldCount: number, movements: StockMovement[]}} `balances` has the
 *   earliest expiry first, and `movements` the oldest first.
 */
export function replayStock({ productId, lots, sales, consumptions, adjustments }) {
  const balances = [...lots]
    .sort(compareLotsByExpiry)
    .map((lot) => ({ lot, remainingCount: lot.quantity, isReceived: false, hasDeductions: false }));
  const ledger = { productId, balances, shortfallCount: 0 };

  const movements = [];
  for (const { entity, record, date } of listEvents({ lots, sales, consumptions, adjustments })) {
    const unitChange = HANDLERS_BY_ENTITY[entity](ledger, record);
    movements.push({ entity, record, date, unitChange });
  }
  return { balances, oversoldCount: ledger.shortfallCount, movements };
}
