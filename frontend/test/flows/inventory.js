/** Steps through the product and consumption screens. Those that open a screen start on any tab. */
import { screen } from '@testing-library/react-native';

import { enterDateTime, enterText, openMoreScreen, pressButton, pressElement } from '../screenActions';

export async function openProducts() {
  await openMoreScreen(/^(Products|Productos)$/);
}

export async function openProductDetail(name) {
  await openProducts();
  await pressButton(name);
}

export async function openNewProductForm() {
  await openProducts();
  await pressButton(/^(New product|Nuevo producto)$/);
}

/** Fills the required fields of the open product form. The defaults are those of buildProduct. */
export async function fillProductForm({ name = 'Vanilla Shake', price = '20', cost = '12' } = {}) {
  await enterText(/^(Name|Nombre)$/, name);
  await enterText(/^(Price|Precio)$/, price);
  await enterText(/^(Cost|Costo)$/, cost);
}

export async function saveProduct() {
  await pressButton(/^(Save product|Guardar producto)$/);
}

export async function toggleNoExpiry() {
  await pressElement(screen.getByRole('switch', { name: 'Doesn’t expire' }));
}

/** Presses "Add stock" on the current screen, saves a lot, and ends on that screen. */
export async function addLot({ quantity, expiresOn = '2028-12-31' }) {
  await pressButton('Add stock');
  await enterText('Quantity', String(quantity));
  await enterDateTime('Expiry date', expiresOn);
  await pressButton('Save lot');
}

/** Ends on My Consumption. */
export async function logUse({ productName = 'Vanilla Shake', qty = 1 } = {}) {
  await openMoreScreen('My Consumption');
  await pressButton('Log use');
  await pressButton(/^Product, /);
  await pressButton(productName);
  await enterText('Quantity', String(qty));
  await pressButton('Save entry');
}

/** Checks the figure on Product detail. */
export function expectStockCount(expected) {
  expect(screen.getByLabelText(/^In stock, /)).toHaveAccessibleName(`In stock, ${expected}`);
}
