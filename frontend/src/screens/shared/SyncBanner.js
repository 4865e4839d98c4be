import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Shows that the phone is offline, with the count of unsent changes. */
export default function SyncBanner({ style }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const count = useSyncStatus((status) => status.pendingChangeCount);

  if (!isOffline) {
    return null;
  }
  const text = count > 0 ? t('offlineWithChanges', { count }) : t('offline');
  return (
    <Banner
      icon="cloud-offline-outline"
      text={text}
      onPress={() => navigation.navigate('SyncStatus')}
      style={style}
    />
  );
}
