import {
  buildConsumption,
  buildContact,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildStockLot,
} from '../../test/factories';
import { listProductsToOrder } from './toOrder';

const shake = buildProduct({ daysPerUnit: 10 });
const productId = shake.id;

/** Ana's 4 units run out on April 10. */
function listItems(recordLists, today = '2027-04-01') {
  const sale = [
    buildProductSale(shake, { contactId: 'ana', qty: 4, date: '2027-03-01', deductsStock: false }),
  ];
  const records = buildRecords({
    product: [shake],
    contact: [buildContact({ id: 'ana' })],
    sale,
    ...recordLists,
  });
  return listProductsToOrder(records, today);
}

test('orders the client and own run-outs that sellable stock does not cover', () => {
  const items = listItems({
    consumption: [buildConsumption({ productId, qty: 1, date: '2027-03-30' })],
    stockLot: [
      buildStockLot({ productId, quantity: 3 }),
      buildStockLot({ productId, expiresOn: '2027-02-01' }),
    ],
  });

  expect(items).toEqual([
    { product: shake, clientUnitCount: 4, ownUnitCount: 1, onHandCount: 2, orderCount: 3 },
  ]);
});

test.each([
  ['2027-03-10', 0],
  ['2027-03-11', 1],
  ['2027-05-10', 1],
  ['2027-05-11', 0],
])('on %s, a run-out of April 10 makes %i items', (today, expected) => {
  expect(listItems({}, today)).toHaveLength(expected);
});

test.each([
  ['stock covers the run-outs', { stockLot: [buildStockLot({ productId, quantity: 4 })] }],
  ['the contact was deleted', { contact: [] }],
  ['the product is archived', { product: [{ ...shake, archivedAt: '2027-03-02T09:00:00.000Z' }] }],
])('orders nothing when %s', (_description, recordLists) => {
  expect(listItems(recordLists)).toEqual([]);
});
