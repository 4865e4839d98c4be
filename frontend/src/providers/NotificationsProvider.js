import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createNotificationReconciler } from '../sync/notificationReconciler';
import { startNotificationUpdates } from '../sync/notificationUpdates';
import { FormattersContext } from './FormattersProvider';
import { ServicesContext } from './ServicesProvider';
import { SessionContext } from './SessionProvider';

export const NotificationPermissionContext = createContext(null);

/** Tracks the notification permission, and keeps notifications scheduled while a business is open. */
export default function NotificationsProvider({ children }) {
  const { t } = useTranslation('notifications');
  const { formatTime } = useContext(FormattersContext);
  const { appState, clock, keyValueStorage, push } = useContext(ServicesContext);
  const { status, isRemoved, businessStore } = useStore(useContext(SessionContext).store);
  const [reconciler] = useState(() => createNotificationReconciler({ push, keyValueStorage, clock }));
  const [permission, setPermission] = useState(null);
  const permissionState = useMemo(() => ({ permission, setPermission }), [permission]);
  const shouldSchedule = status === 'ready' && !isRemoved && permission?.isGranted;
  const shouldCancel = status === 'signedOut' || status === 'needsBusiness' || isRemoved;

  useEffect(() => {
    const refreshPermission = () => push.getPermission().then(setPermission);
    refreshPermission();
    return appState.subscribeToForeground(refreshPermission);
  }, [appState, push]);

  useEffect(() => {
    if (shouldSchedule) {
      const formatters = { translate: t, formatTime };
      return startNotificationUpdates({ reconciler, formatters, businessStore, appState });
    }
  }, [shouldSchedule, reconciler, t, formatTime, businessStore, appState]);

  useEffect(() => {
    if (shouldCancel) {
      reconciler.cancelAll().catch((error) => console.warn('cancelling notifications failed', error));
    }
  }, [shouldCancel, reconciler]);

  return <NotificationPermissionContext value={permissionState}>{children}</NotificationPermissionContext>;
}
