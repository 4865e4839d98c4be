import { screen } from '@testing-library/react-native';

import {
  buildConsumption,
  buildContact,
  buildProduct,
  buildProductSale,
  buildStockLot,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { openTab } from '../../../test/screenActions';

const ana = buildContact();
const shake = buildProduct({ points: '250', daysPerUnit: 9 });

test('shows the sync state in the header', async () => {
  await renderApp();

  await openTab('More');

  expect(screen.getByText(/Up to date · 1 member$/)).toBeOnTheScreen();
});

test('shows the share of the points goal on the Dashboard tile', async () => {
  await renderApp({ records: { product: [shake], sale: [buildProductSale(shake, { qty: 2 })] } });

  await openTab('More');

  expect(screen.getByRole('button', { name: 'Dashboard' })).toHaveTextContent(/20% of goal/);
});

test('shows what clients owe on the Sales tile', async () => {
  const sale = buildProductSale(shake, { contactId: ana.id, unpaidAmount: '15' });
  await renderApp({ records: { contact: [ana], product: [shake], sale: [sale] } });

  await openTab('More');

  expect(screen.getByRole('button', { name: 'Sales' })).toHaveTextContent(/\$15 owed to you/);
});

test('shows the next restock on the My Consumption tile', async () => {
  await renderApp({
    records: { product: [shake], consumption: [buildConsumption({ productId: shake.id })] },
  });

  await openTab('More');

  expect(screen.getByRole('button', { name: 'My Consumption' })).toHaveTextContent(/Restock in 9 days/);
});

test('counts a lot as expiring after the app resumes within 30 days of its expiry', async () => {
  const lot = buildStockLot({ productId: shake.id, expiresOn: '2027-05-01' });
  const phone = await renderApp({ records: { product: [shake], stockLot: [lot] } });
  await openTab('More');

  await phone.resumeAt('2027-04-01T09:00:00Z');

  expect(screen.getByRole('button', { name: 'Products' })).toHaveTextContent(/1 lot expiring/);
});
