import { buildContact, buildPayment, buildRecords, buildSale, buildSaleLine } from '../../test/factories';
import { getBalance, getReceivables, getSaleBalance, getSaleOwedAmount } from './balances';

const marchSale = buildSale({ contactId: 'ana', date: '2027-03-01', unpaidAmount: '15.50' });
const februarySale = buildSale({ contactId: 'ana', date: '2027-02-01', unpaidAmount: '20' });

function buildPaidRecords(...amounts) {
  const payment = amounts.map((amount) => buildPayment({ contactId: 'ana', amount }));
  return buildRecords({ sale: [marchSale, februarySale], payment });
}

test('a sale paid in full leaves no balance', () => {
  const records = buildRecords({ sale: [buildSale({ contactId: 'ana', unpaidAmount: '0.00' })] });

  expect(getBalance(records, 'ana')).toEqual({ owedAmount: '0', creditAmount: '0', unpaidSales: [] });
});

test('no more than the total is owed for a sale that two phones edited at once', () => {
  const sale = buildSale({ lines: [buildSaleLine({ qty: 1, unitPrice: '20' })], unpaidAmount: '40' });

  expect(getSaleOwedAmount(buildRecords({ sale: [sale] }), sale)).toBe('20');
});

test('nothing counts as paid for an unpaid sale of 3 units for 50', () => {
  const sale = buildSale({ lines: [buildSaleLine({ qty: 3, unitPrice: '16.6667' })], unpaidAmount: '50' });

  expect(getSaleBalance(buildRecords({ sale: [sale] }), sale).paidAmount).toBe('0');
});

test.each([
  ['5', '15', '15.5'],
  ['20', '0', '15.5'],
  ['25', '0', '10.5'],
])(
  'a payment of %s leaves %s on the older sale and %s on the newer',
  (amount, expectedOlder, expectedNewer) => {
    const records = buildPaidRecords(amount);

    expect(getSaleOwedAmount(records, februarySale)).toBe(expectedOlder);
    expect(getSaleOwedAmount(records, marchSale)).toBe(expectedNewer);
  },
);

test('identical payments from two phones both count', () => {
  expect(getBalance(buildPaidRecords('10.10', '10.10'), 'ana').owedAmount).toBe('15.3');
});

test('an overpayment is credit', () => {
  expect(getBalance(buildPaidRecords('40'), 'ana')).toEqual({
    owedAmount: '0',
    creditAmount: '4.5',
    unpaidSales: [],
  });
});

describe('getReceivables', () => {
  const contact = [buildContact({ id: 'ana' }), buildContact({ id: 'greg' })];

  test('lists the largest debt first', () => {
    const gregSale = buildSale({
      contactId: 'greg',
      date: '2027-03-05',
      lines: [buildSaleLine({ qty: 5 })],
      unpaidAmount: '100',
    });

    expect(getReceivables(buildRecords({ contact, sale: [marchSale, februarySale, gregSale] }))).toEqual({
      totalAmount: '135.5',
      debtors: [
        { contact: contact[1], owedAmount: '100', oldestSaleDate: '2027-03-05' },
        { contact: contact[0], owedAmount: '35.5', oldestSaleDate: '2027-02-01' },
      ],
    });
  });

  test('does not subtract one contact’s credit from another’s debt', () => {
    const payment = [buildPayment({ contactId: 'greg', amount: '5' })];

    expect(getReceivables(buildRecords({ contact, sale: [februarySale], payment })).totalAmount).toBe('20');
  });

  test('leaves out a deleted contact', () => {
    expect(getReceivables(buildRecords({ sale: [februarySale] }))).toEqual({ totalAmount: '0', debtors: [] });
  });
});
