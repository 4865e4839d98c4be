import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildActionMessage,
  buildAppointmentAction,
  buildReminderAction,
  buildSaleAction,
} from '../../../../test/chatFactories';
import { buildContact, buildProduct, buildStockLot } from '../../../../test/factories';
import { openChat } from '../../../../test/flows/assistant';
import { addLot, saveProduct } from '../../../../test/flows/inventory';
import { saveSale } from '../../../../test/flows/sales';
import { renderApp } from '../../../../test/renderApp';
import { enterDateTime, enterText, openTab, pressButton, runAndFlush } from '../../../../test/screenActions';

const ana = buildContact({ name: 'Ana Robles' });
const otherAna = buildContact({ name: 'Ana Vega' });
const shake = buildProduct({ name: 'Vanilla Shake', price: '20', cost: '12', points: '5', daysPerUnit: 10 });
const otherShake = buildProduct({ name: 'Berry Shake' });
const lots = [shake, otherShake].map(({ id }) => buildStockLot({ productId: id, quantity: 5 }));

async function renderAction(action, options) {
  const records = {
    contact: [ana, otherAna],
    product: [shake, otherShake],
    stockLot: lots,
    chatMessage: [buildActionMessage(action)],
  };
  const phone = await renderApp({ records, ...options });
  await openChat();
  return phone;
}

const renderSale = (overrides, options) => renderAction(buildSaleAction(ana, shake, overrides), options);

describe('Confirm', () => {
  test('a sale card shows its totals beforehand', async () => {
    await renderSale({ qty: 3 });

    expect(screen.getByText('$60.00')).toBeOnTheScreen();
    expect(screen.getByText('15 · $24.00')).toBeOnTheScreen();
  });

  test('a double tap queues one sale and one card update', async () => {
    const phone = await renderSale();
    await phone.setConnected(false);
    const button = screen.getByRole('button', { name: 'Confirm' });

    await runAndFlush(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getByText('Offline · 2 pending changes')).toBeOnTheScreen();
  });

  test('a shortage blocks the sale', async () => {
    const phone = await renderSale({ qty: 6 });

    await pressButton('Confirm');

    expect(screen.getByText('Only 5 in stock.')).toBeOnTheScreen();
    expect(phone.listServerRecords('sale')).toEqual([]);
  });

  test('Add stock clears a shortage', async () => {
    const phone = await renderSale({ qty: 6 });
    await addLot({ quantity: 1 });

    await pressButton('Confirm');

    expect(phone.listServerRecords('sale')).toMatchObject([{ lines: [{ qty: 6 }] }]);
  });

  test('works again after a storage failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const phone = await renderSale();
    phone.services.keyValueStorage.failWrites();
    await pressButton('Confirm');
    phone.services.keyValueStorage.restoreWrites();

    await pressButton('Confirm');

    expect(phone.listServerRecords('sale')).toHaveLength(1);
  });

  test.each([
    { action: buildAppointmentAction(), expected: 'Appointment saved for Mar 12, 4:00 PM' },
    { action: buildReminderAction(), expected: 'Reminder saved for Mar 11, 10:00 AM' },
  ])('the snackbar names the date and time of the saved $action.type', async ({ action, expected }) => {
    await renderAction(action);

    await pressButton('Confirm');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the confirmed card opens its sale', async () => {
    await renderSale();
    await pressButton('Confirm');

    await pressButton('$40.00 · 2 Vanilla Shake');

    expect(screen.getByRole('button', { name: 'Delete sale' })).toBeOnTheScreen();
  });

  test('the confirmed card opens its appointment', async () => {
    await renderAction(buildAppointmentAction({ contactIds: [ana.id] }));
    await pressButton('Confirm');

    await pressButton('Saved');

    expect(screen.getByText('Edit appointment')).toBeOnTheScreen();
  });
});

describe('Edit and Discard', () => {
  test('saving the prefilled sale form confirms the card', async () => {
    const phone = await renderSale();
    await pressButton('Edit');
    await enterText('Quantity of Vanilla Shake', '3');

    await saveSale();

    expect(screen.getByText('$60.00 · 3 Vanilla Shake')).toBeOnTheScreen();
    expect(phone.listServerRecords('sale')).toMatchObject([{ contactId: ana.id, source: 'assistant' }]);
    expect(phone.listServerRecords('chatMessage')).toMatchObject([{ actionStatus: 'confirmed' }]);
  });

  test('the reminder form is prefilled', async () => {
    const phone = await renderAction(buildReminderAction({ contactIds: [ana.id] }));
    await pressButton('Edit');

    await pressButton('Save reminder');

    expect(phone.listServerRecords('reminder')).toMatchObject([
      { contactId: ana.id, text: 'Place my order', dueAt: '2027-03-11T10:00:00.000Z' },
    ]);
  });

  test('closing the form leaves the card unconfirmed', async () => {
    await renderSale();
    await pressButton('Edit');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  });

  test('a card can be confirmed after Discard and Undo', async () => {
    const phone = await renderSale();
    await pressButton('Discard');
    await pressButton('Undo');

    await pressButton('Confirm');

    expect(phone.listServerRecords('sale')).toHaveLength(1);
  });
});

describe('missing values', () => {
  test('a sale with several contact matches is not saved without a choice', async () => {
    const phone = await renderSale({ contactIds: [ana.id, otherAna.id] });

    await pressButton('Confirm');

    expect(screen.getByText('Choose who bought.')).toBeOnTheScreen();
    expect(phone.listServerRecords('sale')).toEqual([]);
  });

  test('the sale has the picked contact and product', async () => {
    const lines = [{ productIds: [shake.id, otherShake.id], qty: 1 }];
    const phone = await renderSale({ contactIds: [ana.id, otherAna.id], lines });
    await pressButton('Ana Vega');
    await pressButton('Berry Shake');

    await pressButton('Confirm');

    expect(phone.listServerRecords('sale')).toMatchObject([
      { contactId: otherAna.id, lines: [{ productId: otherShake.id }] },
    ]);
  });

  test('Create new contact links the contact that it saves', async () => {
    const phone = await renderSale({ contactIds: [], contactName: 'Nora' });
    await pressButton('Create new contact');
    await pressButton('Save contact');

    await pressButton('Confirm');

    const nora = phone.listServerRecords('contact').find(({ name }) => name === 'Nora');
    expect(phone.listServerRecords('sale')).toMatchObject([{ contactId: nora.id }]);
  });

  test('Create new product fills the line with the product that it saves', async () => {
    await renderSale({ lines: [{ productIds: [], productName: 'serum', qty: 2 }] });
    await pressButton('Create new product');
    await enterText('Price', '30');
    await enterText('Cost', '18');

    await saveProduct();

    expect(screen.getByRole('button', { name: '2 × Serum, $30.00 each' })).toBeOnTheScreen();
  });

  test('a missing client and product are chosen on the card', async () => {
    const phone = await renderSale({ contactIds: [], lines: [] });
    await pressButton('Client, Choose');
    await pressButton('Ana Vega');
    await pressButton('1 × Product, Choose');
    await pressButton('Berry Shake');

    await pressButton('Confirm');

    expect(phone.listServerRecords('sale')).toMatchObject([
      { contactId: otherAna.id, lines: [{ productId: otherShake.id, qty: 1 }] },
    ]);
  });

  test('a missing date and time are chosen on the card', async () => {
    const phone = await renderAction(buildAppointmentAction({ date: null, time: null }));
    await enterDateTime('Date', '2027-03-15');
    await enterDateTime('Time', '17:30');

    await pressButton('Confirm');

    expect(phone.listServerRecords('appointment')).toMatchObject([{ startsAt: '2027-03-15T17:30:00.000Z' }]);
  });

  test('a future sale date is corrected on the card', async () => {
    const phone = await renderSale({ date: '2027-03-12' });
    await pressButton('Confirm');
    await enterDateTime('Date', '2027-03-05');

    await pressButton('Confirm');

    expect(phone.listServerRecords('sale')).toMatchObject([{ date: '2027-03-05' }]);
  });

  test('a reminder can link none of its matches', async () => {
    const phone = await renderAction(buildReminderAction({ contactIds: [ana.id, otherAna.id] }));
    await pressButton('No contact');

    await pressButton('Confirm');

    expect(phone.listServerRecords('reminder')).toMatchObject([{ contactId: null }]);
  });
});

describe('a sale on the evening of January 31 in Mexico City', () => {
  async function confirmEveningSale() {
    setTimeZone('America/Mexico_City');
    const phone = await renderSale({ qty: 2, date: '2027-01-31' }, { now: '2027-02-01T03:30:00Z' });
    await pressButton('Confirm');
    await openTab('My Day');
    return phone;
  }

  test('has the local date', async () => {
    const phone = await confirmEveningSale();

    expect(phone.listServerRecords('sale')).toMatchObject([{ date: '2027-01-31' }]);
  });

  test('counts in the January figures of My Day', async () => {
    await confirmEveningSale();

    expect(screen.getByText('January profit')).toBeOnTheScreen();
    expect(screen.getByText(/\+10 today/)).toBeOnTheScreen();
  });

  test('runs out on February 20', async () => {
    const phone = await confirmEveningSale();

    await phone.resumeAt('2027-02-20T18:00:00Z');

    expect(screen.getByText('Vanilla Shake runs out today')).toBeOnTheScreen();
  });
});
