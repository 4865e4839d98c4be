import { screen } from '@testing-library/react-native';

import { buildProduct } from '../factories';
import { addLot, openProductDetail } from '../flows/inventory';
import { renderApp } from '../renderApp';
import { pressButton } from '../screenActions';

// The business's notification time is 08:00.
const BEFORE_NOTIFY_TIME = '2027-03-10T07:00:00Z';
const AFTER_NOTIFY_TIME = '2027-03-10T15:00:00Z';
const EXPIRY_ALERT = { title: 'A lot expires soon', body: 'Vanilla Shake: 3 units expire in 30 days.' };

/** Ends on Products & Inventory. */
async function addLotExpiringIn30Days(now) {
  const phone = await renderApp({ now, records: { product: [buildProduct()] } });
  await openProductDetail('Vanilla Shake');
  await addLot({ quantity: 3, expiresOn: '2027-04-09' });
  await pressButton('Back');
  return phone;
}

test('check 6: a lot that expires in 30 days notifies at that day’s notification time', async () => {
  const { services } = await addLotExpiringIn30Days(BEFORE_NOTIFY_TIME);
  expect(services.push.getDelivered()).toEqual([]);

  services.push.advanceTimeTo('2027-03-10T08:00:00Z');

  expect(services.push.getDelivered()).toMatchObject([EXPIRY_ALERT]);
});

test('check 6: a lot added after the notification time notifies at once', async () => {
  const { services } = await addLotExpiringIn30Days(AFTER_NOTIFY_TIME);

  expect(services.push.getDelivered()).toMatchObject([EXPIRY_ALERT]);
});

test('check 6: a restart does not repeat the notification', async () => {
  const phone = await addLotExpiringIn30Days(AFTER_NOTIFY_TIME);

  await phone.restartApp();

  expect(phone.services.push.getDelivered()).toMatchObject([EXPIRY_ALERT]);
});

test('check 6: the product shows a badge', async () => {
  await addLotExpiringIn30Days(AFTER_NOTIFY_TIME);

  expect(screen.getByRole('button', { name: 'Vanilla Shake' })).toHaveTextContent(/3 expire in 30 days/);
});
