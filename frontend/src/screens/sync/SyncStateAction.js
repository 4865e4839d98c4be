import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSyncActions } from '../../hooks/useSyncActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useRequestWithSnackbar } from '../shared/useRequestWithSnackbar';

/** The button that resolves `state`, which comes from useSyncSummary. */
export default function SyncStateAction({ state }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const businessStore = useBusinessStore();
  const showSnackbar = useSnackbar();
  const { syncNow, discardUnreadableChanges } = useSyncActions();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const dismissRequest = useRequestWithSnackbar(() => discardUnreadableChanges());

  async function handleSyncPress() {
    await syncNow();
    const { isOffline, hasSyncError } = businessStore.getState();
    if (isOffline || hasSyncError) {
      showSnackbar({ message: t(isOffline ? 'auth:errors.unreachable' : 'syncFailed') });
    }
  }

  if (state === 'expired') {
    return <Button label={t('signInAgain')} onPress={() => navigation.navigate('SessionRenewal')} />;
  }
  if (state === 'unreadable') {
    return <Button variant="secondary" label={t('dismiss')} onPress={dismissRequest.send} />;
  }
  return (
    <Button
      variant="secondary"
      icon="sync-outline"
      label={t('syncNow')}
      isLoading={isSyncing}
      onPress={handleSyncPress}
    />
  );
}
