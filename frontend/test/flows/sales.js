/** Steps through the sale screens. Those that open a screen start on any tab. */
import { enterText, openMoreScreen, pressButton } from '../screenActions';

export async function openNewSaleForm() {
  await pressButton(/^(Sale|Venta)$/);
}

export async function selectClient(contactName) {
  await pressButton(/^Cliente?, /);
  await pressButton(contactName);
}

export async function addSaleLine(productName) {
  await pressButton(/^(Add product|Agregar producto)$/);
  await pressButton(productName);
}

/** Opens a new sale and enters one line, without saving. The default names are those of the factories. */
export async function fillSaleForm({
  contactName = 'Ana Robles',
  productName = 'Vanilla Shake',
  qty = 1,
} = {}) {
  await openNewSaleForm();
  await selectClient(contactName);
  await addSaleLine(productName);
  await enterText(/^(Quantity of|Cantidad de) /, String(qty));
}

export async function saveSale() {
  await pressButton(/^(Save sale|Guardar venta)$/);
}

/** Takes the options of fillSaleForm. Ends on the tab where it started. */
export async function recordSale(options) {
  await fillSaleForm(options);
  await saveSale();
}

/** Opens this month's only sale to `contactName`. */
export async function openSaleDetail(contactName) {
  await openMoreScreen('Sales');
  await pressButton(contactName);
}

/** Ends on the More tab. */
export async function deleteSale(contactName) {
  await openSaleDetail(contactName);
  await pressButton('Delete sale');
  await pressButton('Delete');
  await pressButton('Back');
}

/** Opens a new payment from the only contact who owes. */
export async function openPaymentForm() {
  await openMoreScreen('Sales');
  await pressButton('Owed to you');
  await pressButton('Record payment');
}

/** Ends on Owed to you. */
export async function recordPayment(amountText) {
  await openPaymentForm();
  await enterText('Amount', amountText);
  await pressButton('Save payment');
}
