import { screen } from '@testing-library/react-native';

import { buildProduct } from '../factories';
import { logUse } from '../flows/inventory';
import { renderApp } from '../renderApp';

test('check 10: one unit of a 30-day product shows a restock date 30 days from today', async () => {
  await renderApp({ now: '2027-03-10T09:00:00Z', records: { product: [buildProduct({ daysPerUnit: 30 })] } });

  await logUse({ qty: 1 });

  expect(screen.getByText('Restock Apr 9')).toBeOnTheScreen();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});
