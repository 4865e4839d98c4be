import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScreenList } from '../../components';
import { useQueuedChanges } from '../../hooks/useQueuedChanges';
import { useSyncActions } from '../../hooks/useSyncActions';
import ChangeFailure from './ChangeFailure';
import ChangeListItem from './ChangeListItem';
import QueueEmptyState from './QueueEmptyState';
import SyncStateCard from './SyncStateCard';

export default function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation('sync');
  const { syncNow } = useSyncActions();
  const changes = useQueuedChanges();
  const failedChanges = changes.filter((change) => change.error);
  const pendingChanges = changes.filter((change) => !change.error);

  function renderChange({ item: change, index }) {
    if (change.error) {
      return (
        <ChangeListItem
          change={change}
          groupLabel={t('failedLabel')}
          groupSize={failedChanges.length}
          index={index}
        >
          <ChangeFailure change={change} />
        </ChangeListItem>
      );
    }
    return (
      <ChangeListItem
        change={change}
        groupLabel={t('pendingLabel')}
        groupSize={pendingChanges.length}
        index={index - failedChanges.length}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <ScreenList
        data={[...failedChanges, ...pendingChanges]}
        keyExtractor={(change) => change.id}
        getItemType={(change) => (change.error ? 'failed' : 'pending')}
        renderItem={renderChange}
        onRefresh={syncNow}
        ListHeaderComponent={SyncStateCard}
        ListEmptyComponent={QueueEmptyState}
      />
    </Screen>
  );
}
