import { buildSale, buildSaleLine } from '../../test/factories';
import { getSalePayment, isPaymentOutdated, listPaymentOptions } from './salePayment';

function buildSaleOfAmount(amount, unpaidAmount) {
  return buildSale({ lines: [buildSaleLine({ qty: 1, unitPrice: amount })], unpaidAmount });
}

test.each([
  ['0', { paymentStatus: 'paid' }],
  ['15', { paymentStatus: 'partial', paidAmount: '25' }],
  ['40', { paymentStatus: 'unpaid' }],
  // Two offline edits can lower the total and keep the earlier unpaid amount.
  ['60', { paymentStatus: 'unpaid' }],
])('a sale of 40 with %s unpaid has the payment %j', (unpaidAmount, expected) => {
  expect(getSalePayment(buildSaleOfAmount('40', unpaidAmount), 'USD')).toEqual(expected);
});

test.each([
  ['40', '15', false],
  ['60', '35', true],
  ['60', '0', false],
])(
  'after editing 40 with 15 unpaid to %s with %s unpaid, isPaymentOutdated is %s',
  (amount, unpaidAmount, expected) => {
    const actual = isPaymentOutdated(
      buildSaleOfAmount('40', '15'),
      buildSaleOfAmount(amount, unpaidAmount),
      'USD',
    );

    expect(actual).toBe(expected);
  },
);

test('what was paid before is no option when it covers the new total', () => {
  expect(listPaymentOptions(buildSaleOfAmount('40', '0'), '20', 'USD')).toEqual([
    { paymentStatus: 'paid' },
    { paymentStatus: 'unpaid' },
  ]);
});
