import { buildStockAdjustment, buildStockLot } from '../../../test/factories';
import { buildAdjustmentSchema } from './adjustmentSchema';

const VALUES = { lotId: 'a', reason: 'gift', qty: '1', date: '2027-03-10' };
const lots = [{ lot: buildStockLot({ id: 'a', receivedOn: '2027-03-01' }), remainingCount: 3 }];

function parseAdjustment(values, savedAdjustment) {
  const schema = buildAdjustmentSchema({ localeTag: 'en-US', today: '2027-03-10', lots, savedAdjustment });
  return schema.safeParse({ ...VALUES, ...values });
}

test.each([
  [{ qty: '0' }, 'tooSmall:1'],
  [{ qty: '4' }, 'inventory:validation.onlyInLot:3'],
  [{ reason: 'count', qty: '' }, 'required'],
  [{ date: '2027-02-28' }, 'inventory:validation.dateBeforeReceipt'],
  [{ date: '2027-03-11' }, 'futureDate'],
])('refuses %j', (values, expected) => {
  expect(parseAdjustment(values).error.issues[0].message).toBe(expected);
});

test.each([
  ['0', 0],
  ['25', 25],
])('accepts a count of %s, whatever the lot has left', (qty, expected) => {
  expect(parseAdjustment({ reason: 'count', qty }).data.qty).toBe(expected);
});

test('counts an edited removal’s own units as available', () => {
  expect(parseAdjustment({ qty: '5' }, buildStockAdjustment({ lotId: 'a', qty: 2 })).success).toBe(true);
});

test('does not count the units that an edited removal took from another lot', () => {
  expect(parseAdjustment({ qty: '5' }, buildStockAdjustment({ lotId: 'b', qty: 2 })).success).toBe(false);
});
