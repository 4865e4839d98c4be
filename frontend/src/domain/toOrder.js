import { groupBy, sumBy } from '../utils/collections';
import { toEpochDay } from '../utils/dates';
import { createMemoCache } from '../utils/memoCache';
import { listOwnSupplies } from './consumption';
import { isRecentSupply, listContactSupplies } from './contactSupply';
import { searchProducts } from './inventory';
import { listRecords, listRecordsBy } from './records';
import { getProductStock } from './stock';

export const ORDER_FORECAST_DAYS = 30;

/**
 * @typedef {object} OrderItem
 * @property {object} product
 * @property {number} clientUnitCount The units that contacts who run out bought last time.
 * @property {number} ownUnitCount The same for the user's own consumption.
 * @property {number} onHandCount
 * @property {number} orderCount The units that stock does not cover.
 */

const memoizeRunOuts = createMemoCache();

/** A supply that ran out recently and has not been replaced is still needed. */
function filterRunOuts(supplies, epochDay) {
  return supplies.filter(
    (supply) => isRecentSupply(supply, epochDay) && supply.restockDay <= epochDay + ORDER_FORECAST_DAYS,
  );
}

function listClientRunOuts(records, epochDay) {
  const products = listRecords(records, 'product');
  return listRecords(records, 'contact').flatMap((contact) => {
    const sales = listRecordsBy(records, 'sale', 'contactId', contact.id);
    return memoizeRunOuts(contact, [sales, products, epochDay], () =>
      filterRunOuts(listContactSupplies(records, contact.id), epochDay),
    );
  });
}

/** Returns a function that gives the total `qty` of a product in `supplies`. */
function createUnitCounter(supplies) {
  const suppliesByProduct = groupBy(supplies, (supply) => supply.product);
  return (product) => sumBy(suppliesByProduct.get(product) ?? [], (supply) => supply.qty);
}

/**
 * Compares client and own run-outs up to ORDER_FORECAST_DAYS ahead with sellable stock.
 *
 * @returns {OrderItem[]} The unarchived products that stock does not cover, in alphabetical order.
 */
export function listProductsToOrder(records, today, { query = '' } = {}) {
  const epochDay = toEpochDay(today);
  const countClientUnits = createUnitCounter(listClientRunOuts(records, epochDay));
  const countOwnUnits = createUnitCounter(filterRunOuts(listOwnSupplies(records), epochDay));

  return searchProducts(records, { query })
    .map((product) => {
      const clientUnitCount = countClientUnits(product);
      const ownUnitCount = countOwnUnits(product);
      const { onHandCount } = getProductStock(records, product, today);
      const orderCount = clientUnitCount + ownUnitCount - onHandCount;
      return { product, clientUnitCount, ownUnitCount, onHandCount, orderCount };
    })
    .filter((item) => item.orderCount > 0);
}
