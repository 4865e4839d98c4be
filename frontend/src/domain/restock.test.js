import { buildProduct, buildRecords } from '../../test/factories';
import { toLocalDate } from '../utils/dates';
import { computeSupplies, getSupplyStatus } from './restock';

function computeSupply({ date, qty, daysPerUnit }) {
  const product = buildProduct({ daysPerUnit });
  return computeSupplies(buildRecords({ product: [product] }), [{ productId: product.id, date, qty }])[0];
}

test('counts from the local date of a sale made late on the last day of a month', () => {
  setTimeZone('America/Mexico_City');
  const today = toLocalDate('2027-02-01T03:30:00.000Z');

  const status = getSupplyStatus(computeSupply({ date: today, qty: 2, daysPerUnit: 10 }), today);

  expect(status).toMatchObject({ date: '2027-01-31', restockDate: '2027-02-20' });
});

test.each([
  ['2027-02-28', 21, 1],
  ['2027-03-01', 20, 1],
  ['2027-03-16', 5, 0.25],
  ['2027-03-21', 0, 0],
  ['2027-03-23', -2, 0],
])(
  'on %s, 20 days of supply from March 1 have %i days left, a ratio of %d',
  (today, daysLeft, remainingRatio) => {
    const supply = computeSupply({ date: '2027-03-01', qty: 2, daysPerUnit: 10 });

    expect(getSupplyStatus(supply, today)).toMatchObject({ daysLeft, remainingRatio });
  },
);

test('gives the largest valid supply a valid restock date', () => {
  const supply = computeSupply({ date: '2027-03-01', qty: 999_999, daysPerUnit: 3650 });

  expect(getSupplyStatus(supply, '2027-03-01').restockDate).toBe('2999-12-31');
});
