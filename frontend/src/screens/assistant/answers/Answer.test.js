import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildContact,
  buildProduct,
  buildProductSale,
  buildStockLot,
  generateTestId,
} from '../../../../test/factories';
import { askAssistant } from '../../../../test/flows/assistant';
import { renderSignedOutApp, signIn } from '../../../../test/flows/auth';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

const ana = buildContact({ name: 'Ana Robles' });
const diana = buildContact({ name: 'Diana Kowalski', type: 'prospect' });
const shake = buildProduct({ name: 'Vanilla Shake', price: '20', cost: '12', points: '5', daysPerUnit: 30 });

const RECORDS = {
  contact: [ana, diana],
  product: [shake],
  stockLot: [buildStockLot({ productId: shake.id, quantity: 10, expiresOn: '2027-03-16' })],
  sale: [buildProductSale(shake, { contactId: ana.id, qty: 3, date: '2027-02-25', unpaidAmount: '25' })],
  appointment: [buildAppointment({ title: 'Product demo', startsAt: '2027-03-12T16:30:00.000Z' })],
};

async function askQuery(query, records) {
  await askAssistant(await renderApp({ records }), { query });
}

describe.each([
  {
    query: { type: 'myDay' },
    title: '1 to contact today',
    detail: 'Prospect follow-up',
    screenText: 'Not contacted yet',
  },
  {
    query: { type: 'monthTotals', month: '2027-02' },
    title: '15 points',
    detail: '$24.00',
    screenText: '2,485 points short of the goal',
  },
  {
    query: { type: 'stock', productIds: [shake.id] },
    title: '7 in stock',
    detail: 'Vanilla Shake',
    screenText: 'Profit per unit',
  },
  {
    query: { type: 'expiring' },
    title: '1 product to check',
    detail: '7 expire in 6 days',
    screenText: 'Products & Inventory',
  },
  {
    query: { type: 'lastPurchase', contactIds: [ana.id] },
    title: '3 Vanilla Shake',
    detail: 'Feb 25 · $60.00',
    screenText: '$25.00 still owed',
  },
  {
    query: { type: 'agenda', date: '2027-03-12' },
    title: '1 thing to do',
    detail: 'Product demo',
    screenText: '0 of 1 done',
  },
  { query: { type: 'balances' }, title: 'Owed to you', detail: 'Since Feb 25', screenText: 'From 1 person' },
])('$query.type', ({ query, title, detail, screenText }) => {
  test('is answered from the records', async () => {
    await askQuery(query, RECORDS);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  test('opens its screen', async () => {
    await askQuery(query, RECORDS);

    await pressButton(title);

    expect(screen.getByText(screenText)).toBeOnTheScreen();
  });
});

test.each([
  { query: { type: 'myDay' }, expected: 'Nothing due today' },
  { query: { type: 'expiring' }, expected: 'Nothing expires soon' },
  { query: { type: 'agenda', date: '2027-03-10' }, expected: 'Nothing pending' },
  { query: { type: 'balances' }, expected: 'Nobody owes you' },
  { query: { type: 'lastPurchase', contactIds: [ana.id] }, expected: 'Hasn’t bought yet' },
  { query: { type: 'lastPurchase', contactIds: [generateTestId()] }, expected: 'This was deleted' },
])('$query.type without results shows "$expected"', async ({ query, expected }) => {
  await askQuery(query, { contact: [ana] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an answer is a skeleton during the first sync', async () => {
  const phone = await renderSignedOutApp();
  phone.server.seedBusiness({ records: RECORDS });
  jest.spyOn(phone.services.api, 'pullChanges').mockReturnValue(new Promise(() => {}));
  await signIn(phone);

  await askAssistant(phone, { query: { type: 'balances' } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('Nobody owes you')).not.toBeOnTheScreen();
});

test('balances lists each named contact', async () => {
  await askQuery({ type: 'balances', contactIds: [ana.id, diana.id] }, RECORDS);

  expect(screen.getByText('Owes $25.00')).toBeOnTheScreen();
  expect(screen.getByText('Owes you nothing')).toBeOnTheScreen();
});

describe('long answers', () => {
  const prospects = Array.from({ length: 7 }, (_, index) =>
    buildContact({ name: `María ${index}`, type: 'prospect' }),
  );

  test('a list shows three rows and its full count', async () => {
    await askQuery({ type: 'myDay' }, { contact: prospects });

    expect(screen.getAllByText('Prospect follow-up')).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'See all 7' })).toBeOnTheScreen();
  });

  test('Show more reveals the remaining matches', async () => {
    await askQuery(
      { type: 'lastPurchase', contactIds: prospects.map(({ id }) => id) },
      { contact: prospects },
    );

    await pressButton('Show more');

    expect(screen.getAllByText('Hasn’t bought yet')).toHaveLength(7);
  });
});

test('an unknown query type shows a notice in place of its card', async () => {
  await askQuery({ type: 'forecast' });

  expect(screen.getByText(/^This card can’t be shown/)).toBeOnTheScreen();
});
