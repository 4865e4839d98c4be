import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildProductSale } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { enterText, openMoreScreen, pressButton } from '../../../test/screenActions';

const ines = buildContact({ name: 'Inés Peña' });
const shake = buildProduct({ name: 'Vanilla Shake', price: '20', cost: '12', points: '5' });
const sales = [
  buildProductSale(shake, { contactId: ines.id, date: '2027-03-09', qty: 2, unpaidAmount: '15' }),
  buildProductSale(shake, { date: '2027-03-02', qty: 1 }),
  buildProductSale(shake, { contactId: ines.id, date: '2027-02-20', qty: 5 }),
];

async function renderSales() {
  await renderApp({ records: { contact: [ines], product: [shake], sale: sales } });
  await openMoreScreen('Sales');
}

test('totals the month, including the sale of a deleted contact', async () => {
  await renderSales();

  expect(screen.getByRole('button', { name: 'Deleted contact' })).toBeOnTheScreen();
  expect(screen.getByLabelText('2 sales, $60')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points, 15')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit, $24')).toBeOnTheScreen();
});

test('marks a sale that is not paid in full', async () => {
  await renderSales();

  expect(screen.getByText('$15 unpaid')).toBeOnTheScreen();
});

test('shows the sales of the previous month', async () => {
  await renderSales();

  await pressButton('Previous month');

  expect(screen.getByText('5 Vanilla Shake')).toBeOnTheScreen();
});

test('has no month after the current one', async () => {
  await renderSales();

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('shows an empty state for a month without sales', async () => {
  await renderApp();

  await openMoreScreen('Sales');

  expect(screen.getByText('No sales in March')).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await renderSales();

  await enterText('Search client or product', 'PENA');

  expect(screen.getByText('Inés Peña')).toBeOnTheScreen();
  expect(screen.queryByText('Deleted contact')).not.toBeOnTheScreen();
});

test('names the month in which a search found nothing', async () => {
  await renderSales();

  await enterText('Search client or product', 'collagen');

  expect(screen.getByText(/^Nothing matches in March/)).toBeOnTheScreen();
});
