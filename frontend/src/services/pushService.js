import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const CHANNEL_NAME = 'HolaDía';

/** iOS truncates a trigger date to whole seconds and rejects one that has passed; Android drops it. */
const MIN_TRIGGER_DELAY_MS = 2000;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** @typedef {import('../domain/notificationContent').NotificationTarget} NotificationTarget */

/** @typedef {{isGranted: boolean, canAskAgain: boolean}} PushPermission */

/**
 * @typedef {object} PushNotification
 * @property {string} id Scheduling an id that is pending replaces that notification.
 * @property {string | null} at A future ISO string, or null to present the notification at once.
 * @property {string} title
 * @property {string} body
 * @property {NotificationTarget} target
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<PushPermission>} getPermission
 * @property {() => Promise<PushPermission>} requestPermission
 * @property {(notification: PushNotification) => Promise<'scheduled' | 'denied'>} schedule
 * @property {() => Promise<PushNotification[]>} listPending
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll Also removes delivered notifications, which show contacts' names.
 * @property {(listener: (target: NotificationTarget) => void) => () => void} subscribeToTaps Reports each tap
 *   once, including the one that launched the app. Returns the function that unsubscribes.
 */

/** Expo Go rejects channel calls. It shows a notification for an unknown channel on its fallback channel. */
async function ensureAndroidChannel() {
  if (Platform.OS === 'android' && !isRunningInExpoGo()) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: CHANNEL_NAME,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return { isGranted: granted, canAskAgain };
}

async function requestPermission() {
  // Android shows its prompt only once the app has a channel.
  await ensureAndroidChannel();
  const { granted, canAskAgain } = await Notifications.requestPermissionsAsync();
  return { isGranted: granted, canAskAgain };
}

function buildTrigger(at) {
  if (at === null || Date.parse(at) - Date.now() < MIN_TRIGGER_DELAY_MS) {
    return { channelId: CHANNEL_ID };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: Date.parse(at),
    channelId: CHANNEL_ID,
  };
}

async function schedule({ id, at, title, body, target }) {
  const { isGranted } = await getPermission();
  if (!isGranted) {
    return 'denied';
  }
  await ensureAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a pending trigger as a relative interval, so `listPending` reads `at` from the data.
    content: { title, body, sound: true, data: at === null ? { target } : { at, target } },
    trigger: buildTrigger(at),
  });
  return 'scheduled';
}

async function listPending() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body, data } }) => ({
    id: identifier,
    at: data.at,
    title,
    body,
    target: data.target,
  }));
}

async function cancelAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data.target);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** @returns {PushService} Local notifications; no push server is involved. */
export function createPushService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission,
    requestPermission,
    schedule,
    listPending,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll,
    subscribeToTaps,
  };
}
