import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components';
import { spacing } from '../../constants/theme';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Hidden where it would contradict SyncStateCard: during the first sync and after changes were lost. */
export default function QueueEmptyState() {
  const { t } = useTranslation('sync');
  const isHidden = useSyncStatus((status) => !status.hasCompletedFirstSync || status.hasUnreadableChanges);

  if (isHidden) {
    return null;
  }
  return (
    <EmptyState
      icon="checkmark-done"
      tone="teal"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      style={styles.emptyState}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { marginTop: spacing.lg },
});
