import { toEpochDay } from '../utils/dates';
import { listRecordsBy } from './records';
import { compareSupplies, computeSupplies, getSupplyStatus } from './restock';
import { findLatestSale } from './sales';

/** A product that ran out longer ago than this, and was not bought again, is no longer in use. */
const MAX_RECENT_OVERDUE_DAYS = 30;

function computeSaleSupplies(records, sales) {
  const entries = [];
  for (const { date, lines } of sales) {
    for (const { productId, qty } of lines) {
      entries.push({ productId, date, qty });
    }
  }
  return computeSupplies(records, entries);
}

/** Returns a supply for every product that the contact has ever bought. */
export function listContactSupplies(records, contactId) {
  return computeSaleSupplies(records, listRecordsBy(records, 'sale', 'contactId', contactId));
}

/** Returns the supplies that the contact bought on `date`, soonest restock first. */
export function listSuppliesBoughtOn(records, contactId, date) {
  const sales = listRecordsBy(records, 'sale', 'contactId', contactId).filter((sale) => sale.date === date);
  return computeSaleSupplies(records, sales).sort(compareSupplies);
}

export function isRecentSupply(supply, epochDay) {
  return epochDay - supply.restockDay <= MAX_RECENT_OVERDUE_DAYS;
}

/**
 * Returns the contact's days-left bars, soonest restock first: every product of the latest sale, and the
 * products of earlier sales that are still in use.
 *
 * @returns {import('./restock').SupplyStatus[]}
 */
export function listRecentSupplies(records, contactId, today) {
  const epochDay = toEpochDay(today);
  const latestSaleDate = findLatestSale(records, contactId)?.date;
  return listContactSupplies(records, contactId)
    .filter((supply) => supply.date === latestSaleDate || isRecentSupply(supply, epochDay))
    .sort(compareSupplies)
    .map((supply) => getSupplyStatus(supply, today));
}
