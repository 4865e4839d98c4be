import {
  buildAppointment,
  buildConsumption,
  buildContact,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildReminder,
  buildStockLot,
} from '../../test/factories';
import { createI18n } from '../utils/i18n';
import { formatNotificationContent } from './notificationContent';
import { computeNotificationSchedule } from './notificationSchedule';

const NOW = '2027-03-10T07:00:00.000Z';
const shake = buildProduct({ id: 'shake', name: 'Shake', daysPerUnit: 10 });
const tea = buildProduct({ id: 'tea', name: 'Tea' });

const buildClients = (...names) => names.map((name) => buildContact({ id: name, name }));
const buildShakeSale = (contactId, date) => buildProductSale(shake, { contactId, date });

function formatFirstEntry(kind, recordLists, language = 'en') {
  const entries = computeNotificationSchedule(buildRecords({ product: [shake, tea], ...recordLists }), NOW);
  const firstEntry = entries.find((entry) => entry.kind === kind);
  const translate = createI18n(language).getFixedT(null, 'notifications');
  return formatNotificationContent(firstEntry, { translate, formatTime: (time) => time });
}

test('a daily summary counts every card and names the first restocks in My Day order', () => {
  const content = formatFirstEntry('dailySummary', {
    contact: [...buildClients('Ana', 'Bea', 'Cruz', 'Dora'), buildContact({ type: 'prospect' })],
    sale: [
      buildShakeSale('Ana', '2027-03-03'),
      buildShakeSale('Bea', '2027-03-01'),
      buildShakeSale('Cruz', '2027-02-01'),
      buildShakeSale('Dora', '2027-02-20'),
    ],
  });

  expect(content).toEqual({
    title: '5 people to contact today',
    body: 'Time to restock: Dora, Cruz, Bea and 1 more.',
    target: { type: 'myDay' },
  });
});

test.each([
  ['en', '1 person to contact today', 'Open My Day to see who’s first.'],
  ['es', '1 persona por contactar hoy', 'Abre Mi día para ver por quién empezar.'],
])('a daily summary without restocks reads in %s "%s"', (language, title, body) => {
  const contact = [buildContact({ type: 'prospect' })];

  expect(formatFirstEntry('dailySummary', { contact }, language)).toMatchObject({ title, body });
});

test('the notice on day 15 asks to open the app', () => {
  expect(formatFirstEntry('openApp')).toEqual({
    title: 'Keep your reminders coming',
    body: 'Open HolaDía so it can plan your next two weeks.',
    target: { type: 'myDay' },
  });
});

test('an expiry alert for one product opens that product', () => {
  const stockLot = [buildStockLot({ productId: 'tea', quantity: 3, expiresOn: '2027-04-09' })];

  expect(formatFirstEntry('expiry', { stockLot })).toEqual({
    title: 'A lot expires soon',
    body: 'Tea: 3 units expire in 30 days.',
    target: { type: 'product', productId: 'tea' },
  });
});

test('a merged expiry alert starts with the more urgent threshold and opens the expiring products', () => {
  const stockLot = [
    buildStockLot({ productId: 'shake', quantity: 3, expiresOn: '2027-04-09' }),
    buildStockLot({ productId: 'tea', quantity: 1, expiresOn: '2027-03-17' }),
  ];

  expect(formatFirstEntry('expiry', { stockLot })).toEqual({
    title: '2 lots expire soon',
    body: 'Tea: 1 unit expires in 7 days. Shake: 3 units expire in 30 days.',
    target: { type: 'expiringProducts' },
  });
});

test('a lot that missed both thresholds is announced once, with its actual expiry day', () => {
  const createdAt = '2027-01-01T09:00:00.000Z';
  const stockLot = [buildStockLot({ productId: 'tea', quantity: 3, expiresOn: '2027-03-11', createdAt })];

  expect(formatFirstEntry('expiry', { stockLot })).toMatchObject({
    title: 'A lot expires soon',
    body: 'Tea: 3 units expire tomorrow.',
  });
});

describe('a client restock alert', () => {
  const sale = [buildShakeSale('Ana', '2027-03-05'), buildShakeSale('Greg', '2027-03-05')];

  test('for one client opens that contact', () => {
    expect(formatFirstEntry('clientRestock', { contact: buildClients('Ana'), sale })).toEqual({
      title: 'Restock due',
      body: 'Ana is running out of Shake.',
      target: { type: 'contact', contactId: 'Ana' },
    });
  });

  test('for several clients opens My Day', () => {
    expect(formatFirstEntry('clientRestock', { contact: buildClients('Greg', 'Ana'), sale })).toEqual({
      title: 'Restock due',
      body: 'Ana and Greg are running out of their products.',
      target: { type: 'myDay' },
    });
  });
});

test('an own restock alert opens My Consumption', () => {
  const consumption = [buildConsumption({ productId: 'shake' })];

  expect(formatFirstEntry('ownRestock', { consumption })).toEqual({
    title: 'Time to restock for yourself',
    body: 'You’re running out of Shake.',
    target: { type: 'consumption' },
  });
});

test('a reminder keeps special characters in its text and its contact’s name', () => {
  const contact = [buildContact({ id: 'ana', name: 'A&B {{count}} $& 🌸' })];
  const reminder = [buildReminder({ contactId: 'ana', text: '<b>50%</b> off' })];

  expect(formatFirstEntry('reminder', { contact, reminder })).toEqual({
    title: 'Reminder · A&B {{count}} $& 🌸',
    body: '<b>50%</b> off',
    target: { type: 'calendar', date: '2027-03-10' },
  });
});

test('an appointment just after midnight opens its own local day', () => {
  setTimeZone('Europe/Madrid');
  const appointment = [
    buildAppointment({ contactId: 'Ana', title: 'Demo', startsAt: '2027-03-10T23:15:00.000Z' }),
  ];

  expect(formatFirstEntry('appointment', { contact: buildClients('Ana'), appointment })).toEqual({
    title: 'Appointment at 00:15 with Ana',
    body: 'Demo',
    target: { type: 'calendar', date: '2027-03-11' },
  });
});
