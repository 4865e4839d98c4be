import {
  buildConsumption,
  buildSale,
  buildSaleLine,
  buildStockAdjustment,
  buildStockLot,
} from '../../test/factories';
import { replayStock } from './stockReplay';

const productId = 'shake';

const buildLot = (id, quantity, overrides) => buildStockLot({ id, productId, quantity, ...overrides });
const buildUnitSale = (qty, overrides) =>
  buildSale({ lines: [buildSaleLine({ productId, qty })], ...overrides });
const buildCount = (lotId, qty, overrides) =>
  buildStockAdjustment({ lotId, reason: 'count', qty, ...overrides });

/** Returns the remaining units by lot id, and the oversold units as `oversold`. */
function replayCounts(recordLists) {
  const replay = replayStock({
    productId,
    lots: [],
    sales: [],
    consumptions: [],
    adjustments: [],
    ...recordLists,
  });
  const entries = replay.balances.map(({ lot, remainingCount }) => [lot.id, remainingCount]);
  return { ...Object.fromEntries(entries), oversold: replay.oversoldCount };
}

describe('sales', () => {
  test('use the lot that expires first, and return its units when deleted', () => {
    const lots = [
      buildLot('a', 5, { receivedOn: '2027-01-01', expiresOn: '2027-12-01' }),
      buildLot('b', 2, { receivedOn: '2027-02-01', expiresOn: '2027-08-01' }),
    ];

    expect(replayCounts({ lots, sales: [buildUnitSale(3)] })).toEqual({ a: 4, b: 0, oversold: 0 });
    expect(replayCounts({ lots, sales: [] })).toEqual({ a: 5, b: 2, oversold: 0 });
  });

  test('use a lot that does not expire last', () => {
    const lots = [buildLot('a', 5, { expiresOn: null }), buildLot('b', 2, { expiresOn: '2999-12-31' })];

    expect(replayCounts({ lots, sales: [buildUnitSale(3)] })).toEqual({ a: 4, b: 0, oversold: 0 });
  });

  test('from two offline phones are both deducted', () => {
    const sales = [buildUnitSale(3), buildUnitSale(4)];

    expect(replayCounts({ lots: [buildLot('a', 10)], sales })).toEqual({ a: 3, oversold: 0 });
  });

  test('deduct every line of the product and no other', () => {
    const lines = [
      buildSaleLine({ productId, qty: 1 }),
      buildSaleLine({ qty: 5 }),
      buildSaleLine({ productId, qty: 2 }),
    ];

    expect(replayCounts({ lots: [buildLot('a', 10)], sales: [buildSale({ lines })] })).toEqual({
      a: 7,
      oversold: 0,
    });
  });

  test.each([
    ['2027-06-15', { a: 1, oversold: 0 }],
    ['2027-06-16', { a: 2, oversold: 1 }],
  ])('on %s from a lot that expires on June 15 leave %j', (date, expected) => {
    const lots = [buildLot('a', 2, { expiresOn: '2027-06-15' })];

    expect(replayCounts({ lots, sales: [buildUnitSale(1, { date })] })).toEqual(expected);
  });

  test('carry a shortfall to lots received later, and leave the rest oversold', () => {
    const lots = [buildLot('a', 1), buildLot('b', 2, { receivedOn: '2027-03-20' })];
    const sales = [buildUnitSale(5, { date: '2027-03-10' })];

    expect(replayCounts({ lots, sales })).toEqual({ a: 0, b: 0, oversold: 2 });
  });

  test('with deductsStock false deduct nothing', () => {
    const sales = [buildUnitSale(5, { deductsStock: false })];

    expect(replayCounts({ lots: [buildLot('a', 2)], sales })).toEqual({ a: 2, oversold: 0 });
  });
});

test('consumption deducts what there is and carries no shortfall', () => {
  const lots = [buildLot('a', 1), buildLot('b', 2, { receivedOn: '2027-03-20' })];
  const consumptions = [buildConsumption({ productId, qty: 3, date: '2027-03-10' })];

  expect(replayCounts({ lots, consumptions })).toEqual({ a: 0, b: 2, oversold: 0 });
});

describe('adjustments', () => {
  test.each(['gift', 'damaged', 'expired'])('with reason %s empty only their own lot', (reason) => {
    const lots = [buildLot('a', 5), buildLot('b', 2, { expiresOn: '2027-02-01' })];
    const adjustments = [buildStockAdjustment({ lotId: 'b', reason, qty: 3 })];

    expect(replayCounts({ lots, adjustments })).toEqual({ a: 5, b: 0, oversold: 0 });
  });

  test('a count is not reduced by an earlier sale that syncs late', () => {
    const sales = [buildUnitSale(3, { date: '2027-03-09', createdAt: '2027-03-12T09:00:00.000Z' })];
    const adjustments = [buildCount('a', 7, { date: '2027-03-10' })];

    expect(replayCounts({ lots: [buildLot('a', 10)], sales, adjustments })).toEqual({ a: 7, oversold: 0 });
  });

  test('a count is reduced by a sale created later on the same day', () => {
    const sales = [buildUnitSale(3, { createdAt: '2027-03-10T11:00:00.000Z' })];
    const adjustments = [buildCount('a', 7, { createdAt: '2027-03-10T10:00:00.000Z' })];

    expect(replayCounts({ lots: [buildLot('a', 10)], sales, adjustments })).toEqual({ a: 4, oversold: 0 });
  });

  test('a counted lot is in stock although the phone that saved it has a clock ahead', () => {
    const lots = [buildLot('a', 5, { receivedOn: '2027-03-10', createdAt: '2027-03-10T11:00:00.000Z' })];
    const adjustments = [buildCount('a', 4, { createdAt: '2027-03-10T09:05:00.000Z' })];
    const consumptions = [buildConsumption({ productId, qty: 1, createdAt: '2027-03-10T09:10:00.000Z' })];

    expect(replayCounts({ lots, adjustments, consumptions })).toEqual({ a: 3, oversold: 0 });
  });

  test('a count clears the earlier shortfall, so a later lot stays whole', () => {
    const lots = [buildLot('a', 1), buildLot('b', 5, { receivedOn: '2027-03-20' })];
    const sales = [buildUnitSale(3, { date: '2027-03-09' })];
    const adjustments = [buildCount('a', 0, { date: '2027-03-10' })];

    expect(replayCounts({ lots, sales, adjustments })).toEqual({ a: 0, b: 5, oversold: 0 });
  });

  test.each(['2027-03-09', '2027-03-10'])(
    'a lot entered after a count of its day does not cover a sale of %s',
    (date) => {
      const lots = [
        buildLot('a', 1),
        buildLot('b', 5, { receivedOn: '2027-03-10', createdAt: '2027-03-10T11:00:00.000Z' }),
      ];
      const sales = [buildUnitSale(3, { date, createdAt: '2027-03-10T09:00:00.000Z' })];
      const adjustments = [buildCount('a', 0, { date: '2027-03-10', createdAt: '2027-03-10T10:00:00.000Z' })];

      expect(replayCounts({ lots, sales, adjustments })).toEqual({ a: 0, b: 5, oversold: 0 });
    },
  );
});
