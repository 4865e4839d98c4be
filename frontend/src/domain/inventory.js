import { weakMapMemoize } from 'reselect';

import { sumBy } from '../utils/collections';
import { addDays } from '../utils/dates';
import { fromFixedPoint, toFixedPoint } from '../utils/decimal';
import { createSearchMatcher, normalizeSearchText } from '../utils/searchText';
import { sortByName } from './ordering';
import { listRecords, listRecordsBy } from './records';
import { EXPIRY_WARNING_DAYS, getProductStock } from './stock';
import { countProductUnits } from './stockReplay';

const PREDICATES_BY_FILTER = {
  all: (stock) => !stock.product.archivedAt,
  expiring: (stock) => stock.expiringLotCount > 0 || stock.expiredCount > 0,
  archived: (stock) => Boolean(stock.product.archivedAt),
};

const listSearchEntries = weakMapMemoize((products) =>
  sortByName(products).map((product) => ({
    product,
    text: normalizeSearchText(`${product.name} ${product.sku ?? ''}`),
  })),
);

const getCostValue = weakMapMemoize((stock) => toFixedPoint(stock.product.cost) * BigInt(stock.onHandCount));

/** Returns the products whose name or SKU matches `query`, in alphabetical order. */
export function searchProducts(records, { query = '', shouldIncludeArchived = false } = {}) {
  const isMatch = createSearchMatcher(query);
  return listSearchEntries(listRecords(records, 'product'))
    .filter(({ product, text }) => (shouldIncludeArchived || !product.archivedAt) && isMatch(text))
    .map(({ product }) => product);
}

/**
 * @param {{query?: string, filter?: 'all' | 'expiring' | 'archived'}} [options] 'all' leaves out archived
 *   products. 'expiring' also lists products with expired units that have not been written off.
 * @returns {import('./stock').ProductStock[]} In alphabetical order.
 */
export function listInventory(records, today, { query = '', filter = 'all' } = {}) {
  return searchProducts(records, { query, shouldIncludeArchived: true })
    .map((product) => getProductStock(records, product, today))
    .filter(PREDICATES_BY_FILTER[filter]);
}

/** Replays the stock of only those products that have a lot near its expiry date. */
export function countExpiringLots(records, today) {
  const lastDate = addDays(today, EXPIRY_WARNING_DAYS);
  const isNearExpiry = ({ expiresOn }) => Boolean(expiresOn) && today <= expiresOn && expiresOn <= lastDate;
  const products = listRecords(records, 'product').filter((product) =>
    listRecordsBy(records, 'stockLot', 'productId', product.id).some(isNearExpiry),
  );
  return sumBy(products, (product) => getProductStock(records, product, today).expiringLotCount);
}

/**
 * Totals the sellable stock, including what is left of archived products.
 *
 * @returns {{unitCount: number, costValue: string, expiringLotCount: number}}
 */
export function getInventoryTotals(records, today) {
  const stocks = listRecords(records, 'product').map((product) => getProductStock(records, product, today));
  return {
    unitCount: sumBy(stocks, (stock) => stock.onHandCount),
    costValue: fromFixedPoint(stocks.reduce((sum, stock) => sum + getCostValue(stock), 0n)),
    expiringLotCount: countExpiringLots(records, today),
  };
}

/** Counts the units of every sale, including those that did not deduct stock. */
export function countSoldUnits(records, productId) {
  const sales = listRecordsBy(records, 'sale', 'productId', productId);
  return sumBy(sales, (sale) => countProductUnits(sale.lines, productId));
}
