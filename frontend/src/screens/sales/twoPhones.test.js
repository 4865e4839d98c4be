import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildProductSale, buildStockLot } from '../../../test/factories';
import { createCoOwnerPhone } from '../../../test/flows/auth';
import { openContactDetail } from '../../../test/flows/contacts';
import { fillSaleForm, recordPayment, recordSale } from '../../../test/flows/sales';
import { closeApp, createSignedInPhone, launchApp } from '../../../test/renderApp';

const ana = buildContact({ name: 'Ana Robles' });
const shake = buildProduct({ price: '20' });

async function createPhones(records) {
  const owner = await createSignedInPhone({ records: { contact: [ana], product: [shake], ...records } });
  return { owner, coOwner: await createCoOwnerPhone(owner) };
}

async function runOffline(phone, action) {
  await launchApp(phone.services);
  await phone.setConnected(false);
  await action();
  await closeApp();
}

async function reconnectPhones(phones) {
  for (const phone of Object.values(phones)) {
    await launchApp(phone.services);
    await phone.setConnected(true);
    await closeApp();
  }
}

describe.each(['owner', 'coOwner'])('on the phone of the %s', (phoneName) => {
  test('the payments of two offline phones both count', async () => {
    const phones = await createPhones({
      sale: [buildProductSale(shake, { contactId: ana.id, qty: 2, unpaidAmount: '40' })],
    });
    await runOffline(phones.owner, () => recordPayment('10'));
    await runOffline(phones.coOwner, () => recordPayment('25'));

    await reconnectPhones(phones);
    await launchApp(phones[phoneName].services);
    await openContactDetail('Ana Robles');

    expect(screen.getByText('Owes $5.00')).toBeOnTheScreen();
  });

  test('the sales of two offline phones are both deducted from stock', async () => {
    const phones = await createPhones({ stockLot: [buildStockLot({ productId: shake.id, quantity: 10 })] });
    await runOffline(phones.owner, () => recordSale({ qty: 3 }));
    await runOffline(phones.coOwner, () => recordSale({ qty: 4 }));

    await reconnectPhones(phones);
    await launchApp(phones[phoneName].services);
    await fillSaleForm();

    expect(screen.getByText('3 in stock')).toBeOnTheScreen();
  });
});
