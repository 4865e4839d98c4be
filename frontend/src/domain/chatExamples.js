import { findMax } from '../utils/collections';
import { listInventory } from './inventory';
import { listRecords, listRecordsBy } from './records';

/**
 * Returns the names for example messages: the contact with the most sales and the product with the most
 * stock. A name is undefined when the business has no such record.
 */
export function getExampleNames(records, today) {
  const countSales = ({ id }) => listRecordsBy(records, 'sale', 'contactId', id).length;
  const contact = findMax(
    listRecords(records, 'contact'),
    (left, right) => countSales(left) - countSales(right),
  );
  const stock = findMax(listInventory(records, today), (left, right) => left.onHandCount - right.onHandCount);
  return { contactName: contact?.name, productName: stock?.product.name };
}
