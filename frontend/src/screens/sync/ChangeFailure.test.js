import { screen } from '@testing-library/react-native';

import { buildContact, buildProduct, buildStockLot } from '../../../test/factories';
import { addContact } from '../../../test/flows/contacts';
import { fillProductForm, saveProduct } from '../../../test/flows/inventory';
import { fillSaleForm, saveSale } from '../../../test/flows/sales';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressElement, selectChip } from '../../../test/screenActions';

describe('failed contact', () => {
  async function openWithFailedContact() {
    const phone = await renderApp();
    phone.server.rejectChanges(({ payload }) =>
      payload.name === 'Nora' ? { code: 'invalid_field', field: 'name' } : null,
    );
    await addContact({ name: 'Nora' });
    await pressButton('1 change failed');
    return phone;
  }

  test('shows the reason', async () => {
    await openWithFailedContact();

    expect(screen.getByText('There’s a problem with the name.')).toBeOnTheScreen();
  });

  test('syncs after Edit corrects it', async () => {
    const phone = await openWithFailedContact();

    await pressButton('Edit');
    await enterText('Name', 'Nora Vidal');
    await pressButton('Save contact');

    expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Nora Vidal' }]);
  });

  test('syncs on Retry once the server accepts it', async () => {
    const phone = await openWithFailedContact();
    phone.server.rejectChanges(() => null);

    await pressButton('Retry');

    expect(phone.listServerRecords('contact')).toMatchObject([{ name: 'Nora' }]);
  });

  test('says that Discard removes it', async () => {
    await openWithFailedContact();

    await pressButton('Discard');

    expect(screen.getByText(/^What you added will be removed from this phone/)).toBeOnTheScreen();
  });

  test('leaves the queue on Discard', async () => {
    await openWithFailedContact();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
  });
});

describe('Discard of a failed contact with a sale', () => {
  async function openDiscardDialog(paymentStatus) {
    const product = buildProduct({ price: '40' });
    const phone = await renderApp({
      records: { product: [product], stockLot: [buildStockLot({ productId: product.id })] },
    });
    phone.server.rejectChanges(({ entity }) => (entity === 'contact' ? { code: 'invalid_field' } : null));
    await addContact({ name: 'Nora' });
    await fillSaleForm({ contactName: 'Nora' });
    await selectChip(paymentStatus);
    await saveSale();
    await pressButton('2 changes failed');
    await pressElement(screen.getAllByRole('button', { name: 'Discard' })[0]);
  }

  test('says that the sale is kept', async () => {
    await openDiscardDialog('Paid in full');

    expect(
      screen.getByText(
        'This contact will be deleted. Their sales stay in your totals, under “Deleted contact”.',
      ),
    ).toBeOnTheScreen();
  });

  test('warns that an unpaid amount is no longer tracked', async () => {
    await openDiscardDialog('Unpaid');

    expect(screen.getByText(/the \$40\.00 they owe you will no longer be tracked/)).toBeOnTheScreen();
  });
});

test('Edit opens a failed sale whose product was discarded', async () => {
  const phone = await renderApp({ records: { contact: [buildContact()] } });
  phone.server.rejectChanges(({ entity }) => ({
    code: entity === 'sale' ? 'missing_reference' : 'invalid_field',
  }));
  await pressButton('Add your products');
  await fillProductForm();
  await saveProduct();
  await fillSaleForm();
  await pressElement(screen.getByRole('switch', { name: 'Shipped by my company' }));
  await saveSale();
  await pressButton('2 changes failed');
  await pressElement(screen.getAllByRole('button', { name: 'Discard' })[0]);
  await pressButton('Discard');

  await pressButton('Edit');

  expect(screen.getByText('One item isn’t among your products. Add it below.')).toBeOnTheScreen();
});
