import { screen } from '@testing-library/react-native';

import { addContact } from '../flows/contacts';
import { fillProductForm, openNewProductForm, saveProduct, toggleNoExpiry } from '../flows/inventory';
import { recordSale } from '../flows/sales';
import { renderApp } from '../renderApp';
import { enterText, openTab, pressButton } from '../screenActions';

/** On March 10, sells 2 units of a product that lasts 10 days a unit. The lead time is 3 days. */
async function sellTwentyDaySupply() {
  const phone = await renderApp({ now: '2027-03-10T09:00:00Z' });
  await addContact({ name: 'Ana Robles' });
  await openNewProductForm();
  await fillProductForm();
  await enterText('Days of supply per unit', '10');
  await enterText('Units you have now', '5');
  await toggleNoExpiry();
  await saveProduct();
  await pressButton('Back');
  await recordSale({ qty: 2 });
  await openTab('My Day');
  return phone;
}

test.each([
  [16, 'Nothing due today', '2027-03-26T09:00:00Z'],
  [17, 'Restock due', '2027-03-27T09:00:00Z'],
  [21, 'Restock overdue', '2027-03-31T09:00:00Z'],
])('check 2: %i days after the sale, My Day reads "%s"', async (_dayCount, expected, instant) => {
  const phone = await sellTwentyDaySupply();

  await phone.resumeAt(instant);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
