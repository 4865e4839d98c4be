import { screen } from '@testing-library/react-native';

import {
  buildConsumption,
  buildContact,
  buildProduct,
  buildProductSale,
  buildStockLot,
} from '../../../test/factories';
import { openProducts } from '../../../test/flows/inventory';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, runAndFlush, selectChip } from '../../../test/screenActions';

const shake = buildProduct({ sku: 'SH-101' });
const tea = buildProduct({ name: 'Té de limón', cost: '11.20' });
const cocoa = buildProduct({ name: 'Spiced Cocoa', archivedAt: '2027-01-01T09:00:00.000Z' });
const CATALOG = {
  product: [shake, tea, cocoa],
  stockLot: [
    buildStockLot({ productId: shake.id, quantity: 10, expiresOn: '2027-11-12' }),
    buildStockLot({ productId: tea.id, quantity: 3, expiresOn: '2027-03-16' }),
  ],
};

const queryCard = (name) => screen.queryByRole('button', { name });

async function renderProducts(records) {
  const phone = await renderApp({ records });
  await openProducts();
  return phone;
}

test('offers to add the first product', async () => {
  await renderProducts();

  await pressButton('Add product');

  expect(screen.getByRole('heading', { name: 'New product' })).toBeOnTheScreen();
});

test('totals the units, their cost and the expiring lots', async () => {
  await renderProducts(CATALOG);

  expect(screen.getByLabelText('Units, 13')).toBeOnTheScreen();
  expect(screen.getByLabelText('At cost, $153.60')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expiring, 1 lot')).toBeOnTheScreen();
});

test('shows the price, nearest expiry and stock of a product', async () => {
  await renderProducts(CATALOG);

  expect(queryCard('Vanilla Shake')).toHaveTextContent(/\$20\.00 · expires Nov 12.*10.*in stock/);
});

test.each([
  ['1 expires today', 1, '2027-03-10'],
  ['2 expire tomorrow', 2, '2027-03-11'],
  ['4 expired', 4, '2027-03-09'],
  ['Out of stock', 4, '2027-03-09'],
])('shows the badge "%s" for a lot of %i that expires on %s', async (expected, quantity, expiresOn) => {
  await renderProducts({
    product: [shake],
    stockLot: [buildStockLot({ productId: shake.id, quantity, expiresOn })],
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('searches without regard to case and accents', async () => {
  await renderProducts(CATALOG);

  await enterText('Search name or SKU', 'LIMON');

  expect(queryCard('Té de limón')).toBeOnTheScreen();
  expect(queryCard('Vanilla Shake')).not.toBeOnTheScreen();
});

test('starts a new product from a search without results', async () => {
  await renderProducts(CATALOG);
  await enterText('Search name or SKU', 'Collagen');

  await pressButton('Add product');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Collagen');
});

test('lists only products with expiring lots under Expiring', async () => {
  await renderProducts(CATALOG);

  await selectChip('Expiring');

  expect(queryCard('Té de limón')).toBeOnTheScreen();
  expect(queryCard('Vanilla Shake')).not.toBeOnTheScreen();
});

test('switches an open list to Expiring when an expiry notification is tapped', async () => {
  const { services } = await renderProducts(CATALOG);

  await runAndFlush(() => services.push.tapNotification({ target: { type: 'expiringProducts' } }));

  expect(screen.getByRole('radio', { name: 'Expiring' })).toBeChecked();
});

test('hides an archived product', async () => {
  await renderProducts(CATALOG);

  expect(queryCard('Spiced Cocoa')).not.toBeOnTheScreen();
});

test('returns a restored product to the list', async () => {
  await renderProducts(CATALOG);

  await selectChip('Archived');
  await pressButton('Restore Spiced Cocoa');
  await pressButton('Show all products');

  expect(queryCard('Spiced Cocoa')).toBeOnTheScreen();
});

describe('To order', () => {
  const ana = buildContact();
  const records = {
    contact: [ana],
    product: [shake, tea],
    stockLot: [buildStockLot({ productId: shake.id, quantity: 4 })],
    sale: [buildProductSale(shake, { contactId: ana.id, qty: 3, date: '2027-03-01' })],
    consumption: [buildConsumption({ productId: tea.id })],
  };

  test('shows what stock does not cover', async () => {
    await renderProducts(records);

    await selectChip('To order');

    expect(queryCard('Vanilla Shake')).toHaveTextContent(/3 for clients.*1 in stock.*2.*to order/);
  });

  test('shares the list as text', async () => {
    const { services } = await renderProducts(records);
    await selectChip('To order');

    await pressButton('Share list');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      'To order · March 10\n1 × Té de limón\n2 × Vanilla Shake (SH-101)',
    );
  });

  test('says so when stock covers every restock', async () => {
    await renderProducts(CATALOG);

    await selectChip('To order');

    expect(screen.getByText('Nothing to order')).toBeOnTheScreen();
  });
});
