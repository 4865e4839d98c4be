import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildStockLot } from '../../../test/factories';
import { addLot } from '../../../test/flows/inventory';
import { deleteSale, fillSaleForm, recordSale, saveSale } from '../../../test/flows/sales';
import { renderApp } from '../../../test/renderApp';
import { pressElement } from '../../../test/screenActions';

const shake = buildProduct({ name: 'Vanilla Shake' });

function renderAppWithLots(lots, today = '2027-03-10') {
  const stockLot = lots.map((lot) => buildStockLot({ productId: shake.id, ...lot }));
  return renderApp({
    now: `${today}T09:00:00Z`,
    records: { contact: [buildContact()], product: [shake], stockLot },
  });
}

test.each([
  ['2027-06-15', 'Only 2 in stock.'],
  ['2027-06-16', 'Only 0 in stock.'],
])('on %s, expired lots do not count: %s', async (today, expected) => {
  const lots = [
    { quantity: 2, expiresOn: '2027-06-15' },
    { quantity: 4, expiresOn: '2027-06-14' },
  ];
  const phone = await renderAppWithLots(lots, today);

  await recordSale({ qty: 3 });

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(phone.listServerRecords('sale')).toEqual([]);
});

test('says beside Save that a shortage refused the sale', async () => {
  await renderAppWithLots([{ quantity: 2 }]);

  await recordSale({ qty: 3 });

  expect(screen.getByText('Not saved. Check what’s marked.')).toBeOnTheScreen();
});

test('Add stock keeps the form, which can then be saved', async () => {
  const phone = await renderAppWithLots([{ quantity: 2 }]);
  await recordSale({ qty: 3 });

  await addLot({ quantity: 1 });
  await saveSale();

  expect(phone.listServerRecords('sale')).toMatchObject([{ lines: [{ qty: 3 }] }]);
});

test('a sale shipped by the company needs no stock', async () => {
  const phone = await renderAppWithLots([]);
  await fillSaleForm();

  await pressElement(screen.getByRole('switch', { name: 'Shipped by my company' }));
  await saveSale();

  expect(phone.listServerRecords('sale')).toMatchObject([{ deductsStock: false }]);
});

describe('with 5 units that expire in December and 2, received later, that expire in August', () => {
  const lots = [
    { quantity: 5, receivedOn: '2027-01-01', expiresOn: '2027-12-31' },
    { quantity: 2, receivedOn: '2027-02-01', expiresOn: '2027-08-31' },
  ];

  async function expectStockInSeptember(phone, expected) {
    await phone.resumeAt('2027-09-01T09:00:00Z');
    await fillSaleForm();
    expect(screen.getByText(`${expected} in stock`)).toBeOnTheScreen();
  }

  test('a sale of 3 takes the August lot first', async () => {
    const phone = await renderAppWithLots(lots);

    await recordSale({ qty: 3 });

    await expectStockInSeptember(phone, 4);
  });

  test('deleting a sale returns its units to their lots', async () => {
    const phone = await renderAppWithLots(lots);
    await recordSale({ qty: 3 });

    await deleteSale('Ana Robles');

    await expectStockInSeptember(phone, 5);
  });
});
