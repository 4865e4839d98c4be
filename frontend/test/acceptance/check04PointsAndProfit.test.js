import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildStockLot } from '../factories';
import { deleteSale, recordSale } from '../flows/sales';
import { renderApp } from '../renderApp';
import { openMoreScreen, openTab } from '../screenActions';

async function sellThreeUnits() {
  const product = buildProduct({ price: '20', cost: '12', points: '5' });
  const lot = buildStockLot({ productId: product.id });
  await renderApp({ records: { contact: [buildContact()], product: [product], stockLot: [lot] } });
  await recordSale({ qty: 3 });
}

test('check 4: a sale of 3 adds 15 points and 24 profit to the Dashboard', async () => {
  await sellThreeUnits();

  await openMoreScreen('Dashboard');

  expect(screen.getByLabelText('15 of 2,500 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit, $24')).toBeOnTheScreen();
});

test('check 4: deleting the sale removes both from the Dashboard', async () => {
  await sellThreeUnits();

  await deleteSale('Ana Robles');
  await openMoreScreen('Dashboard');

  expect(screen.getByLabelText('0 of 2,500 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit, $0')).toBeOnTheScreen();
});

test('check 4: a sale of 3 adds 15 points and 24 profit to the My Day header', async () => {
  await sellThreeUnits();

  expect(screen.getByLabelText('Points, 15, of 2,500, +15 today')).toBeOnTheScreen();
  expect(screen.getByLabelText('March profit, $24.00, 1 sale')).toBeOnTheScreen();
});

test('check 4: deleting the sale removes both from the My Day header', async () => {
  await sellThreeUnits();

  await deleteSale('Ana Robles');
  await openTab('My Day');

  expect(screen.getByLabelText('Points, 0, of 2,500')).toBeOnTheScreen();
  expect(screen.getByLabelText('March profit, $0.00, No sales yet')).toBeOnTheScreen();
});
