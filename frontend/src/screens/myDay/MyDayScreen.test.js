import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildContact,
  buildInteraction,
  buildProduct,
  buildProductSale,
  buildReminder,
  buildStockLot,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { advanceTimers, pressButton } from '../../../test/screenActions';

const ana = buildContact();
const prospect = buildContact({ name: 'Diana Kowalski', type: 'prospect' });
const shake = buildProduct({ daysPerUnit: 10 });

const buildProspects = (length) => Array.from({ length }, () => buildContact({ type: 'prospect' }));

describe('cards', () => {
  test('lists a partner after 14 days without contact', async () => {
    const partner = buildContact({ type: 'partner' });
    const interaction = buildInteraction({ contactId: partner.id, at: '2027-02-24T10:00:00.000Z' });

    await renderApp({ records: { contact: [partner], interaction: [interaction] } });

    expect(screen.getByRole('button', { name: 'Partner check-in' })).toHaveTextContent(
      /Last contact 14 days ago/,
    );
  });

  test('lists a client without contact or sale as cold', async () => {
    await renderApp({ records: { contact: [buildContact({ createdAt: '2027-01-10T09:00:00.000Z' })] } });

    expect(screen.getByText('Cold client')).toBeOnTheScreen();
  });

  test('names a product of an earlier sale that is also running out', async () => {
    const tea = buildProduct({ name: 'Herbal Tea', daysPerUnit: 20 });
    const sales = [
      buildProductSale(tea, { contactId: ana.id, date: '2027-02-20' }),
      buildProductSale(shake, { contactId: ana.id, date: '2027-03-02' }),
    ];

    await renderApp({ records: { contact: [ana], product: [shake, tea], sale: sales } });

    expect(screen.getByText('Vanilla Shake runs out on Friday')).toBeOnTheScreen();
    expect(screen.getByText('Also running out: Herbal Tea')).toBeOnTheScreen();
  });

  test('shows five cards of a reason', async () => {
    await renderApp({ records: { contact: buildProspects(7) } });

    expect(screen.getAllByText('Prospect follow-up')).toHaveLength(5);
  });

  test('shows the other cards of a reason on Show all', async () => {
    await renderApp({ records: { contact: buildProspects(7) } });

    await pressButton(/^Show all 7/);

    expect(screen.getAllByText('Prospect follow-up')).toHaveLength(7);
  });

  test('does not say that nothing is due while a reminder is open', async () => {
    await renderApp({ records: { reminder: [buildReminder()] } });

    expect(screen.getByText('No follow-ups due today')).toBeOnTheScreen();
  });

  test('follows a Spanish device', async () => {
    await renderApp({ records: { contact: [prospect] }, localeTag: 'es-MX' });

    expect(screen.getByText('Seguimiento a prospecto')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('restores a card on Undo after Mark contacted', async () => {
    const phone = await renderApp({ records: { contact: [prospect] } });
    await pressButton('Mark contacted');

    await pressButton('Undo');

    expect(screen.getByText('Prospect follow-up')).toBeOnTheScreen();
    expect(phone.listServerRecords('interaction')).toEqual([]);
  });

  test.each(['Mark contacted', 'Snooze 1 day'])(
    'keeps the next card when it receives the second tap of a double tap on %s',
    async (label) => {
      const partner = buildContact({ name: 'Will Dorsey', type: 'partner' });
      await renderApp({ records: { contact: [prospect, partner] } });

      fireEvent.press(screen.getByLabelText(`${label}, Diana Kowalski`));
      await advanceTimers(150);
      await pressButton(`${label}, Will Dorsey`);

      expect(screen.getByText('Will Dorsey')).toBeOnTheScreen();
    },
  );

  test('records a repeat sale in four taps from its card', async () => {
    const sale = buildProductSale(shake, { contactId: ana.id, qty: 2, date: '2027-02-20' });
    const lot = buildStockLot({ productId: shake.id });
    const phone = await renderApp({
      records: { contact: [ana], product: [shake], stockLot: [lot], sale: [sale] },
    });

    await pressButton('Restock due');
    await pressButton('New sale');
    await pressButton('Repeat last order');
    await pressButton('Save sale');

    expect(phone.listServerRecords('sale')).toMatchObject([
      { id: sale.id },
      { contactId: ana.id, date: '2027-03-10', lines: [{ productId: shake.id, qty: 2 }] },
    ]);
  });

  test('hides a snoozed contact', async () => {
    await renderApp({ records: { contact: [prospect] } });

    await pressButton('Snooze 1 day');

    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  });

  test('lists a snoozed contact again on the next day', async () => {
    const phone = await renderApp({ records: { contact: [prospect] } });
    await pressButton('Snooze 1 day');

    await phone.resumeAt('2027-03-11T09:00:00Z');

    expect(screen.getByText('Diana Kowalski')).toBeOnTheScreen();
  });

  test('extends a snooze from its snackbar', async () => {
    const phone = await renderApp({ records: { contact: [prospect] } });
    await pressButton('Snooze 1 day');

    await pressButton('6 months');

    expect(phone.listServerRecords('contact')).toMatchObject([{ snoozedUntil: '2027-09-10' }]);
  });

  test('opens the calendar from the summary of open reminders', async () => {
    await renderApp({ records: { reminder: [buildReminder()] } });

    await pressButton('1 to do today');

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });
});

describe('Get started above the cards', () => {
  test('leads to the product form while there are no products', async () => {
    await renderApp({ records: { contact: [prospect] } });

    await pressButton('Add your products');

    expect(screen.getByRole('heading', { name: 'New product' })).toBeOnTheScreen();
  });

  test('offers the first sale once there is a product', async () => {
    await renderApp({ records: { contact: [prospect], product: [shake] } });

    expect(screen.getByRole('button', { name: 'Record your first sale' })).toBeOnTheScreen();
  });

  test('is absent after the first sale', async () => {
    await renderApp({ records: { contact: [prospect], product: [shake], sale: [buildProductSale(shake)] } });

    expect(screen.queryByText('Get started')).not.toBeOnTheScreen();
  });

  test('stays hidden after Hide and a restart', async () => {
    const phone = await renderApp({ records: { contact: [prospect] } });
    await pressButton('Hide');

    await phone.restartApp();

    expect(screen.queryByText('Get started')).not.toBeOnTheScreen();
  });
});

test('starts the new month at midnight while the app stays open', async () => {
  const phone = await renderApp({
    now: '2027-03-31T23:59:50Z',
    records: { product: [shake], sale: [buildProductSale(shake)] },
  });

  phone.clock.advanceTime(10_000);
  await advanceTimers(10_000);

  expect(screen.getByRole('button', { name: 'April profit, $0.00, No sales yet' })).toBeOnTheScreen();
});
