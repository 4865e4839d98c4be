import { screen } from '@testing-library/react-native';

import {
  buildContact,
  buildPayment,
  buildProduct,
  buildProductSale,
  buildStockAdjustment,
  buildStockLot,
} from '../../../test/factories';
import { openSaleDetail, saveSale } from '../../../test/flows/sales';
import { renderApp } from '../../../test/renderApp';
import { enterDateTime, enterText, pressButton } from '../../../test/screenActions';
import { buildDelete, buildUpdate } from '../../domain/edits';

const ana = buildContact({ name: 'Ana Robles' });
const shake = buildProduct({ name: 'Vanilla Shake', price: '20', cost: '12', points: '5' });
const sale = buildProductSale(shake, { contactId: ana.id, qty: 2 });
const partPaidRecords = {
  sale: [{ ...sale, unpaidAmount: '30' }],
  payment: [buildPayment({ contactId: ana.id, amount: '5' })],
};

async function renderSaleDetail(records) {
  const stockLot = [buildStockLot({ productId: shake.id, quantity: 3 })];
  const phone = await renderApp({
    records: { contact: [ana], product: [shake], stockLot, sale: [sale], ...records },
  });
  await openSaleDetail('Ana Robles');
  return phone;
}

async function saveQuantity(qtyText) {
  await pressButton('Edit sale');
  await enterText('Quantity of Vanilla Shake', qtyText);
  await saveSale();
}

describe('detail', () => {
  test('shows the points, the profit and the last editor', async () => {
    await renderSaleDetail();

    expect(screen.getByLabelText('Points, 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profit, $16.00')).toBeOnTheScreen();
    expect(screen.getByText(/^Edited by rosa@example.com/)).toBeOnTheScreen();
  });

  test('shows what is still owed after payments', async () => {
    await renderSaleDetail(partPaidRecords);

    expect(screen.getByText('$25.00 still owed')).toBeOnTheScreen();
  });

  test('shares a receipt without cost or profit', async () => {
    const phone = await renderSaleDetail(partPaidRecords);

    await pressButton('Share receipt');

    expect(phone.services.textSharing.shareText).toHaveBeenCalledWith(
      [
        'Rosa’s Wellness\nReceipt · March 10, 2027\nFor Ana Robles',
        '2 × Vanilla Shake at $20.00 = $40.00',
        'Total: $40.00\nPaid: $15.00\nLeft to pay: $25.00',
        'Thank you!',
      ].join('\n\n'),
    );
  });

  test('says before a deletion that recorded payments stay', async () => {
    await renderSaleDetail(partPaidRecords);

    await pressButton('Delete sale');

    expect(screen.getByText(/payments you recorded stay/)).toBeOnTheScreen();
  });

  test('asks before a deletion to count again stock that was counted after the sale', async () => {
    const lot = buildStockLot({ productId: shake.id });
    await renderSaleDetail({
      sale: [{ ...sale, date: '2027-03-08' }],
      stockLot: [lot],
      stockAdjustment: [buildStockAdjustment({ lotId: lot.id, reason: 'count', date: '2027-03-09' })],
    });

    await pressButton('Delete sale');

    expect(screen.getByText(/count again if its items came back/)).toBeOnTheScreen();
  });

  test('keeps the sale when its deletion is cancelled', async () => {
    const phone = await renderSaleDetail();

    await pressButton('Delete sale');
    await pressButton('Cancel');

    expect(phone.listServerRecords('sale')).toHaveLength(1);
  });

  test('says so when another phone deletes the sale', async () => {
    const phone = await renderSaleDetail();

    await phone.saveRemoteEdits([buildDelete('sale', sale.id)]);

    expect(screen.getByText('This was deleted')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('keeps the price, cost and points that the line copied', async () => {
    const phone = await renderSaleDetail({ product: [{ ...shake, price: '30', cost: '25', points: '9' }] });

    await saveQuantity('3');
    await pressButton('Paid in full');

    expect(phone.listServerRecords('sale')[0].lines).toEqual([{ ...sale.lines[0], qty: 3 }]);
  });

  test('counts the units of the sale as available', async () => {
    await renderSaleDetail();

    await saveQuantity('4');

    expect(screen.getByText('Only 3 in stock.')).toBeOnTheScreen();
  });

  test('saves a changed total only after asking what was paid', async () => {
    const phone = await renderSaleDetail();

    await saveQuantity('3');

    expect(screen.getByText('The total went from $40.00 to $60.00.')).toBeOnTheScreen();
    expect(phone.listServerRecords('sale')).toMatchObject([{ lines: [{ qty: 2 }] }]);
  });

  test.each([
    ['$40.00, as before', '20'],
    ['Unpaid', '60'],
  ])('the answer "%s" leaves %s unpaid', async (answer, expected) => {
    const phone = await renderSaleDetail();
    await saveQuantity('3');

    await pressButton(answer);

    expect(phone.listServerRecords('sale')).toMatchObject([{ unpaidAmount: expected }]);
  });

  test('says how much to give back for a returned unit', async () => {
    await renderSaleDetail();

    await saveQuantity('1');

    expect(screen.getByText('You give back $20.00')).toBeOnTheScreen();
  });

  test('accepts another amount as the answer', async () => {
    const phone = await renderSaleDetail();
    await saveQuantity('3');

    await pressButton('Another amount');
    await enterText('Amount paid', '50');
    await saveSale();

    expect(phone.listServerRecords('sale')).toMatchObject([{ unpaidAmount: '10' }]);
  });

  test('changing the date keeps the lines that another phone changed meanwhile', async () => {
    const phone = await renderSaleDetail();
    await pressButton('Edit sale');
    await phone.saveRemoteEdits([buildUpdate('sale', sale.id, { lines: [{ ...sale.lines[0], qty: 1 }] })]);

    await enterDateTime('Date', '2027-03-08');
    await saveSale();

    expect(phone.listServerRecords('sale')).toMatchObject([{ date: '2027-03-08', lines: [{ qty: 1 }] }]);
  });
});
