import { buildProduct, buildProductSale, buildRecords, buildSaleLine } from '../../test/factories';
import { toLocalDate } from '../utils/dates';
import { updateRecords } from './records';
import { computeTotals, getDayPoints, getMonthTotals } from './saleTotals';

const shake = buildProduct({ price: '20', cost: '12', points: '5' });

test('totals fractional prices and points exactly', () => {
  const lines = [buildSaleLine({ qty: 3, unitPrice: '18.75', unitCost: '11.20', points: '23.95' })];

  expect(computeTotals(lines)).toEqual({ amount: '56.25', points: '71.85', profit: '22.65' });
});

test('gives a negative profit for a sale below cost', () => {
  expect(computeTotals([buildSaleLine({ unitPrice: '11.50', unitCost: '12' })]).profit).toBe('-0.5');
});

test('stays exact at the largest price and quantity', () => {
  const lines = [buildSaleLine({ qty: 999_999, unitPrice: '999999999999.9999' })];

  expect(computeTotals(lines).amount).toBe('999998999999999900.0001');
});

test('adds a sale to its month', () => {
  const records = buildRecords({
    sale: [buildProductSale(shake, { qty: 3, date: '2027-03-10' })],
  });
  expect(getMonthTotals(records, '2027-03')).toEqual({
    amount: '60',
    points: '15',
    profit: '24',
    saleCount: 1,
  });
});

test('removes a deleted sale from memoized totals', () => {
  const records = buildRecords({ sale: [buildProductSale(shake, { id: 'sale', date: '2027-03-10' })] });
  getMonthTotals(records, '2027-03');

  const nextRecords = updateRecords(records, [{ entity: 'sale', id: 'sale', record: null }]);

  expect(getMonthTotals(nextRecords, '2027-03')).toEqual({
    amount: '0',
    points: '0',
    profit: '0',
    saleCount: 0,
  });
});

test('counts a sale made late on January 31 in Mexico City in January', () => {
  setTimeZone('America/Mexico_City');
  const sale = buildProductSale(shake, { qty: 2, date: toLocalDate('2027-02-01T03:30:00.000Z') });

  expect(getMonthTotals(buildRecords({ sale: [sale] }), '2027-01').points).toBe('10');
});

test('totals the points of one day', () => {
  const sale = ['2027-03-09', '2027-03-10', '2027-03-10'].map((date) => buildProductSale(shake, { date }));

  expect(getDayPoints(buildRecords({ sale }), '2027-03-10')).toBe('10');
});
