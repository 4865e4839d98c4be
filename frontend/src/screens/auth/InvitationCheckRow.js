import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionActions } from '../../hooks/useSessionActions';
import SettingsRow from '../settings/SettingsRow';
import { useRequestWithSnackbar } from '../shared/useRequestWithSnackbar';

/** Finding an invitation opens its business, so a row that is still mounted after a check has found none. */
export default function InvitationCheckRow() {
  const { t } = useTranslation('auth');
  const { refreshSession } = useSessionActions();
  const { send, isPending } = useRequestWithSnackbar(refreshSession);
  const [hasChecked, setHasChecked] = useState(false);

  return (
    <SettingsRow
      aria-live="polite"
      icon="mail-open-outline"
      tone="violet"
      title={t('invitation.check')}
      subtitle={t(hasChecked ? 'invitation.notFound' : 'invitation.hint')}
      subtitleColor={hasChecked ? 'amber' : 'textSecondary'}
      isLoading={isPending}
      onPress={async () => setHasChecked(await send())}
    />
  );
}
