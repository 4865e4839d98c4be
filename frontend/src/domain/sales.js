import { weakMapMemoize } from 'reselect';

import { findMax, groupBy } from '../utils/collections';
import { createSearchMatcher } from '../utils/searchText';
import { compareChronologically, getNormalizedName, sortNewestFirst } from './ordering';
import { getRecord, listRecordsBy } from './records';

const getSortedSales = weakMapMemoize(sortNewestFirst);

/** Copies the product's cost and points into a new line, so that later product edits do not change the sale. */
export function createSaleLine(product, { id, qty, unitPrice }) {
  return {
    id,
    productId: product.id,
    qty,
    unitPrice: unitPrice ?? product.price,
    unitCost: product.cost,
    points: product.points,
  };
}

/** Returns the contact's last sale by sale date, or undefined when there is none. */
export function findLatestSale(records, contactId) {
  return findMax(listRecordsBy(records, 'sale', 'contactId', contactId), compareChronologically);
}

/** Returns draft lines that repeat the contact's latest sale at today's prices, without archived products. */
export function listLastOrderLines(records, contactId) {
  const lines = findLatestSale(records, contactId)?.lines ?? [];
  const isActive = (product) => Boolean(product) && !product.archivedAt;
  return lines
    .filter((line) => isActive(getRecord(records, 'product', line.productId)))
    .map(({ productId, qty }) => ({ productId, qty }));
}

function getSearchText(records, sale) {
  const contact = getRecord(records, 'contact', sale.contactId);
  const products = sale.lines.map((line) => getRecord(records, 'product', line.productId));
  return [contact, ...products]
    .filter(Boolean)
    .map((record) => getNormalizedName(record))
    .join(' ');
}

/** Returns the sales of `month` whose contact or product names match `query`, newest first. */
export function searchSales(records, { month, query = '' }) {
  const sales = getSortedSales(listRecordsBy(records, 'sale', 'month', month));
  if (query === '') {
    return sales;
  }
  const isMatch = createSearchMatcher(query);
  return sales.filter((sale) => isMatch(getSearchText(records, sale)));
}

/** Keeps the order of `sales`. */
export function groupSalesByDate(sales) {
  return Array.from(
    groupBy(sales, (sale) => sale.date),
    ([date, dateSales]) => ({ date, sales: dateSales }),
  );
}
