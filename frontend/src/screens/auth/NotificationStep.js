import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, RowGroup } from '../../components';
import { useBusiness } from '../../hooks/useBusiness';
import { useFormatters } from '../../hooks/useFormatters';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { preventLineBreaks } from '../../utils/text';
import { useRequestWithSnackbar } from '../shared/useRequestWithSnackbar';
import AuthLayout from './AuthLayout';

/** States the benefit of notifications before the system prompt. */
export default function NotificationStep({ onContinue }) {
  const { t } = useTranslation('auth');
  const { formatTime } = useFormatters();
  const { notifyTime } = useBusiness();
  const { requestPermission } = useNotificationPermission();
  const { send, isPending } = useRequestWithSnackbar(() => requestPermission().then(onContinue));

  return (
    <AuthLayout
      icon="notifications-outline"
      title={t('notifications.title')}
      message={t('notifications.message')}
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="sunny-outline" tone="orange" />}
          title={t('notifications.schedule', { time: preventLineBreaks(formatTime(notifyTime)) })}
          subtitle={t('notifications.scheduleHint')}
        />
      </RowGroup>
      <Button label={t('notifications.allow')} isLoading={isPending} onPress={send} />
      <Button variant="text" label={t('notNow')} onPress={onContinue} />
    </AuthLayout>
  );
}
