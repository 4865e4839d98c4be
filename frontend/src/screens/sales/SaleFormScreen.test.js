import { fireEvent, screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildProductSale, buildStockLot } from '../../../test/factories';
import { fillProductForm, saveProduct } from '../../../test/flows/inventory';
import {
  addSaleLine,
  fillSaleForm,
  openNewSaleForm,
  recordSale,
  saveSale,
  selectClient,
} from '../../../test/flows/sales';
import { renderApp } from '../../../test/renderApp';
import { enterDateTime, enterText, pressButton, runAndFlush, selectChip } from '../../../test/screenActions';

const ana = buildContact({ name: 'Ana Robles' });
const shake = buildProduct({ name: 'Vanilla Shake', price: '20', cost: '12', points: '5' });
const tea = buildProduct({ name: 'Herbal Tea', price: '8' });

function renderStockedApp(records) {
  const stockLot = [buildStockLot({ productId: shake.id }), buildStockLot({ productId: tea.id })];
  return renderApp({ records: { contact: [ana], product: [shake, tea], stockLot, ...records } });
}

describe('a new sale', () => {
  test('is dated today, paid in full and taken from stock by default', async () => {
    const phone = await renderStockedApp();

    await recordSale({ qty: 3 });

    expect(phone.listServerRecords('sale')).toMatchObject([
      {
        contactId: ana.id,
        date: '2027-03-10',
        source: 'manual',
        lines: [{ productId: shake.id, qty: 3, unitPrice: '20', unitCost: '12', points: '5' }],
        deductsStock: true,
        unpaidAmount: '0',
      },
    ]);
  });

  test('updates its totals while the price is typed', async () => {
    await renderStockedApp();
    await fillSaleForm({ qty: 3 });

    await enterText('Price of Vanilla Shake', '10');

    expect(screen.getByLabelText('Total, $30.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points, 15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profit, -$6.00')).toBeOnTheScreen();
  });

  test('needs a client and a product', async () => {
    await renderStockedApp();
    await openNewSaleForm();

    await saveSale();

    expect(screen.getByText('Choose who bought.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one product.')).toBeOnTheScreen();
  });

  test('refuses a quantity of 0', async () => {
    await renderStockedApp();

    await recordSale({ qty: 0 });

    expect(screen.getByText('Enter 1 or more.')).toBeOnTheScreen();
  });

  test('keeps the second line when the first is removed', async () => {
    const phone = await renderStockedApp();
    await fillSaleForm({ qty: 3 });
    await addSaleLine('Herbal Tea');

    await pressButton('Remove Vanilla Shake');
    await saveSale();

    expect(phone.listServerRecords('sale')[0].lines).toMatchObject([
      { productId: tea.id, qty: 1, unitPrice: '8' },
    ]);
  });

  test('can be dated earlier', async () => {
    const phone = await renderStockedApp();
    await fillSaleForm();

    await enterDateTime('Date', '2027-02-27');
    await saveSale();

    expect(phone.listServerRecords('sale')).toMatchObject([{ date: '2027-02-27' }]);
  });

  test('is saved once on a double tap', async () => {
    const phone = await renderStockedApp();
    await fillSaleForm();
    const saveButton = screen.getByRole('button', { name: 'Save sale' });

    await runAndFlush(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(phone.services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('repeats the last order at today’s price', async () => {
    const sale = buildProductSale({ ...shake, price: '15' }, { contactId: ana.id, qty: 2 });
    await renderStockedApp({ sale: [sale] });
    await openNewSaleForm();
    await selectClient('Ana Robles');

    await pressButton('Repeat last order');

    expect(screen.getByLabelText('Total, $40.00')).toBeOnTheScreen();
  });
});

describe('the client', () => {
  test('can be created without losing the items', async () => {
    await renderStockedApp();
    await fillSaleForm({ qty: 2 });

    await selectClient('Create new contact');
    await enterText('Name', 'Nora Vidal');
    await pressButton('Save contact');

    expect(screen.getByRole('button', { name: 'Client, Nora Vidal' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, $40.00')).toBeOnTheScreen();
  });

  test('is no longer snoozed after a sale', async () => {
    const phone = await renderStockedApp({ contact: [{ ...ana, snoozedUntil: '2027-04-01' }] });

    await recordSale();

    expect(phone.listServerRecords('contact')).toMatchObject([{ snoozedUntil: null }]);
  });

  test('can be converted from a prospect after a sale', async () => {
    const phone = await renderStockedApp({ contact: [{ ...ana, type: 'prospect' }] });
    await recordSale();

    await pressButton('Convert to client');

    expect(phone.listServerRecords('contact')).toMatchObject([{ type: 'client' }]);
  });
});

describe('the product picker', () => {
  test('ignores case and accents', async () => {
    await renderApp({ records: { product: [shake, buildProduct({ name: 'Té de limón' })] } });
    await openNewSaleForm();
    await pressButton('Add product');

    await enterText('Search name or SKU', 'LIMON');

    expect(screen.getByText('Té de limón')).toBeOnTheScreen();
    expect(screen.queryByText('Vanilla Shake')).not.toBeOnTheScreen();
  });

  test('adds a line for the product that it creates', async () => {
    await renderApp();
    await openNewSaleForm();

    await addSaleLine('Create new product');
    await fillProductForm({ name: 'Herbal Tea', price: '28' });
    await saveProduct();

    expect(screen.getByLabelText('Price of Herbal Tea')).toHaveDisplayValue('28.00');
  });
});

describe('payment', () => {
  async function recordPartPaidSale(paidText) {
    await fillSaleForm({ qty: 2 });
    await selectChip('Part paid');
    await enterText('Amount paid', paidText);
    await saveSale();
  }

  test('an unpaid sale leaves its total owed', async () => {
    const phone = await renderStockedApp();
    await fillSaleForm({ qty: 2 });

    await selectChip('Unpaid');
    await saveSale();

    expect(phone.listServerRecords('sale')).toMatchObject([{ unpaidAmount: '40' }]);
  });

  test('a part paid sale leaves the rest owed', async () => {
    const phone = await renderStockedApp();

    await recordPartPaidSale('15.50');

    expect(phone.listServerRecords('sale')).toMatchObject([{ unpaidAmount: '24.5' }]);
  });

  test('refuses a paid amount above the total', async () => {
    await renderStockedApp();

    await recordPartPaidSale('41');

    expect(screen.getByText('That’s more than the total.')).toBeOnTheScreen();
  });

  test('clears the error of the paid amount when the total changes', async () => {
    await renderStockedApp();
    await recordPartPaidSale('41');

    await pressButton('Increase Quantity of Vanilla Shake');

    expect(screen.queryByText('That’s more than the total.')).not.toBeOnTheScreen();
  });
});
