import {
  buildConsumption,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildStockAdjustment,
  buildStockLot,
} from '../../test/factories';
import { updateRecords } from './records';
import { getProductStock, hasLaterCount, listStockShortages } from './stock';

const TODAY = '2027-06-15';
const shake = buildProduct();
const productId = shake.id;

const buildLot = (overrides) => buildStockLot({ productId, ...overrides });
const buildShakeRecords = (recordLists) => buildRecords({ product: [shake], ...recordLists });
const getStock = (recordLists) => getProductStock(buildShakeRecords(recordLists), shake, TODAY);

describe('getProductStock', () => {
  test('counts a lot through its expiry day', () => {
    const records = buildShakeRecords({
      stockLot: [
        buildLot({ quantity: 2, expiresOn: '2027-06-15' }),
        buildLot({ quantity: 4, expiresOn: '2027-06-14' }),
      ],
    });

    expect(getProductStock(records, shake, '2027-06-15')).toMatchObject({ onHandCount: 2, expiredCount: 4 });
    expect(getProductStock(records, shake, '2027-06-16')).toMatchObject({ onHandCount: 0, expiredCount: 6 });
  });

  test('does not count a lot before it is received', () => {
    expect(getStock({ stockLot: [buildLot({ receivedOn: '2027-06-16' })] }).onHandCount).toBe(0);
  });

  test('keeps one of two identical lots when the other is deleted', () => {
    const records = buildShakeRecords({
      stockLot: [buildLot({ id: 'a', quantity: 3 }), buildLot({ quantity: 3 })],
    });
    expect(getProductStock(records, shake, TODAY).onHandCount).toBe(6);

    const nextRecords = updateRecords(records, [{ entity: 'stockLot', id: 'a', record: null }]);

    expect(getProductStock(nextRecords, shake, TODAY).onHandCount).toBe(3);
  });

  test.each([
    ['2027-06-14', 0],
    ['2027-06-15', 1],
    ['2027-07-15', 1],
    ['2027-07-16', 0],
    [null, 0],
  ])('on June 15, a lot with expiresOn %s makes %i expiring lots', (expiresOn, expected) => {
    expect(getStock({ stockLot: [buildLot({ expiresOn })] }).expiringLotCount).toBe(expected);
  });

  test('takes the next expiry from unexpired lots that have units', () => {
    const expiryDates = ['2027-02-01', '2027-06-16', '2027-06-21', '2027-06-21', '2027-12-01'];
    const stockLot = expiryDates.map((expiresOn) => buildLot({ quantity: 2, expiresOn }));

    const { nextExpiry } = getStock({ stockLot, sale: [buildProductSale(shake, { qty: 3 })] });

    expect(nextExpiry).toEqual({ date: '2027-06-21', daysToExpiry: 6, unitCount: 3, isExpiring: true });
  });

  test('allows deleting only a lot with no deductions', () => {
    const { lots } = getStock({
      stockLot: [
        buildLot({ id: 'sold', expiresOn: '2027-07-01' }),
        buildLot({ id: 'gifted' }),
        buildLot({ id: 'unused' }),
      ],
      sale: [buildProductSale(shake)],
      stockAdjustment: [buildStockAdjustment({ lotId: 'gifted' })],
    });

    expect(lots.filter((status) => status.isDeletable).map((status) => status.lot.id)).toEqual(['unused']);
  });

  test('lists the history newest first, with the units that each record moved', () => {
    const { history } = getStock({
      stockLot: [buildLot({ id: 'a', quantity: 10, receivedOn: '2027-03-01' })],
      sale: [buildProductSale(shake, { qty: 3, date: '2027-03-01' })],
      stockAdjustment: [buildStockAdjustment({ lotId: 'a', reason: 'count', qty: 0, date: '2027-03-02' })],
      consumption: [buildConsumption({ productId, qty: 2, date: '2027-03-03' })],
    });

    expect(history).toMatchObject([
      { entity: 'consumption', unitChange: 0 },
      { entity: 'stockAdjustment', unitChange: -7 },
      { entity: 'sale', unitChange: -3 },
      { entity: 'stockLot', unitChange: 10 },
    ]);
  });
});

describe('listStockShortages', () => {
  const stockLot = [
    buildLot({ quantity: 2, expiresOn: '2027-06-15' }),
    buildLot({ quantity: 4, expiresOn: '2027-06-14' }),
  ];
  const records = buildShakeRecords({ stockLot });
  const buildDraft = (...quantities) => ({
    deductsStock: true,
    lines: quantities.map((qty) => ({ productId, qty })),
  });

  test('allows selling all of the stock', () => {
    expect(listStockShortages(records, buildDraft(2), TODAY)).toEqual([]);
  });

  test('refuses more than the unexpired stock', () => {
    expect(listStockShortages(records, buildDraft(3), TODAY)).toEqual([{ productId, availableCount: 2 }]);
  });

  test('sums the lines of one product', () => {
    expect(listStockShortages(records, buildDraft(2, 1), TODAY)).toEqual([{ productId, availableCount: 2 }]);
  });

  test('does not check a sale that does not deduct stock', () => {
    expect(listStockShortages(records, { ...buildDraft(3), deductsStock: false }, TODAY)).toEqual([]);
  });

  test('counts an edited sale’s own units as available', () => {
    const sale = buildProductSale(shake, { qty: 2, date: TODAY });

    const shortages = listStockShortages(
      buildShakeRecords({ stockLot, sale: [sale] }),
      buildDraft(3),
      TODAY,
      sale,
    );

    expect(shortages).toEqual([{ productId, availableCount: 2 }]);
  });

  test('does not count the units of an edited sale that deducted none', () => {
    const sale = buildProductSale(shake, { qty: 3, deductsStock: false });

    const shortages = listStockShortages(
      buildShakeRecords({ stockLot, sale: [sale] }),
      buildDraft(3),
      TODAY,
      sale,
    );

    expect(shortages).toEqual([{ productId, availableCount: 2 }]);
  });
});

test.each([
  ['count', '2027-06-11', true],
  ['count', '2027-06-09', false],
  ['gift', '2027-06-11', false],
])('with a %s on %s, hasLaterCount is %s for a sale of June 10', (reason, date, expected) => {
  const lot = buildLot();
  const stockAdjustment = [buildStockAdjustment({ lotId: lot.id, reason, date })];
  const records = buildShakeRecords({ stockLot: [lot], stockAdjustment });

  expect(hasLaterCount(records, buildProductSale(shake, { date: '2027-06-10' }))).toBe(expected);
});
