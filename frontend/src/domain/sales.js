import { weakMapMemoize } from 'reselect';

import { findMax, groupBy, sumBy } from '../utils/collections';
import { createSearchMatcher } from '../utils/searchText';
import { compareChronologically, getNormalizedName, sortNewestFirst } from './ordering';
import { getRecord, listRecordsBy } from './records';
import { listSaleLines } from './saleTotals';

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

/** Returns the contact's sales of the latest sale date, which count as one order. */
function listLastOrderSales(records, contactId) {
  const latestDate = findLatestSale(records, contactId)?.date;
  return listRecordsBy(records, 'sale', 'contactId', contactId).filter((sale) => sale.date === latestDate);
}

/** Returns a draft line for each product of the contact's last order, except archived products. */
export function listLastOrderLines(records, contactId) {
  const isActive = (product) => Boolean(product) && !product.archivedAt;
  const sales = listLastOrderSales(records, contactId).sort(compareChronologically);
  const activeLines = listSaleLines(sales).filter((line) =>
    isActive(getRecord(records, 'product', line.productId)),
  );
  const linesByProductId = groupBy(activeLines, (line) => line.productId);
  return Array.from(linesByProductId, ([productId, lines]) => ({
    productId,
    qty: sumBy(lines, (line) => line.qty),
  }));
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
