import {
  buildBusiness,
  buildProduct,
  buildRecords,
  buildReminder,
  buildStockLot,
} from '../../test/factories';
import { createFakeClock } from '../../test/fakes/clock';
import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { createFakePush } from '../../test/fakes/push';
import { addDays } from '../utils/dates';
import { createI18n } from '../utils/i18n';
import { createNotificationReconciler } from './notificationReconciler';

const tea = buildProduct({ name: 'Tea' });
const reminder = buildReminder({ id: 'order', text: 'Place my order', dueAt: '2027-03-10T18:00:00.000Z' });
const reminderRecords = buildRecords({ reminder: [reminder] });

/** Reaches the 30-day threshold on March 10. */
const lot = buildStockLot({ productId: tea.id, quantity: 3, expiresOn: '2027-04-09' });
const lotRecords = buildRecords({ product: [tea], stockLot: [lot] });

function createTestReconciler({ now = '2027-03-10T15:00:00.000Z', permissionStatus } = {}) {
  const clock = createFakeClock(now);
  const push = createFakePush({ clock, permissionStatus });
  const keyValueStorage = createFakeKeyValueStorage();
  const formatters = { translate: createI18n('en').getFixedT(null, 'notifications'), formatTime: String };

  function restartReconciler() {
    const { reconcile, cancelAll } = createNotificationReconciler({ push, clock, keyValueStorage });
    return { reconcile: (records) => reconcile(records, formatters), cancelAll };
  }

  return { push, keyValueStorage, reconciler: restartReconciler(), restartReconciler };
}

const listDeliveredBodies = (push) => push.getDelivered().map((notification) => notification.body);

async function captureCalls(push, action) {
  const previousCallCount = push.getCalls().length;
  await action();
  return push.getCalls().slice(previousCallCount);
}

test('a reminder saved at 15:00 for 18:00 notifies that day at 18:00', async () => {
  const { push, reconciler } = createTestReconciler();
  await reconciler.reconcile(reminderRecords);

  push.advanceTimeTo('2027-03-10T18:00:00.000Z');

  expect(push.getDelivered()).toEqual([
    {
      id: 'reminder:order',
      at: '2027-03-10T18:00:00.000Z',
      title: 'Reminder',
      body: 'Place my order',
      target: { type: 'calendar', date: '2027-03-10' },
    },
  ]);
});

describe('applying the difference', () => {
  test.each([
    ['unchanged', [reminder], []],
    [
      'edited',
      [{ ...reminder, text: 'Pay' }],
      [{ method: 'schedule', argument: { id: 'reminder:order', body: 'Pay' } }],
    ],
    ['deleted', [], [{ method: 'cancel', argument: 'reminder:order' }]],
  ])('makes only the necessary call when a reminder is %s', async (_description, reminders, expected) => {
    const { push, reconciler } = createTestReconciler();
    await reconciler.reconcile(reminderRecords);

    const calls = await captureCalls(push, () => reconciler.reconcile(buildRecords({ reminder: reminders })));

    expect(calls).toMatchObject(expected);
  });

  test('schedules pending notifications again after a launch', async () => {
    const { push, reconciler, restartReconciler } = createTestReconciler();
    await reconciler.reconcile(reminderRecords);

    const calls = await captureCalls(push, () => restartReconciler().reconcile(reminderRecords));

    expect(calls.map((call) => call.argument.id)).toEqual([
      'reminder:order',
      'openApp:2027-03-25T08:00:00.000Z',
    ]);
  });

  test('replaces a full schedule without exceeding the phone’s limit', async () => {
    const buildLotRecords = (firstExpiry) => {
      const stockLot = Array.from({ length: 50 }, (_, index) =>
        buildStockLot({ productId: tea.id, expiresOn: addDays(firstExpiry, index) }),
      );
      return buildRecords({ product: [tea], stockLot });
    };
    const { push, reconciler } = createTestReconciler();
    await reconciler.reconcile(buildLotRecords('2027-06-01'));

    await reconciler.reconcile(buildLotRecords('2028-06-01'));

    expect(push.getPending()).toHaveLength(60);
  });

  test.each([
    ['2027-03-10T14:30:00.000Z', 0],
    ['2027-03-10T13:30:00.000Z', 1],
  ])('at 15:00, an undelivered notification for %s is cancelled %i times', async (at, expected) => {
    const { push, reconciler } = createTestReconciler();
    jest.spyOn(push, 'listPending').mockResolvedValue([{ id: 'late', at }]);

    await reconciler.reconcile(reminderRecords);

    expect(push.getCalls().filter((call) => call.method === 'cancel')).toHaveLength(expected);
  });

  test('skips a snapshot that a newer one supersedes', async () => {
    const { push, reconciler } = createTestReconciler();

    await Promise.all([reconciler.reconcile(lotRecords), reconciler.reconcile(reminderRecords)]);

    expect(push.getDelivered()).toEqual([]);
    expect(push.getPending()[0].id).toBe('reminder:order');
  });
});

describe('an expiry alert is shown exactly once', () => {
  const EXPECTED_BODIES = ['Tea: 3 units expire in 30 days.'];

  test('when the app restarts after it was delivered', async () => {
    const { push, reconciler, restartReconciler } = createTestReconciler({ now: '2027-03-09T12:00:00.000Z' });
    await reconciler.reconcile(lotRecords);

    push.advanceTimeTo('2027-03-10T09:00:00.000Z');
    await restartReconciler().reconcile(lotRecords);

    expect(listDeliveredBodies(push)).toEqual(EXPECTED_BODIES);
  });

  test('when the lot is saved after notifyTime', async () => {
    const { push, reconciler, restartReconciler } = createTestReconciler();

    await reconciler.reconcile(lotRecords);
    await restartReconciler().reconcile(lotRecords);

    expect(listDeliveredBodies(push)).toEqual(EXPECTED_BODIES);
  });

  test.each([
    ['2027-03-10T07:00:00.000Z', '06:00'],
    ['2027-03-10T09:00:00.000Z', '20:00'],
  ])('when at %s notifyTime changes from 08:00 to %s', async (now, notifyTime) => {
    const { push, reconciler } = createTestReconciler({ now });
    await reconciler.reconcile(lotRecords);

    await reconciler.reconcile(
      buildRecords({ business: [buildBusiness({ notifyTime })], product: [tea], stockLot: [lot] }),
    );
    push.advanceTimeTo('2027-03-11T12:00:00.000Z');

    expect(listDeliveredBodies(push)).toEqual(EXPECTED_BODIES);
  });

  test('when permission is granted later that day', async () => {
    const { push, reconciler } = createTestReconciler({ permissionStatus: 'denied' });
    await reconciler.reconcile(lotRecords);

    push.setPermissionStatus('granted');
    await reconciler.reconcile(lotRecords);

    expect(listDeliveredBodies(push)).toEqual(EXPECTED_BODIES);
  });

  test('when the lot is pulled two days after it reached the threshold', async () => {
    const { push, reconciler } = createTestReconciler({ now: '2027-03-12T15:00:00.000Z' });
    await reconciler.reconcile(lotRecords);

    push.advanceTimeTo('2027-03-13T15:00:00.000Z');
    await reconciler.reconcile(lotRecords);

    expect(listDeliveredBodies(push)).toEqual(['Tea: 3 units expire in 28 days.']);
  });

  test('when a force stop dropped its alarm', async () => {
    const { push, reconciler, restartReconciler } = createTestReconciler({ now: '2027-03-09T12:00:00.000Z' });
    await reconciler.reconcile(lotRecords);
    push.dropAlarms();

    push.advanceTimeTo('2027-03-11T12:00:00.000Z');
    await restartReconciler().reconcile(lotRecords);
    await restartReconciler().reconcile(lotRecords);

    expect(listDeliveredBodies(push)).toEqual(['Tea: 3 units expire in 29 days.']);
  });

  test('when the phone moves to a time zone in which notifyTime has not passed', async () => {
    const { push, reconciler } = createTestReconciler({ now: '2027-03-10T09:00:00.000Z' });
    await reconciler.reconcile(lotRecords);

    setTimeZone('America/Mexico_City');
    await reconciler.reconcile(lotRecords);
    push.advanceTimeTo('2027-03-11T20:00:00.000Z');

    expect(listDeliveredBodies(push)).toEqual(EXPECTED_BODIES);
  });

  test('when the stored alerts are unreadable', async () => {
    const { push, keyValueStorage, reconciler, restartReconciler } = createTestReconciler();
    await keyValueStorage.setItem('holadia:expiryAlerts', '[{');

    await reconciler.reconcile(lotRecords);
    await restartReconciler().reconcile(lotRecords);

    expect(listDeliveredBodies(push)).toEqual(EXPECTED_BODIES);
  });

  test('when the first attempt fails', async () => {
    const { push, reconciler } = createTestReconciler();
    jest.spyOn(push, 'schedule').mockRejectedValueOnce(new Error('scheduling failed'));
    await expect(reconciler.reconcile(lotRecords)).rejects.toThrow('scheduling failed');

    await reconciler.reconcile(lotRecords);

    expect(listDeliveredBodies(push)).toEqual(EXPECTED_BODIES);
  });

  test.each(['2027-03-10T07:00:00.000Z', '2027-03-10T09:00:00.000Z'])(
    'when the user signs out at %s and back in at noon',
    async (now) => {
      const { push, reconciler } = createTestReconciler({ now });
      await reconciler.reconcile(lotRecords);
      await reconciler.cancelAll();

      push.advanceTimeTo('2027-03-10T12:00:00.000Z');
      await reconciler.reconcile(lotRecords);

      expect(listDeliveredBodies(push)).toEqual(EXPECTED_BODIES);
    },
  );
});

test('cancelAll leaves nothing pending, even with a reconcile still waiting', async () => {
  const { push, reconciler } = createTestReconciler();
  await reconciler.reconcile(lotRecords);

  await Promise.all([reconciler.reconcile(reminderRecords), reconciler.cancelAll()]);

  expect(push.getPending()).toEqual([]);
});
