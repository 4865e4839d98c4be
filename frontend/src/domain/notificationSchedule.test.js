import {
  buildAppointment,
  buildBusiness,
  buildConsumption,
  buildContact,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildReminder,
  buildStockLot,
} from '../../test/factories';
import { addDays } from '../utils/dates';
import { computeNotificationSchedule } from './notificationSchedule';

const BEFORE_NOTIFY_TIME = '2027-03-10T07:00:00.000Z';
const AFTER_NOTIFY_TIME = '2027-03-10T15:00:00.000Z';
const shake = buildProduct({ daysPerUnit: 10 });

const buildLot = (expiresOn, overrides) => buildStockLot({ productId: shake.id, expiresOn, ...overrides });

function listInstants(kind, recordLists, { now = AFTER_NOTIFY_TIME, handledKeys } = {}) {
  const entries = computeNotificationSchedule(
    buildRecords({ product: [shake], ...recordLists }),
    now,
    handledKeys,
  );
  return entries.filter((entry) => entry.kind === kind).map((entry) => entry.at);
}

describe('daily summary', () => {
  const contact = [buildContact({ type: 'prospect' })];

  test.each([
    [BEFORE_NOTIFY_TIME, '2027-03-10T08:00:00.000Z'],
    [AFTER_NOTIFY_TIME, '2027-03-11T08:00:00.000Z'],
  ])('at %s covers 14 days from %s', (now, expectedFirst) => {
    const instants = listInstants('dailySummary', { contact }, { now });

    expect(instants).toHaveLength(14);
    expect(instants[0]).toBe(expectedFirst);
  });

  test('is followed by a notice on day 15', () => {
    expect(listInstants('openApp', { contact })).toEqual(['2027-03-25T08:00:00.000Z']);
  });

  test('is not sent on an empty day', () => {
    expect(listInstants('dailySummary', { contact: [] })).toEqual([]);
  });

  test('keeps its local time across a daylight saving change', () => {
    setTimeZone('Europe/Madrid');
    const recordLists = {
      business: [buildBusiness({ notifyTime: '00:30' })],
      contact: [buildContact({ id: 'ana', followUpDays: 365 })],
      appointment: ['27', '28', '29'].map((day) =>
        buildAppointment({ contactId: 'ana', startsAt: `2027-03-${day}T12:00:00.000Z` }),
      ),
    };

    const instants = listInstants('dailySummary', recordLists, { now: '2027-03-26T12:00:00.000Z' });

    expect(instants).toEqual([
      '2027-03-26T23:30:00.000Z',
      '2027-03-27T23:30:00.000Z',
      '2027-03-28T22:30:00.000Z',
    ]);
  });
});

describe('expiry', () => {
  const stockLot = [buildLot('2027-04-09', { id: 'lot', quantity: 1 })];

  test('alerts 30 and 7 days before the expiry date', () => {
    const instants = listInstants('expiry', { stockLot }, { now: BEFORE_NOTIFY_TIME });

    expect(instants).toEqual(['2027-03-10T08:00:00.000Z', '2027-04-02T08:00:00.000Z']);
  });

  test('alerts at once when a threshold is reached today and notifyTime has passed', () => {
    expect(listInstants('expiry', { stockLot })).toEqual([AFTER_NOTIFY_TIME, '2027-04-02T08:00:00.000Z']);
  });

  test('skips a handled threshold', () => {
    const instants = listInstants('expiry', { stockLot }, { handledKeys: new Set(['lot:30']) });

    expect(instants).toEqual(['2027-04-02T08:00:00.000Z']);
  });

  test('skips a threshold that had passed when the lot was saved', () => {
    expect(listInstants('expiry', { stockLot: [buildLot('2027-04-08')] })).toEqual([
      '2027-04-01T08:00:00.000Z',
    ]);
  });

  test.each([
    ['2027-03-18', [AFTER_NOTIFY_TIME, '2027-03-11T08:00:00.000Z']],
    ['2027-03-10', [AFTER_NOTIFY_TIME]],
    ['2027-03-09', []],
  ])('on March 10, the missed thresholds of a lot that expires on %s alert at %j', (expiresOn, expected) => {
    const lot = buildLot(expiresOn, { createdAt: '2027-01-01T09:00:00.000Z' });

    expect(listInstants('expiry', { stockLot: [lot] })).toEqual(expected);
  });

  test('skips an empty lot', () => {
    expect(listInstants('expiry', { stockLot, sale: [buildProductSale(shake)] })).toEqual([]);
  });

  test('skips a lot that does not expire', () => {
    expect(listInstants('expiry', { stockLot: [buildLot(null)] })).toEqual([]);
  });

  test('merges alerts that share a time', () => {
    const instants = listInstants('expiry', { stockLot: [buildLot('2027-03-19'), buildLot('2027-04-11')] });

    expect(instants).toEqual(['2027-03-12T08:00:00.000Z', '2027-04-04T08:00:00.000Z']);
  });
});

describe('restock', () => {
  const sale = ['ana', 'greg'].map((contactId) =>
    buildProductSale(shake, { contactId, qty: 2, date: '2027-03-10' }),
  );

  test('alerts once for all the clients who become due on a day', () => {
    const contact = [buildContact({ id: 'ana' }), buildContact({ id: 'greg' })];

    expect(listInstants('clientRestock', { contact, sale })).toEqual(['2027-03-27T08:00:00.000Z']);
  });

  test('skips a client who is snoozed on that day', () => {
    const contact = [buildContact({ id: 'ana', snoozedUntil: '2027-03-28' })];

    expect(listInstants('clientRestock', { contact, sale })).toEqual([]);
  });

  test('alerts restockLeadDays before the user’s own supply runs out', () => {
    const consumption = [buildConsumption({ productId: shake.id, qty: 3, date: '2027-03-10' })];

    expect(listInstants('ownRestock', { consumption })).toEqual(['2027-04-06T08:00:00.000Z']);
  });
});

test.each([
  ['open', '2027-03-10T18:00:00.000Z', ['2027-03-10T18:00:00.000Z']],
  ['open', '2027-03-10T15:00:00.000Z', []],
  ['done', '2027-03-10T18:00:00.000Z', []],
])('at 15:00, a reminder that is %s and due at %s notifies at %j', (status, dueAt, expected) => {
  expect(listInstants('reminder', { reminder: [buildReminder({ status, dueAt })] })).toEqual(expected);
});

test.each([
  ['scheduled', '2027-03-10T16:30:00.000Z', ['2027-03-10T16:00:00.000Z']],
  ['scheduled', '2027-03-10T15:30:00.000Z', []],
  ['cancelled', '2027-03-10T16:30:00.000Z', []],
])('at 15:00, a %s appointment at %s notifies at %j', (status, startsAt, expected) => {
  expect(listInstants('appointment', { appointment: [buildAppointment({ status, startsAt })] })).toEqual(
    expected,
  );
});

test('keeps the earliest 60 notifications of 50 lots with different expiry dates', () => {
  const stockLot = Array.from({ length: 50 }, (_, index) => buildLot(addDays('2027-06-19', -index)));

  const entries = computeNotificationSchedule(
    buildRecords({ product: [shake], stockLot }),
    AFTER_NOTIFY_TIME,
  );

  expect(entries).toHaveLength(60);
  expect(entries[0]).toMatchObject({ kind: 'openApp', at: '2027-03-25T08:00:00.000Z' });
  expect(entries[1]).toMatchObject({ kind: 'expiry', at: '2027-04-01T08:00:00.000Z' });
  expect(entries[59]).toMatchObject({ kind: 'expiry', at: '2027-05-29T08:00:00.000Z' });
});

test('keeps an expiry alert that precedes 60 reminders of the same day', () => {
  const reminder = Array.from({ length: 60 }, () => buildReminder({ dueAt: '2027-03-12T12:00:00.000Z' }));

  const instants = listInstants('expiry', { reminder, stockLot: [buildLot('2027-04-11')] });

  expect(instants).toEqual(['2027-03-12T08:00:00.000Z']);
});
