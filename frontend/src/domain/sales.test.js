import {
  buildContact,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildSale,
  buildSaleLine,
} from '../../test/factories';
import { createSaleLine, listLastOrderLines, searchSales } from './sales';

const shake = buildProduct({ id: 'shake', name: 'Shake', price: '20', cost: '12', points: '5' });
const tea = buildProduct({ name: 'Té' });

test('a new line copies the product’s price, cost and points', () => {
  const line = createSaleLine(shake, { id: 'line', qty: 2 });

  expect(line).toEqual({
    id: 'line',
    productId: 'shake',
    qty: 2,
    unitPrice: '20',
    unitCost: '12',
    points: '5',
  });
});

test('a new line keeps a stated price', () => {
  expect(createSaleLine(shake, { id: 'line', qty: 1, unitPrice: '0' }).unitPrice).toBe('0');
});

test.each([
  ['', ['deletedContact', 'ines']],
  ['PENA', ['ines']],
  ['te', ['deletedContact']],
])('the query "%s" finds the March sales %j', (query, expected) => {
  const records = buildRecords({
    contact: [buildContact({ id: 'ines', name: 'Inés Peña' })],
    product: [shake, tea],
    sale: [
      buildProductSale(shake, { id: 'ines', contactId: 'ines', date: '2027-03-01' }),
      buildProductSale(tea, { id: 'deletedContact', date: '2027-03-05' }),
      buildProductSale(tea, { id: 'february', contactId: 'ines', date: '2027-02-28' }),
    ],
  });

  expect(searchSales(records, { month: '2027-03', query }).map((sale) => sale.id)).toEqual(expected);
});

test('the last order leaves out an archived product', () => {
  const cocoa = buildProduct({ archivedAt: '2027-03-01T00:00:00.000Z' });
  const lines = [buildSaleLine({ productId: 'shake', qty: 2 }), buildSaleLine({ productId: cocoa.id })];
  const records = buildRecords({ product: [shake, cocoa], sale: [buildSale({ contactId: 'ana', lines })] });

  expect(listLastOrderLines(records, 'ana')).toEqual([{ productId: 'shake', qty: 2 }]);
});

test('the last order sums every sale of the latest date', () => {
  const sale = [
    buildProductSale(shake, { contactId: 'ana', qty: 9, date: '2027-02-01' }),
    buildProductSale(shake, { contactId: 'ana', qty: 2, createdAt: '2027-03-10T09:00:00.000Z' }),
    buildProductSale(shake, { contactId: 'ana', qty: 1, createdAt: '2027-03-10T10:00:00.000Z' }),
    buildProductSale(tea, { contactId: 'ana', qty: 1, createdAt: '2027-03-10T11:00:00.000Z' }),
  ];

  expect(listLastOrderLines(buildRecords({ product: [shake, tea], sale }), 'ana')).toEqual([
    { productId: 'shake', qty: 3 },
    { productId: tea.id, qty: 1 },
  ]);
});
