import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildProductSale } from '../factories';
import { renderApp } from '../renderApp';
import { enterDateTime, enterText, pressButton } from '../screenActions';

test('check 3: a client due for restock with an appointment today appears once, as "Appointment today"', async () => {
  const client = buildContact({ name: 'Beatriz Salgado' });
  const product = buildProduct({ daysPerUnit: 10 });
  const sale = buildProductSale(product, { contactId: client.id, date: '2027-03-01' });
  await renderApp({ records: { contact: [client], product: [product], sale: [sale] } });

  await pressButton('Restock due');
  await pressButton('Schedule');
  await enterText('Title', 'Product demo');
  await enterDateTime('Time', '16:30');
  await pressButton('Save appointment');
  await pressButton('Back');

  expect(screen.getAllByText('Beatriz Salgado')).toHaveLength(1);
  expect(screen.getByText('Appointment today')).toBeOnTheScreen();
  expect(screen.queryByText('Restock due')).not.toBeOnTheScreen();
});
