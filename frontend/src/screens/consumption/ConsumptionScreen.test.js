import { screen } from '@testing-library/react-native';

import { buildConsumption, buildProduct, buildStockLot } from '../../../test/factories';
import { expectStockCount, logUse } from '../../../test/flows/inventory';
import { renderApp } from '../../../test/renderApp';
import { enterDateTime, openMoreScreen, pressButton } from '../../../test/screenActions';

const shake = buildProduct({ daysPerUnit: 10 });

const buildIntake = (date, qty = 1) => buildConsumption({ productId: shake.id, date, qty });

async function renderConsumption(consumption, product = shake) {
  await renderApp({ records: { product: [product], consumption } });
  await openMoreScreen('My Consumption');
}

test('shows the units used, the last intake, the restock date and what is left', async () => {
  await renderConsumption([buildIntake('2027-02-01', 3), buildIntake('2027-03-05', 2)]);

  expect(screen.getByText('5 units used')).toBeOnTheScreen();
  expect(screen.getByText('Last intake Mar 5')).toBeOnTheScreen();
  expect(screen.getByText('Restock Mar 25')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Vanilla Shake left' })).toHaveAccessibilityValue({
    now: 75,
  });
});

test('totals only this month’s units in the header', async () => {
  await renderConsumption([buildIntake('2027-02-28', 3), buildIntake('2027-03-01', 2)]);

  expect(screen.getByLabelText('Used this month, 2 units')).toBeOnTheScreen();
});

test.each([
  ['2027-02-28', 'Runs out today'],
  ['2027-02-26', 'Ran out 2 days ago'],
])('describes a 10-day supply from %s as "%s"', async (date, expected) => {
  await renderConsumption([buildIntake(date)]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('has no restock date for a product that does not run out', async () => {
  await renderConsumption([buildIntake('2027-03-05')], { ...shake, daysPerUnit: 0 });

  expect(screen.getByText('No restock date')).toBeOnTheScreen();
});

test('logs another unit from the product’s row', async () => {
  await renderConsumption([buildIntake('2027-02-26')]);

  await pressButton('Log use of Vanilla Shake');
  await pressButton('Save entry');

  expect(screen.getByText('Restock Mar 20')).toBeOnTheScreen();
});

test.each([
  [2, 3],
  [7, 0],
])('logging %i of 5 units leaves %i in stock', async (qty, expected) => {
  await renderApp({
    records: { product: [shake], stockLot: [buildStockLot({ productId: shake.id, quantity: 5 })] },
  });

  await logUse({ qty });
  await pressButton(`${qty} units used`);

  expectStockCount(expected);
});

test('moves the restock date when an intake is edited', async () => {
  await renderConsumption([buildIntake('2027-03-05')]);

  await pressButton('Mar 5 · 1 unit');
  await enterDateTime('Date', '2027-03-08');
  await pressButton('Save entry');

  expect(screen.getByText('Restock Mar 18')).toBeOnTheScreen();
});

test('shows the empty state after the only intake is deleted', async () => {
  await renderConsumption([buildIntake('2027-03-05')]);

  await pressButton('Mar 5 · 1 unit');
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.getByText('Track what you use')).toBeOnTheScreen();
});
