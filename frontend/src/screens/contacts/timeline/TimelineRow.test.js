import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildContact,
  buildInteraction,
  buildPayment,
  buildProduct,
  buildProductSale,
  buildReminder,
} from '../../../../test/factories';
import { openContactDetail } from '../../../../test/flows/contacts';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

const contact = buildContact({ name: 'Ana Robles' });
const contactId = contact.id;
const shake = buildProduct({ name: 'Vanilla Shake', price: '20' });
const records = {
  contact: [contact],
  product: [shake],
  sale: [buildProductSale(shake, { contactId, qty: 2, date: '2027-02-16', unpaidAmount: '30' })],
  payment: [buildPayment({ contactId, amount: '10', date: '2027-03-01' })],
  interaction: [
    buildInteraction({ contactId, text: 'Loves the new flavor', at: '2027-02-26T18:00:00.000Z' }),
  ],
  appointment: [buildAppointment({ contactId, status: 'done', startsAt: '2027-02-09T10:00:00.000Z' })],
  reminder: [buildReminder({ contactId, dueAt: '2027-03-12T12:00:00.000Z' })],
};

beforeEach(async () => {
  await renderApp({ records });
  await openContactDetail('Ana Robles');
});

test('lists the months newest first', () => {
  const monthLabels = screen.getAllByRole('heading', { name: /2027$/ });

  expect(monthLabels.flatMap((label) => label.children)).toEqual(['March 2027', 'February 2027']);
});

test('shows the products and total of a sale', () => {
  expect(screen.getByRole('button', { name: '2 Vanilla Shake' })).toHaveTextContent(/\$40\.00/);
});

test.each([
  ['Feb 16 · $20.00 unpaid', 'Sale'],
  ['Payment', 'Edit payment'],
  ['Feb 26 · Loves the new flavor', 'Edit interaction'],
  ['Feb 9 · Done', 'Edit appointment'],
  ['Mar 12, 12:00 PM · Pending', 'Edit reminder'],
])('the row "%s" opens the screen "%s"', async (rowText, expectedTitle) => {
  await pressButton(rowText);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
