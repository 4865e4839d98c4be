import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, IconTile, ListRow } from '../../components';
import { spacing } from '../../constants/theme';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSyncActions } from '../../hooks/useSyncActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useSyncSummary } from './useSyncSummary';

/** The sync state, the time of the last sync, and the action that moves the state on. */
export default function SyncStateCard() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const businessStore = useBusinessStore();
  const showSnackbar = useSnackbar();
  const { syncNow } = useSyncActions();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const { state, icon, tone, title, detail } = useSyncSummary();

  async function handleSyncPress() {
    await syncNow();
    if (businessStore.getState().isOffline) {
      showSnackbar({ message: t('auth:errors.unreachable') });
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={
          lastSyncAt ? t('lastSync', { dateTime: formatDateTime(lastSyncAt) }) : detail || t('neverSynced')
        }
        style={styles.heading}
      />
      <AppText color="textSecondary">{t(`states.${state}.message`)}</AppText>
      {state === 'expired' ? (
        <Button label={t('auth:renewal.title')} onPress={() => navigation.navigate('SessionRenewal')} />
      ) : (
        <Button
          variant="secondary"
          icon="sync-outline"
          label={t('syncNow')}
          isLoading={isSyncing}
          onPress={handleSyncPress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
