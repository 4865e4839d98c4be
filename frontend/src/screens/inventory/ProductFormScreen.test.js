import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct } from '../../../test/factories';
import {
  addLot,
  fillProductForm,
  openNewProductForm,
  openProductDetail,
  saveProduct,
  toggleNoExpiry,
} from '../../../test/flows/inventory';
import { openNewSaleForm, saveSale, selectClient } from '../../../test/flows/sales';
import { renderApp } from '../../../test/renderApp';
import { enterDateTime, enterText, pressButton } from '../../../test/screenActions';

async function renderNewProductForm(options) {
  const phone = await renderApp(options);
  await openNewProductForm();
  return phone;
}

test('saves a product without stock', async () => {
  const phone = await renderNewProductForm();

  await fillProductForm({ name: 'Aloe Drink', price: '36', cost: '21.60' });
  await enterText('Points', '23.95');
  await enterText('SKU (optional)', 'AL-310');
  await enterText('Days of supply per unit', '15');
  await saveProduct();

  expect(phone.listServerRecords('product')).toMatchObject([
    { name: 'Aloe Drink', sku: 'AL-310', price: '36', cost: '21.6', points: '23.95', daysPerUnit: 15 },
  ]);
  expect(phone.listServerRecords('stockLot')).toEqual([]);
});

test('saves the first stock with a new product', async () => {
  const phone = await renderNewProductForm();
  await fillProductForm();

  await enterText('Units you have now', '6');
  await enterDateTime('Expiry date', '2027-11-12');
  await saveProduct();

  const [product] = phone.listServerRecords('product');
  expect(phone.listServerRecords('stockLot')).toMatchObject([
    { productId: product.id, quantity: 6, receivedOn: '2027-03-10', expiresOn: '2027-11-12' },
  ]);
});

test('offers to add stock after saving a product without any', async () => {
  await renderNewProductForm();
  await fillProductForm();
  await saveProduct();

  await addLot({ quantity: 6 });

  expect(screen.getByLabelText('Units, 6')).toBeOnTheScreen();
});

test('does not ask for an expiry while there are no units', async () => {
  await renderNewProductForm();

  expect(screen.queryByText('Expiry date')).not.toBeOnTheScreen();
});

test('asks for the expiry of the first stock', async () => {
  const phone = await renderNewProductForm();
  await fillProductForm();

  await enterText('Units you have now', '6');
  await saveProduct();

  expect(screen.getByText('Choose the date, or turn on “Doesn’t expire”.')).toBeOnTheScreen();
  expect(phone.listServerRecords('product')).toEqual([]);
});

test('refuses a negative price and keeps what was typed', async () => {
  await renderNewProductForm();

  await fillProductForm({ price: '-5' });
  await saveProduct();

  expect(screen.getByText('Enter 0 or more.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('-5');
});

test('sells a product that was created from the sale form', async () => {
  const phone = await renderApp({ records: { contact: [buildContact()] } });
  await openNewSaleForm();
  await selectClient('Ana Robles');
  await pressButton('Add product');

  await pressButton('Create new product');
  await fillProductForm();
  await enterText('Units you have now', '6');
  await toggleNoExpiry();
  await saveProduct();
  await saveSale();

  expect(phone.listServerRecords('sale')).toMatchObject([{ lines: [{ qty: 1, unitPrice: '20' }] }]);
});

test('does not ask for stock when it is opened from the lot form', async () => {
  await renderApp({ records: { product: [buildProduct()] } });
  await openProductDetail('Vanilla Shake');
  await pressButton('Add stock');
  await pressButton(/^Product, /);

  await pressButton('Create new product');

  expect(screen.getByRole('heading', { name: 'New product' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Units you have now')).not.toBeOnTheScreen();
});

test('shows an edited price on Product detail', async () => {
  await renderApp({ records: { product: [buildProduct()] } });
  await openProductDetail('Vanilla Shake');

  await pressButton('Edit product');
  await enterText('Price', '25.50');
  await saveProduct();

  expect(screen.getByText('$25.50')).toBeOnTheScreen();
});

test('reads decimal commas in es-ES', async () => {
  const phone = await renderNewProductForm({ localeTag: 'es-ES' });

  await fillProductForm({ price: '18,75', cost: '11,20' });
  await saveProduct();

  expect(phone.listServerRecords('product')).toMatchObject([{ price: '18.75', cost: '11.2' }]);
});

test('keeps the price 32.990 in es-CL when the product is reopened and saved', async () => {
  const phone = await renderNewProductForm({ localeTag: 'es-CL' });
  await fillProductForm({ price: '32.990' });
  await saveProduct();

  await pressButton('Vanilla Shake');
  await pressButton('Editar producto');
  await enterText('Puntos', '7');
  await saveProduct();

  expect(phone.listServerRecords('product')).toMatchObject([{ price: '32990', points: '7' }]);
});
