import { screen } from '@testing-library/react-native';

import { buildContact, buildPayment, buildProduct, buildProductSale } from '../../../test/factories';
import { openContactDetail } from '../../../test/flows/contacts';
import { openPaymentForm, recordPayment } from '../../../test/flows/sales';
import { renderApp } from '../../../test/renderApp';
import { enterText, openMoreScreen, pressButton } from '../../../test/screenActions';

const ana = buildContact({ name: 'Ana Robles' });
const greg = buildContact({ name: 'Greg Tanaka' });
const shake = buildProduct({ price: '20' });
const sales = [
  buildProductSale(shake, { contactId: ana.id, date: '2027-02-16', unpaidAmount: '20' }),
  buildProductSale(shake, { contactId: ana.id, date: '2027-03-01', unpaidAmount: '15' }),
];

function renderAppWithDebt(payments = []) {
  return renderApp({ records: { contact: [ana, greg], product: [shake], sale: sales, payment: payments } });
}

async function openReceivables() {
  await openMoreScreen('Sales');
  await pressButton('Owed to you');
}

async function selectPayer(name) {
  await pressButton(/^Paid by, /);
  await pressButton(name);
}

describe('a new payment', () => {
  test('starts as everything that the contact owes', async () => {
    const phone = await renderAppWithDebt();
    await openPaymentForm();

    await pressButton('Save payment');

    expect(phone.listServerRecords('payment')).toMatchObject([
      { contactId: ana.id, amount: '35', date: '2027-03-10' },
    ]);
  });

  test('takes the debt of the contact who is chosen in the form', async () => {
    await renderAppWithDebt();
    await openReceivables();
    await pressButton('New payment');

    await selectPayer('Ana Robles');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('35.00');
  });

  test('does not keep the debt of the previously chosen contact', async () => {
    await renderAppWithDebt();
    await openReceivables();
    await pressButton('New payment');
    await selectPayer('Ana Robles');

    await selectPayer('Greg Tanaka');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('keeps a typed amount when the contact changes', async () => {
    await renderAppWithDebt();
    await openPaymentForm();
    await enterText('Amount', '12');

    await selectPayer('Greg Tanaka');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
  });

  test('goes toward the oldest sale first', async () => {
    await renderAppWithDebt();
    await openPaymentForm();

    await enterText('Amount', '18');

    expect(screen.getByText('$2 left')).toBeOnTheScreen();
    expect(screen.getByText('$15 left')).toBeOnTheScreen();
  });

  test('lists ten unpaid sales and counts the rest', async () => {
    const unpaidSales = Array.from({ length: 12 }, () =>
      buildProductSale(shake, { contactId: ana.id, unpaidAmount: '20' }),
    );
    await renderApp({ records: { contact: [ana], product: [shake], sale: unpaidSales } });

    await openPaymentForm();

    expect(screen.getAllByText(/^Sale on /)).toHaveLength(10);
    expect(screen.getByText('And 2 more sales')).toBeOnTheScreen();
  });

  test('says that an overpayment becomes credit', async () => {
    await renderAppWithDebt();
    await openPaymentForm();

    await enterText('Amount', '40');

    expect(screen.getByText(/^They’ll have \$5.00 in credit/)).toBeOnTheScreen();
  });

  test('restores the full amount with one tap', async () => {
    await renderAppWithDebt();
    await openPaymentForm();
    await enterText('Amount', '1');

    await pressButton('Full amount: $35.00');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('35.00');
  });

  test('refuses an amount of 0', async () => {
    const phone = await renderAppWithDebt();

    await recordPayment('0');

    expect(screen.getByText('Enter more than 0.')).toBeOnTheScreen();
    expect(phone.listServerRecords('payment')).toEqual([]);
  });
});

describe('a saved payment', () => {
  async function renderSavedPayment() {
    const phone = await renderAppWithDebt([buildPayment({ contactId: ana.id, amount: '10' })]);
    await openContactDetail('Ana Robles');
    await pressButton('$10.00');
    return phone;
  }

  test('counts once in the balance that its form shows', async () => {
    await renderSavedPayment();

    expect(screen.getByText('They’ll still owe $25.00.')).toBeOnTheScreen();
  });

  test('shows as credit on the contact after it is raised above the debt', async () => {
    await renderSavedPayment();

    await enterText('Amount', '40');
    await pressButton('Save payment');

    expect(screen.getByText('$5.00 in credit')).toBeOnTheScreen();
  });

  test('is owed again after it is deleted', async () => {
    await renderSavedPayment();

    await pressButton('Delete payment');
    await pressButton('Delete');

    expect(screen.getByText('Owes $35.00')).toBeOnTheScreen();
  });
});
