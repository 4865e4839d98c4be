import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Shown until the user allows notifications. */
export default function NotificationBanner() {
  const { t } = useTranslation('myDay');
  const { permission, enableNotifications } = useNotificationPermission();

  if (!permission || permission.isGranted) {
    return null;
  }
  return (
    <Banner
      tone="blue"
      icon="notifications-off-outline"
      text={t('notificationsOff')}
      actionLabel={permission.canAskAgain ? t('turnOn') : t('openSettings')}
      onPress={enableNotifications}
    />
  );
}
