import { buildProduct, buildProductSale, buildRecords } from '../../test/factories';
import { listRecentSupplies } from './contactSupply';

const shake = buildProduct({ name: 'Shake', daysPerUnit: 10 });
const tea = buildProduct({ name: 'Tea', daysPerUnit: 30 });
const records = buildRecords({
  product: [shake, tea],
  sale: [
    buildProductSale(shake, { contactId: 'ana', date: '2027-03-01' }),
    buildProductSale(tea, { contactId: 'ana', date: '2027-02-01' }),
    buildProductSale(shake, { contactId: 'ana', date: '2027-01-01', qty: 5 }),
  ],
});

const listDaysLeft = (today) =>
  listRecentSupplies(records, 'ana', today).map(({ product, daysLeft }) => [product.name, daysLeft]);

test('lists the last purchase of each product, soonest restock first', () => {
  expect(listDaysLeft('2027-03-01')).toEqual([
    ['Tea', 2],
    ['Shake', 10],
  ]);
});

test('drops a product of an earlier sale 31 days after it ran out', () => {
  expect(listDaysLeft('2027-04-02')).toContainEqual(['Tea', -30]);
  expect(listDaysLeft('2027-04-03')).toEqual([['Shake', -23]]);
});

test('always keeps the products of the latest sale', () => {
  expect(listDaysLeft('2027-06-19')).toEqual([['Shake', -100]]);
});
