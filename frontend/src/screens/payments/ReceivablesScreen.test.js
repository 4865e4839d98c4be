import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildProductSale } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { openMoreScreen, pressButton } from '../../../test/screenActions';

const ana = buildContact({ name: 'Ana Robles', phone: '+12025550111' });
const shake = buildProduct({ price: '20' });
const sales = [
  buildProductSale(shake, { contactId: ana.id, date: '2027-02-16', unpaidAmount: '20' }),
  buildProductSale(shake, { contactId: ana.id, date: '2027-03-01', unpaidAmount: '15' }),
];

async function renderReceivables() {
  const phone = await renderApp({ records: { contact: [ana], product: [shake], sale: sales } });
  await openMoreScreen('Sales');
  await pressButton('Owed to you');
  return phone;
}

test('dates a debt from its oldest unpaid sale', async () => {
  await renderReceivables();

  expect(screen.getByText('Since Feb 16 · 22 days')).toBeOnTheScreen();
});

test('drafts a reminder with the amount', async () => {
  const phone = await renderReceivables();

  await pressButton('Send reminder');
  await pressButton('WhatsApp');

  expect(phone.services.linking.openUrl).toHaveBeenCalledWith(expect.stringContaining('%2435'));
});

test('opens the contact who owes', async () => {
  await renderReceivables();

  await pressButton('Ana Robles');

  expect(screen.getByRole('button', { name: 'Log interaction' })).toBeOnTheScreen();
});

test('shows the empty state once the last debt is paid', async () => {
  await renderReceivables();

  await pressButton('Record payment');
  await pressButton('Save payment');

  expect(screen.getByText('Nobody owes you')).toBeOnTheScreen();
});
