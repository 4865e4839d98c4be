import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './pushService';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));

// An automatic mock would load the package, and jest-expo lacks its Android native modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = '2027-03-10T15:00:00.000Z';
const TARGET = { type: 'calendar', date: '2027-03-10' };
const NOTIFICATION = {
  id: 'reminder:order',
  at: '2027-03-10T18:00:00.000Z',
  title: 'Reminder',
  body: 'Place my order',
  target: TARGET,
};
const TAP_RESPONSE = { notification: { request: { content: { data: { target: TARGET } } } } };
const EXPECTED_CHANNEL_CALLS = Platform.select({
  android: [['reminders', { name: 'HolaDía', importance: Notifications.AndroidImportance.HIGH }]],
  ios: [],
});

const getScheduledRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: Date.parse(NOW) });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

afterEach(() => jest.useRealTimers());

test('shows notifications while the app is in the foreground', async () => {
  createPushService();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  await expect(handleNotification()).resolves.toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe('permission', () => {
  test('reports whether the system can ask again', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    await expect(createPushService().getPermission()).resolves.toEqual({
      isGranted: false,
      canAskAgain: false,
    });
  });

  test('is requested after the channel is created, which only Android has', async () => {
    let channelCallsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCallsAtPrompt = [...Notifications.setNotificationChannelAsync.mock.calls];
      return { granted: true, canAskAgain: true };
    });

    const permission = await createPushService().requestPermission();

    expect(permission).toEqual({ isGranted: true, canAskAgain: true });
    expect(channelCallsAtPrompt).toEqual(EXPECTED_CHANNEL_CALLS);
  });
});

describe('schedule', () => {
  test('uses a date trigger and the given id', async () => {
    const status = await createPushService().schedule(NOTIFICATION);

    expect(status).toBe('scheduled');
    expect(getScheduledRequest()).toEqual({
      identifier: 'reminder:order',
      content: {
        title: 'Reminder',
        body: 'Place my order',
        sound: true,
        data: { at: NOTIFICATION.at, target: TARGET },
      },
      trigger: { type: 'date', date: Date.parse('2027-03-10T18:00:00.000Z'), channelId: 'reminders' },
    });
  });

  test('creates the Android channel when permission was granted without a prompt', async () => {
    await createPushService().schedule(NOTIFICATION);

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(EXPECTED_CHANNEL_CALLS);
  });

  test('creates no channel in Expo Go', async () => {
    isRunningInExpoGo.mockReturnValue(true);

    await createPushService().schedule(NOTIFICATION);

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test.each([null, '2027-03-10T14:59:59.000Z', '2027-03-10T15:00:00.500Z'])(
    'at 15:00, presents a notification for %s at once',
    async (at) => {
      await createPushService().schedule({ ...NOTIFICATION, at });

      expect(getScheduledRequest().trigger).toEqual({ channelId: 'reminders' });
    },
  );

  test('returns denied and schedules nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    await expect(createPushService().schedule(NOTIFICATION)).resolves.toBe('denied');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

test('lists a pending notification as it was scheduled', async () => {
  const push = createPushService();
  await push.schedule(NOTIFICATION);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([getScheduledRequest()]);

  await expect(push.listPending()).resolves.toEqual([NOTIFICATION]);
});

test('cancels one notification by id', async () => {
  await createPushService().cancel('reminder:order');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder:order');
});

test('cancelAll removes pending and delivered notifications', async () => {
  await createPushService().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('subscribeToTaps', () => {
  test('reports the target of a tap', () => {
    const listener = jest.fn();
    createPushService().subscribeToTaps(listener);

    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('reports the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    const listener = jest.fn();

    createPushService().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('clears the tap that launched the app, so that a later subscriber does not receive it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);

    createPushService().subscribeToTaps(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('removes its listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
    const unsubscribe = createPushService().subscribeToTaps(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
