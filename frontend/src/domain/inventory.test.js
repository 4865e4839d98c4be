import { buildProduct, buildRecords, buildStockLot } from '../../test/factories';
import { countExpiringLots, getInventoryTotals, listInventory, searchProducts } from './inventory';

const TODAY = '2027-03-10';
const records = buildRecords({
  product: [
    buildProduct({ id: 'tea', name: 'Té de limón', sku: 'T-105', cost: '11.20' }),
    buildProduct({ id: 'aloe', name: 'áloe', cost: '0.10' }),
    buildProduct({ id: 'bar', name: 'Bar', cost: '9' }),
    buildProduct({ id: 'archived', name: 'Old tea', archivedAt: '2027-01-01T09:00:00.000Z' }),
  ],
  stockLot: [
    buildStockLot({ productId: 'tea', quantity: 3, expiresOn: '2027-04-04' }),
    buildStockLot({ productId: 'aloe', quantity: 3 }),
    buildStockLot({ productId: 'bar', quantity: 5, expiresOn: '2027-03-09' }),
  ],
});

test.each([
  ['', ['aloe', 'bar', 'tea']],
  ['TE LIMON', ['tea']],
  ['t-105', ['tea']],
  ['old', []],
])('the query "%s" finds the products %j', (query, expected) => {
  expect(searchProducts(records, { query }).map((product) => product.id)).toEqual(expected);
});

test.each([
  ['all', ['aloe', 'bar', 'tea']],
  ['expiring', ['bar', 'tea']],
  ['archived', ['archived']],
])('the filter %s lists %j', (filter, expected) => {
  expect(listInventory(records, TODAY, { filter }).map((stock) => stock.product.id)).toEqual(expected);
});

test.each([
  ['2027-04-04', 1],
  ['2027-04-05', 0],
  ['2028-11-30', 0],
  ['2028-12-01', 1],
])('on %s, %i lots are expiring', (today, expected) => {
  expect(countExpiringLots(records, today)).toBe(expected);
});

test('totals the sellable units and their cost', () => {
  expect(getInventoryTotals(records, TODAY)).toEqual({
    unitCount: 6,
    costValue: '33.9',
    expiringLotCount: 1,
  });
});
