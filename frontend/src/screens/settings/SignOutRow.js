import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import SettingsRow from './SettingsRow';
import { useSessionExit } from './useSessionExit';

export default function SignOutRow() {
  const { t } = useTranslation('settings');
  const email = useSession((session) => session.user?.email);
  const { send, isPending } = useSessionExit('signOut');

  return (
    <SettingsRow
      icon="log-out-outline"
      tone="gray"
      title={t('signOut.label')}
      subtitle={email}
      isLoading={isPending}
      onPress={send}
    />
  );
}
