import { useContext } from 'react';

import { NotificationPermissionContext } from '../providers/NotificationsProvider';
import { useServices } from './useServices';

/**
 * `permission` is `{isGranted, canAskAgain}`, or null while it loads. `requestPermission` shows the system
 * prompt. `enableNotifications` shows it where the system still allows that, and otherwise opens its settings.
 */
export function useNotificationPermission() {
  const { linking, push } = useServices();
  const { permission, setPermission } = useContext(NotificationPermissionContext);

  async function requestPermission() {
    setPermission(await push.requestPermission());
  }

  function enableNotifications() {
    return permission.canAskAgain ? requestPermission() : linking.openSettings();
  }

  return { permission, requestPermission, enableNotifications };
}
